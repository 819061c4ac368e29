import type { Day } from '@jorakhata/domain/calendar';
import { profitOf } from '@jorakhata/domain/documents/totals';
import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { nameOrPhone } from '@jorakhata/domain/ledger/forms';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen, SettingsButton } from '@/components/layout/Screen';
import { CollectionPill } from '@/components/ledger/CollectionPill';
import { balanceColumn } from '@/components/ledger/wording';
import { DamageNotice } from '@/components/sync/DamageNotice';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { MatchBadge } from '@/components/trade/MatchBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/Chips';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SortMenu } from '@/components/ui/Menu';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { activeLinkOf, ownName, totalsOn } from '@/database/selectors';
import {
  CONTACT_ORDERS,
  type ContactFilter,
  type ContactOrder,
  type ListedContact,
  useContactList,
} from '@/hooks/ledger/useContactList';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { joinWithDots } from '@/language/join-with-dots';
import { activeLinkIds } from '@/services/trade/match-checks';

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
  const isDamaged = useBooks((state) => state.isDamaged);
  const hasArchived = useBooks((state) =>
    [...state.contact.values()].some(({ archived }) => archived),
  );
  const hasLinks = useBooks((state) => activeLinkIds(state).length > 0);
  const filters: ContactFilter[] = ['all', ...CONTACT_TYPES];
  if (hasLinks || filter === 'unmatched') filters.splice(1, 0, 'unmatched');
  if (hasArchived || filter === 'archived') filters.push('archived');

  return (
    <Screen
      tabIcon="book-outline"
      title={useBooks(ownName)}
      subtitle={format.date(today, 'EEEE, d MMMM')}
      actions={
        <>
          <IconButton
            look="header"
            icon="bag-handle-outline"
            label={t('counter.purchase.start')}
            onPress={() => navigation.navigate('BillForm', { kind: 'purchase' })}
          />
          <SettingsButton />
        </>
      }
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
            look="outline"
            shape="floating"
            icon="add"
            label={t('ledger.contact.add')}
            onPress={() => navigation.navigate('ContactForm')}
          />
          <Button
            shape="floating"
            label={t('counter.sale.start')}
            onPress={() => navigation.navigate('BillForm', { kind: 'sale' })}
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
            <DamageNotice />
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
            !isDamaged && (
              <Placeholder
                icon="people-outline"
                title={t('ledger.empty.title')}
                body={t('ledger.empty.body')}
              />
            )
          )
        }
      />
    </Screen>
  );
}

interface ContactRowProps {
  listed: ListedContact;
  today: Day;
  onPress: () => void;
}

function ContactRow({
  listed: { contact, balancePaisa, lastEntryDate },
  today,
  onPress,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const link = useBooks((state) => activeLinkOf(state, contact.id));
  const isToCollect = contact.collectionDate !== undefined && isCollectable(balancePaisa);
  const hasPill = link !== undefined || isToCollect;
  const about = joinWithDots(
    contact.archived ? t('ledger.filter.archived') : t(`ledger.type.${contact.type}`),
    lastEntryDate && format.day(lastEntryDate, today),
  );
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={hasPill && !contact.archived ? undefined : about}
      {...balanceColumn(t, format, balancePaisa)}
      onPress={onPress}
    >
      {link && <MatchBadge link={link} />}
      {isToCollect && <CollectionPill contact={contact} today={today} />}
    </Row>
  );
}

function ProfitCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const totals = useBooks((state) => totalsOn(state, today));
  const profitPaisa = profitOf(totals);
  const tone = profitPaisa < 0 ? 'away' : 'toward';
  return (
    <Card>
      <Row
        leading={<IconTile name={profitPaisa < 0 ? 'trending-down' : 'trending-up'} tone={tone} />}
        title={t('ledger.todaysProfit')}
        subtitle={t('ledger.saleCount', { count: totals.saleCount })}
        trailing={
          <Text size="lead" bold ink={tone}>
            {format.money(profitPaisa)}
          </Text>
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Shop' })}
      >
        {totals.uncostedPaisa > 0 && (
          <Text size="small" ink="waiting">
            {t('ledger.soldWithoutCost', { amount: format.money(totals.uncostedPaisa) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

/** Archived contacts count too: archiving someone does not settle what they owe. */
function useDueTotals(): { getPaisa: Paisa; givePaisa: Paisa } {
  const balances = useBooks((state) => state.balances);
  return useMemo(
    () => ({
      getPaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(balancePaisa, 0)),
      givePaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(-balancePaisa, 0)),
    }),
    [balances],
  );
}
