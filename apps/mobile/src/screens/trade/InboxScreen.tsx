import { dayOf } from '@jorakhata/domain/calendar';
import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { batchableProposals } from '@jorakhata/domain/trade/batch';
import { creditDoubtsOnAccepting } from '@jorakhata/domain/trade/credit-check';
import { checkLines, concernIn } from '@jorakhata/domain/trade/inspection';
import type { Link } from '@jorakhata/domain/trade/link';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { agreedChangeOf } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { NewPartySheet } from '@/components/ledger/NewPartySheet';
import { AnsweredInvitationCard } from '@/components/trade/AnsweredInvitationCard';
import { LinkInvitationCard } from '@/components/trade/LinkInvitationCard';
import { ProposalStatusPill } from '@/components/trade/ProposalStatusPill';
import { RejectedRequestNotices } from '@/components/trade/RequestNotices';
import { UnlinkedContactsSheet } from '@/components/trade/UnlinkedContactsSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { type IconName, IconTile } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useInventory } from '@/hooks/trade/useInventory';
import {
  useDuplicates,
  useInboxCount,
  usePendingProposals,
  useProposalsToAnswer,
  useQuestionedProposals,
  useStockAheadOf,
} from '@/hooks/trade/useProposals';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, usePagedHistory } from '@/hooks/useHistory';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { groupConsecutive } from '@/services/group-consecutive';
import { awaitingOthers, closedProposals, newestFirst } from '@/services/trade/inbox';
import {
  isMineToAnswer,
  linkedContactIds,
  standingInvitations,
} from '@/services/trade/invitations';
import { kindText, partnerName, proposalText } from '@/services/trade/wording';
import { toneOfBalance } from '@/theme/colours';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const [shown, setShown] = useState<InboxTab>('forYou');
  const tabs = useInboxTabs(shown);
  const duplicates = useDuplicates();
  const count = useInboxCount();
  const { proposals, invitations, loadMore } = tabs[shown];
  const counts = {
    forYou: count,
    sent: (tabs.sent.proposals?.length ?? 0) + tabs.sent.invitations.length,
    done: 0,
  };
  const options = INBOX_TABS.map((value) => ({
    value,
    label: t(`trade.inbox.tab.${value}`) + (counts[value] ? ` ${format.count(counts[value])}` : ''),
  }));
  const days = proposals && groupConsecutive(proposals, ({ updatedAt }) => dayOf(updatedAt));
  const sections = days && [
    { title: t('trade.inbox.invitations'), items: invitations },
    ...days.map(({ key, items }) => ({ title: format.day(key, today), items })),
  ];
  const hasSeveral =
    shown === 'forYou' && duplicates && batchableProposals(proposals ?? [], duplicates).length > 1;

  function renderItem(item: Proposal | Link): ReactNode {
    if (!('terms' in item)) {
      if (!isMineToAnswer(item)) return <SentInvitationRow link={item} />;
      if (item.isAnswered) return <AnsweredInvitationCard link={item} />;
      return <LinkInvitationCard key={item.id} link={item} />;
    }
    const hasDuplicate = duplicates?.has(item.id) ?? false;
    const isToAccept = shown === 'forYou' && (item.role === 'receiver' || hasDuplicate);
    return <ProposalRow proposal={item} isToAccept={isToAccept} hasDuplicate={hasDuplicate} />;
  }

  return (
    <Screen
      tabIcon="file-tray-outline"
      title={t('trade.inbox.title')}
      subtitle={count > 0 ? t('trade.inbox.needAnswer', { count }) : t('trade.inbox.clear')}
      floating={
        hasSeveral && (
          <Button
            shape="floating"
            icon="checkmark-done"
            label={t('trade.several.title')}
            onPress={() => navigation.navigate('AcceptSeveral')}
          />
        )
      }
    >
      <CardList<Proposal | Link>
        sections={sections}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        onEndReached={loadMore}
        header={
          <>
            <FilterChips options={options} value={shown} onChange={setShown} />
            <RejectedRequestNotices />
          </>
        }
        empty={<EmptyInboxTab tab={shown} />}
      />
    </Screen>
  );
}

const ICONS: Record<Terms['kind'], IconName> = {
  order: 'cart-outline',
  purchase: 'bag-handle-outline',
  sale: 'receipt-outline',
  entry: 'cash-outline',
  saleReturn: 'return-up-back-outline',
  purchaseReturn: 'return-up-back-outline',
  reversal: 'arrow-undo-outline',
  correction: 'create-outline',
  startingBalance: 'flag-outline',
};

interface ProposalRowProps {
  proposal: Proposal;
  isToAccept: boolean;
  hasDuplicate: boolean;
}

function ProposalRow({ proposal, isToAccept, hasDuplicate }: ProposalRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const name = useBooks((state) => partnerName(state, proposal));
  const { id, terms, updatedAt } = proposal;
  const tone = terms.kind === 'entry' ? toneOfBalance(-agreedChangeOf(proposal)) : 'primary';
  return (
    <Row
      leading={!isNarrow && <IconTile name={ICONS[terms.kind]} tone={tone} />}
      title={name}
      subtitle={joinWithDots(proposalText(t, proposal), format.time(updatedAt))}
      value={format.money(termsTotal(terms))}
      trailing={
        isToAccept ? (
          <ConcernPill proposal={proposal} hasDuplicate={hasDuplicate} />
        ) : (
          <ProposalStatusPill proposal={proposal} />
        )
      }
      onPress={() => navigation.navigate('Proposal', { proposalId: id })}
    />
  );
}

/** Names the concern to check before accepting, or the proposal's kind if there is none. */
function ConcernPill({ proposal, hasDuplicate }: Omit<ProposalRowProps, 'isToAccept'>): ReactNode {
  const { t } = useTranslation();
  const inventory = useInventory();
  const promised = useStockAheadOf(proposal);
  const checks = checkLines(
    inventory,
    proposal.terms,
    matchesFor(inventory, proposal),
    promised,
    proposal.contactId,
  );
  const credit = creditDoubtsOnAccepting(inventory, proposal).length > 0 ? 'credit' : undefined;
  const concern = hasDuplicate ? 'duplicate' : (concernIn(checks) ?? credit);
  if (!concern) return <Pill label={kindText(t, proposal.terms)} />;
  return (
    <Pill tone={concern === 'short' ? 'away' : 'waiting'} label={t(`trade.concern.${concern}`)} />
  );
}

function SentInvitationRow({ link }: { link: Link }): ReactNode {
  const { id, contactId = '' } = link;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useBooks((state) => partnerName(state, link));
  const isQueued = useIsQueued(id);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(link.isAnswered ? 'trade.link.confirming' : 'trade.link.invited')}
      trailing={isQueued && <Pill tone="waiting" label={t('trade.status.queued')} />}
      onPress={() => navigation.navigate('LinkContact', { contactId })}
    />
  );
}

/** An empty inbox tab, which offers to link with a shop. */
function EmptyInboxTab({ tab }: { tab: InboxTab }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const [addedType, setAddedType] = useState<ContactType>();
  const isLinked = useBooks(({ link }) => linkedContactIds(link).size > 0);

  function linkWith({ id }: Contact): void {
    setChoosing(false);
    setAddedType(undefined);
    navigation.navigate('LinkContact', { contactId: id });
  }

  return (
    <>
      <Placeholder
        icon={isLinked ? 'file-tray-outline' : 'link-outline'}
        title={t(isLinked ? `trade.inbox.empty.${tab}` : 'trade.inbox.noLinks')}
        body={t(isLinked ? 'trade.inbox.emptyBody' : 'trade.inbox.noLinksBody')}
        action={{
          label: t(isLinked ? 'trade.inbox.linkAnother' : 'trade.inbox.chooseContact'),
          onPress: () => setChoosing(true),
        }}
      />
      {isChoosing && (
        <UnlinkedContactsSheet
          title={t('trade.inbox.chooseContact')}
          onPick={linkWith}
          onNew={setAddedType}
          onClose={() => setChoosing(false)}
        />
      )}
      {addedType && (
        <NewPartySheet
          type={addedType}
          needsPhone
          onSaved={linkWith}
          onClose={() => setAddedType(undefined)}
        />
      )}
    </>
  );
}

const INBOX_TABS = ['forYou', 'sent', 'done'] as const;
type InboxTab = (typeof INBOX_TABS)[number];

interface TabContents {
  /** Undefined while loading. */
  proposals: Proposal[] | undefined;
  invitations: Link[];
  loadMore?: () => void;
}

/** The contents of the inbox's tabs. Closed proposals are read only while the Done tab shows. */
function useInboxTabs(shown: InboxTab): Record<InboxTab, TabContents> {
  const pending = usePendingProposals();
  const invitations = standingInvitations(useSlices(({ link, contact }) => ({ link, contact })));
  const sent = useHistory(useCallback((books) => awaitingOthers(books, pending), [pending]));
  const isDoneShown = shown === 'done';
  const { items, loadMore } = usePagedHistory(
    useCallback(
      async (books, limit) => (isDoneShown ? closedProposals(books, limit) : []),
      [isDoneShown],
    ),
  );
  return {
    forYou: {
      proposals: newestFirst([...useProposalsToAnswer(), ...useQuestionedProposals()]),
      invitations: invitations.filter(isMineToAnswer),
    },
    sent: { proposals: sent, invitations: invitations.filter((link) => !isMineToAnswer(link)) },
    done: { proposals: items, invitations: [], loadMore },
  };
}
