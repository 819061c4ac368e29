import { type Day, daysBetween } from '@jorakhata/domain/calendar';
import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { nameOrPhone } from '@jorakhata/domain/ledger/forms';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AccountNotices } from '@/components/account/AccountNotices';
import { CardList } from '@/components/layout/CardList';
import { Screen, SettingsButton } from '@/components/layout/Screen';
import { CollectionPill } from '@/components/ledger/CollectionPill';
import { HomeFigures } from '@/components/ledger/HomeFigures';
import { balanceColumn } from '@/components/ledger/wording';
import { DamageNotice } from '@/components/sync/DamageNotice';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { MatchBadge } from '@/components/trade/MatchBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { SortMenu } from '@/components/ui/Menu';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { activeLinkOf, ownName } from '@/database/selectors';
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
import { useTranslation } from '@/providers/LanguageProvider';
import { activeLinkIds } from '@/services/trade/match-checks';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ContactFilter>('all');
  const [order, setOrder] = useState<ContactOrder>('recent');

  const contacts = useContactList(query, filter, order);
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
      isDense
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
          <HomeFigures />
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
            <AccountNotices />
            <DamageNotice />
            <ReviewNotice />
            {hasContacts && query === '' && (
              <View className="-my-2">
                <FilterChips
                  value={filter}
                  onChange={setFilter}
                  options={filters.map((value) => ({ value, label: t(`ledger.filter.${value}`) }))}
                />
              </View>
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
  listed: { contact, balancePaisa, lastEntryKey, dueSince },
  today,
  onPress,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const link = useBooks((state) => activeLinkOf(state, contact.id));
  const isToCollect = contact.collectionDate !== undefined && isCollectable(balancePaisa);
  const hasPill = link !== undefined || isToCollect;
  const lastEntryDate = lastEntryKey?.split('/')[0];
  const age = dueSince && t('ledger.dueFor', { count: Math.max(0, daysBetween(dueSince, today)) });
  const showsType = contact.type !== 'customer' || !lastEntryDate;
  const about = joinWithDots(
    contact.archived ? t('ledger.filter.archived') : showsType && t(`ledger.type.${contact.type}`),
    lastEntryDate && format.day(lastEntryDate, today),
  );
  return (
    <Row
      isDense
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={age ?? (hasPill && !contact.archived ? undefined : about)}
      {...balanceColumn(t, format, balancePaisa)}
      onPress={onPress}
    >
      {link && <MatchBadge link={link} />}
      {isToCollect && <CollectionPill contact={contact} today={today} />}
    </Row>
  );
}
