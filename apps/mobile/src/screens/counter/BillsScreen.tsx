import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { BillSummaryRow } from '@/components/counter/BillSummaryRow';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { totalsOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { PAGE_SIZE, useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { type BillDays, listBillsByDay } from '@/services/counter/bill-days';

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
      actions={
        <Menu
          title={t(`counter.${kind}.list`)}
          choices={[
            {
              icon: 'arrow-undo-outline',
              label: t('stock.noBill.title'),
              onPress: () => navigation.navigate('ReturnWithoutBill', { kind: `${kind}Return` }),
            },
          ]}
        />
      }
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
        sections={found?.days.map(({ day, totals, documents }) => ({
          title: joinWithDots(
            format.day(day, today),
            !isSearching && t('counter.billCount', { count: totals[`${kind}Count`] }),
            !isSearching && format.money(totals[`${kind}sPaisa`]),
          ),
          items: documents,
        }))}
        keyOf={({ id }) => id}
        renderItem={(document) => <BillSummaryRow document={document} />}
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

const SEARCH_DEPTH = 1000;

interface PagedBills {
  found: BillDays | undefined;
  loadMore: () => void;
  searchOlder: () => void;
}

function useBillDays(kind: 'sale' | 'purchase', typed: string): PagedBills {
  const query = useDeferredValue(typed);
  const start = { query, limit: PAGE_SIZE, depth: SEARCH_DEPTH };
  const [paging, setPaging] = useState(start);
  const { limit, depth } = paging.query === query ? paging : start;
  const found = useHistory(
    useCallback(
      (books) => listBillsByDay(books, { kind, query, limit, depth }),
      [kind, query, limit, depth],
    ),
  );
  return {
    found,
    loadMore: () => found?.hasMore && setPaging({ query, limit: limit * 2, depth }),
    searchOlder: () => setPaging({ query, limit, depth: depth * 5 }),
  };
}
