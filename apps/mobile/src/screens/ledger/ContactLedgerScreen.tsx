import type { Contact } from '@jorakhata/domain/ledger/contact';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { Link } from '@jorakhata/domain/trade/link';
import { balanceIfAccepted } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { ContactActions } from '@/components/ledger/ContactActions';
import { EntryRow } from '@/components/ledger/EntryRow';
import { balanceLabel } from '@/components/ledger/wording';
import { ContactOrders } from '@/components/trade/deliveries/OrderRows';
import { DuplicateWarning } from '@/components/trade/DuplicateNotices';
import { EarlierNotices } from '@/components/trade/EarlierNotices';
import { MatchDetailsButton } from '@/components/trade/MatchBadge';
import { WaitingRow } from '@/components/trade/WaitingRow';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { Placeholder } from '@/components/ui/Placeholder';
import { type LedgerLine, ledgerOf } from '@/database/history';
import { activeLinkOf, balanceOf } from '@/database/selectors';
import { useDuplicates, useWaitingProposals } from '@/hooks/trade/useProposals';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { groupConsecutive } from '@/services/group-consecutive';
import { changeContact } from '@/services/ledger/contacts';
import { localLinkFigures } from '@/services/trade/match-checks';
import { linkIdsWithPartner } from '@/services/trade/starting-balance';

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
  const duplicates = useDuplicates(contactId);
  const { sections, loadMore } = useLedgerSections(contactId, link);
  if (!contact) return <MissingRecord title={t('kit.tabs.home')} />;

  const { name, type, phone, archived } = contact;
  const relationship = t(link ? `trade.matching.linkedAs.${type}` : `ledger.type.${type}`);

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
      subtitle={joinWithDots(
        archived ? t('ledger.filter.archived') : relationship,
        !link && phone && format.phone(phone),
      )}
      actions={<ContactMenu contact={contact} isLinked={link !== undefined} />}
      header={
        <MastheadTotal
          label={balanceLabel(t, balancePaisa)}
          value={format.money(Math.abs(balancePaisa))}
        >
          {link && <MatchDetailsButton link={link} />}
        </MastheadTotal>
      }
      footer={<RecordButtons contact={contact} />}
    >
      <CardList
        sections={sections}
        keyOf={(item) => ('terms' in item ? `waiting ${item.id}` : item.id)}
        renderItem={(item) =>
          'terms' in item ? (
            <WaitingRow proposal={item} hasDuplicate={duplicates?.has(item.id)} />
          ) : (
            <EntryRow line={item} today={today} />
          )
        }
        header={
          <>
            <ContactActions contact={contact} first={tradeAction()} />
            {link && <DuplicateWarning contactId={contactId} />}
            {link && <EarlierNotices link={link} contactId={contactId} />}
            <ContactOrders contactId={contactId} />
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

function ContactMenu({ contact, isLinked }: { contact: Contact; isLinked: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const { id: contactId, name, archived } = contact;
  const orderKind = contact.type === 'supplier' ? 'purchaseOrder' : 'saleOrder';
  const [, kind] = billKindsFor(contact);

  return (
    <Menu
      title={name}
      choices={[
        {
          icon: 'cart-outline',
          label: t(`counter.${kind}.new`),
          onPress: () => navigation.navigate('BillForm', { kind, contactId }),
        },
        {
          icon: 'create-outline',
          label: t('ledger.contact.edit'),
          onPress: () => navigation.navigate('ContactForm', { contactId }),
        },
        {
          icon: 'pricetag-outline',
          label: t('ledger.buyer.title'),
          onPress: () => navigation.navigate('Buyer', { contactId }),
        },
        contact.type !== 'personal' && {
          icon: 'bus-outline',
          label: t(`trade.orders.${orderKind}.new`),
          onPress: () => navigation.navigate('OrderForm', { kind: orderKind, contactId }),
        },
        {
          icon: 'link-outline',
          label: t(isLinked ? 'trade.matching.manageLink' : 'trade.link.title'),
          hint: isLinked ? undefined : t('trade.matching.linkHint'),
          onPress: () => navigation.navigate('LinkContact', { contactId }),
        },
        isLinked && {
          icon: 'git-compare-outline',
          label: t('trade.matching.start.title'),
          hint: t('trade.missed.menuHint'),
          onPress: () => navigation.navigate('StartingBalance', { contactId }),
        },
        {
          icon: 'archive-outline',
          label: t(archived ? 'ledger.contact.restore' : 'ledger.contact.archive'),
          hint: archived ? undefined : t('ledger.contact.archiveHint'),
          onPress: () => changeContact(shop, contactId, { archived: !archived }),
        },
      ]}
    />
  );
}

/** The kind of bill that is usual with a contact, and then the other. */
function billKindsFor({ type }: Contact): ['sale', 'purchase'] | ['purchase', 'sale'] {
  return type === 'supplier' ? ['purchase', 'sale'] : ['sale', 'purchase'];
}

function RecordButtons({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactId = contact.id;
  const [kind] = billKindsFor(contact);
  return (
    <View className="flex-row gap-2">
      <Button
        look="outline"
        className="min-w-20"
        label={t(`counter.${kind}.start`)}
        onPress={() => navigation.navigate('BillForm', { kind, contactId })}
      />
      <Button
        look="away"
        icon="arrow-up"
        className="flex-1"
        label={t('ledger.gave')}
        onPress={() => navigation.navigate('NewEntry', { contactId, direction: 'gave' })}
      />
      <Button
        look="toward"
        icon="arrow-down"
        className="flex-1"
        label={t('ledger.got')}
        onPress={() => navigation.navigate('NewEntry', { contactId, direction: 'got' })}
      />
    </View>
  );
}

type AgreementState = 'agreed' | 'frozen' | 'notAgreed';

interface LedgerSections {
  sections: { title?: string; items: (LedgerLine | Proposal)[] }[] | undefined;
  loadMore: () => void;
}

/** A contact's ledger. If linked: waiting proposals first, then lines headed as agreed or not. */
function useLedgerSections(contactId: string, link: Link | undefined): LedgerSections {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useWaitingProposals(contactId);
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => ledgerOf(books, contactId, limit), [contactId]),
  );
  const previewPaisa = useBooks((state) =>
    link && waiting ? balanceIfAccepted(localLinkFigures(state, link.id), waiting) : 0,
  );
  const linkIds = useSlices((state) => (link ? linkIdsWithPartner(state, link) : []));

  if (!items || !waiting) return { sections: undefined, loadMore };
  if (!link) return { sections: [{ items }], loadMore };

  const amount = format.money(Math.abs(previewPaisa));
  const preview =
    previewPaisa === 0
      ? t('trade.matching.ifAcceptedSettled')
      : t(previewPaisa > 0 ? 'trade.matching.ifAcceptedGet' : 'trade.matching.ifAcceptedGive', {
          amount,
        });
  // Lines stay in date order, so that the running balance can be followed down the page.
  const runs = groupConsecutive(items, (line) => agreementStateOf(line, linkIds)).map((run) => ({
    ...run,
    title: t(`trade.matching.part.${run.key}`),
  }));
  return { sections: [{ title: preview, items: waiting }, ...runs], loadMore };
}

function agreementStateOf(
  { linkId = '', linkState }: LedgerLine,
  linkIds: readonly string[],
): AgreementState {
  if (!linkIds.includes(linkId)) return 'notAgreed';
  return linkState === 'frozen' ? 'frozen' : 'agreed';
}
