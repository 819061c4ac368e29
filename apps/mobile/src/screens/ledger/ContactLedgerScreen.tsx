import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadTotal } from '@/components/layout/Masthead';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { ContactActions } from '@/components/ledger/ContactActions';
import { ContactMenu } from '@/components/ledger/ContactMenu';
import { EntryRow } from '@/components/ledger/EntryRow';
import { GaveGotButtons } from '@/components/ledger/GaveGotButtons';
import { balanceLabel } from '@/components/ledger/wording';
import { MatchProof } from '@/components/trade/MatchProof';
import { UnagreedStart } from '@/components/trade/UnagreedStart';
import { WaitingRow } from '@/components/trade/WaitingRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { activeLinkOf, balanceOf } from '@/database/selectors';
import { useLedgerSections } from '@/hooks/trade/useLedgerSections';
import { useTwins } from '@/hooks/trade/useTwins';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';

export function ContactLedgerScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => activeLinkOf(state, contactId));
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  const twins = useTwins();
  const { sections, loadMore } = useLedgerSections(contactId, link);
  if (!contact) return <Missing title={t('kit.tabs.home')} />;

  const { name, type, phone, archived } = contact;
  const standing = t(link ? `trade.matching.linkedAs.${type}` : `ledger.type.${type}`);

  function tradeAction(): ComponentProps<typeof ContactActions>['first'] {
    if (link?.partnerHasCatalog) {
      const onPress = (): void => navigation.navigate('Catalog', { contactId });
      return { icon: 'list-outline', label: t('trade.catalog.title'), onPress };
    }
    if (link || type !== 'supplier') return undefined;
    const onPress = (): void => navigation.navigate('LinkContact', { contactId });
    return {
      icon: 'link-outline',
      label: t('trade.link.title'),
      caption: t('trade.link.accept'),
      onPress,
    };
  }

  return (
    <Screen
      title={name}
      subtitle={dotted(
        archived ? t('ledger.filter.archived') : standing,
        !link && phone && format.phone(phone),
      )}
      actions={<ContactMenu contact={contact} isLinked={link !== undefined} />}
      header={
        <MastheadTotal
          label={balanceLabel(t, balancePaisa)}
          value={format.money(Math.abs(balancePaisa))}
        >
          {link && <MatchProof link={link} />}
        </MastheadTotal>
      }
      footer={<GaveGotButtons contactId={contactId} />}
    >
      <CardList
        sections={sections}
        keyOf={(item) => ('terms' in item ? `waiting ${item.id}` : item.id)}
        renderItem={(item) =>
          'terms' in item ? (
            <WaitingRow proposal={item} hasTwin={twins?.has(item.id)} />
          ) : (
            <EntryRow line={item} today={today} />
          )
        }
        header={
          <>
            <ContactActions contact={contact} first={tradeAction()} />
            {link && !link.isStartAgreed && <UnagreedStart link={link} contactId={contactId} />}
          </>
        }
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
