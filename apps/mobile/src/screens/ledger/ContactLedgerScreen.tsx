import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadTotal } from '@/components/layout/Masthead';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { EntryRow } from '@/components/ledger/EntryRow';
import { GaveGotButtons } from '@/components/ledger/GaveGotButtons';
import { balanceLabel } from '@/components/ledger/wording';
import { MatchBadge } from '@/components/matching/MatchBadge';
import { ContactActions } from '@/components/sharing/ContactActions';
import { Menu } from '@/components/ui/Menu';
import { Placeholder } from '@/components/ui/Placeholder';
import { ledgerOf } from '@/database/history';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import { useKhata } from '@/providers/contexts';
import { changeContact } from '@/services/ledger/contacts';

export function ContactLedgerScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const khata = useKhata();
  const format = useFormat();
  const today = useToday();
  const contact = useBooks((state) => state.contact.get(contactId));
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => ledgerOf(books, contactId, limit), [contactId]),
  );

  if (!contact) return <Missing title={t('kit.tabs.home')} />;
  const { name, type, phone, archived } = contact;
  return (
    <Screen
      title={name}
      subtitle={dotted(
        archived ? t('ledger.filter.archived') : t(`ledger.type.${type}`),
        phone && format.phone(phone),
      )}
      actions={
        <Menu
          title={name}
          choices={[
            {
              icon: 'create-outline',
              label: t('ledger.contact.edit'),
              onPress: () => navigation.navigate('ContactForm', { contactId }),
            },
            {
              icon: 'archive-outline',
              label: t(archived ? 'ledger.contact.restore' : 'ledger.contact.archive'),
              hint: archived ? undefined : t('ledger.contact.archiveHint'),
              onPress: () => changeContact(khata, contactId, { archived: !archived }),
            },
          ]}
        />
      }
      header={
        <MastheadTotal
          label={balanceLabel(t, balancePaisa)}
          value={format.money(Math.abs(balancePaisa))}
        >
          <MatchBadge contactId={contactId} />
        </MastheadTotal>
      }
      footer={<GaveGotButtons contactId={contactId} />}
    >
      <CardList
        sections={items && [{ items }]}
        keyOf={(line) => line.id}
        renderItem={(line) => <EntryRow line={line} today={today} />}
        header={<ContactActions contact={contact} />}
        empty={
          <Placeholder
            icon="reader-outline"
            title={t('ledger.noEntries.title')}
            body={t('ledger.noEntries.body')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
