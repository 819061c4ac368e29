import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SlipRow } from '@/components/counter/SlipRow';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { totalsOn } from '@/database/selectors';
import { useBillDays } from '@/hooks/counter/useBillDays';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';

export function BillsScreen({
  route,
}: StaticScreenProps<{ kind: 'sale' | 'purchase' }>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [query, setQuery] = useState('');
  const { found, loadMore, searchOlder } = useBillDays(kind, query.trim());
  const todayPaisa = useBooks((state) => totalsOn(state, today)[`${kind}sPaisa`]);
  const isSearching = query.trim() !== '';

  return (
    <Screen
      title={t(`counter.${kind}.list`)}
      subtitle={`${t(`counter.${kind}.today`)} ${format.money(todayPaisa)}`}
      header={
        <SearchField label={t('counter.searchBills')} value={query} onChangeText={setQuery} />
      }
      floating={
        <Button
          shape="floating"
          icon="add"
          label={t(`counter.${kind}.new`)}
          onPress={() => navigation.navigate('BillForm', { kind })}
        />
      }
    >
      <CardList
        sections={found?.days.map(({ day, totals, slips }) => ({
          title: dotted(
            format.day(day, today),
            !isSearching && t('counter.billCount', { count: totals[`${kind}Count`] }),
            !isSearching && format.money(totals[`${kind}sPaisa`]),
          ),
          items: slips,
        }))}
        keyOf={({ id }) => id}
        renderItem={(slip) => <SlipRow slip={slip} />}
        header={
          found?.searchedBackTo !== undefined && (
            <Notice
              tone="primary"
              icon="search-outline"
              text={t('counter.searchedBackTo', {
                day: format.date(found.searchedBackTo, 'd MMM y'),
              })}
              action={{ label: t('counter.searchOlder'), onPress: searchOlder }}
            />
          )
        }
        empty={
          isSearching ? (
            <Placeholder icon="search-outline" title={t('counter.noBills')} />
          ) : (
            <Placeholder
              icon="receipt-outline"
              title={t(`counter.${kind}.emptyTitle`)}
              body={t(`counter.${kind}.emptyBody`)}
            />
          )
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
