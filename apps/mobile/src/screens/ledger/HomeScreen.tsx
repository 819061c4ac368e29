import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { nameOrPhone } from '@jorakhata/domain/ledger/forms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
import { ContactRow } from '@/components/ledger/ContactRow';
import { ProfitCard } from '@/components/ledger/ProfitCard';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { SortMenu } from '@/components/ui/SortMenu';
import { ownName } from '@/database/selectors';
import {
  CONTACT_ORDERS,
  type ContactFilter,
  type ContactOrder,
  useContactList,
} from '@/hooks/ledger/useContactList';
import { useDueTotals } from '@/hooks/ledger/useDueTotals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ContactFilter>('all');
  const [order, setOrder] = useState<ContactOrder>('recent');

  const contacts = useContactList(useDeferredValue(query), useDeferredValue(filter), order);
  const { getPaisa, givePaisa } = useDueTotals();
  const hasContacts = useBooks((state) => state.contact.size > 0);
  const hasArchived = useBooks((state) =>
    [...state.contact.values()].some(({ archived }) => archived),
  );
  const filters: ContactFilter[] = ['all', ...CONTACT_TYPES];
  if (hasArchived || filter === 'archived') filters.push('archived');

  return (
    <Screen
      tabIcon="book-outline"
      title={useBooks(ownName)}
      subtitle={format.date(today, 'EEEE, d MMMM')}
      header={
        <>
          <MastheadFigures
            figures={[
              { label: t('ledger.youWillGet'), value: format.money(getPaisa) },
              { label: t('ledger.youWillGive'), value: format.money(givePaisa) },
            ]}
          />
          <SearchField
            label={t('ledger.search')}
            value={query}
            onChangeText={setQuery}
            trailing={
              <SortMenu
                value={order}
                onChange={setOrder}
                options={CONTACT_ORDERS.map((value) => ({
                  value,
                  label: t(`ledger.order.${value}`),
                }))}
              />
            }
          />
        </>
      }
      floating={
        <>
          <IconButton
            look="floating"
            icon="mic"
            label={t('ledger.byVoice')}
            onPress={() => navigation.navigate('VoiceEntry')}
          />
          <Button
            shape="floating"
            icon="add"
            label={t('ledger.contact.add')}
            onPress={() => navigation.navigate('ContactForm')}
          />
        </>
      }
    >
      <CardList
        sections={[{ items: contacts }]}
        keyOf={({ contact }) => contact.id}
        renderItem={(listed) => (
          <ContactRow
            listed={listed}
            today={today}
            onPress={() => navigation.navigate('ContactLedger', { contactId: listed.contact.id })}
          />
        )}
        header={
          <>
            <ReviewNotice />
            {query === '' && <ProfitCard />}
            {hasContacts && query === '' && (
              <FilterChips
                value={filter}
                onChange={setFilter}
                options={filters.map((value) => ({ value, label: t(`ledger.filter.${value}`) }))}
              />
            )}
          </>
        }
        empty={
          hasContacts || query !== '' ? (
            <Placeholder
              icon="people-outline"
              title={t('ledger.noMatch')}
              action={{
                label: t('ledger.contact.new'),
                onPress: () => navigation.navigate('ContactForm', nameOrPhone(query)),
              }}
            />
          ) : (
            <Placeholder
              icon="people-outline"
              title={t('ledger.empty.title')}
              body={t('ledger.empty.body')}
            />
          )
        }
      />
    </Screen>
  );
}
