import {
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { acceptanceProblem } from '@jorakhata/domain/trade/acceptance-problem';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { historyStepsOf } from '@jorakhata/domain/trade/changes';
import { creditDoubtsOnAccepting } from '@jorakhata/domain/trade/credit-check';
import { orderDeliveredBy } from '@jorakhata/domain/trade/deliveries/finding';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { checkLines } from '@jorakhata/domain/trade/inspection';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { offBillItems } from '@jorakhata/domain/trade/mirror-correction';
import { previewDocuments } from '@jorakhata/domain/trade/preview';
import {
  isOwnRejectedOrCancelled,
  type Proposal,
  wasKeptPrivate,
} from '@jorakhata/domain/trade/proposal';
import { isBillTerms, rightTermsOf, termsTotal } from '@jorakhata/domain/trade/terms';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { CorrectionCard } from '@/components/trade/CorrectionCard';
import { ArrivalPage } from '@/components/trade/deliveries/ArrivalPage';
import { OrderCard } from '@/components/trade/deliveries/OrderRows';
import { DuplicateStatus } from '@/components/trade/DuplicateNotices';
import { EarlierEntries } from '@/components/trade/EarlierEntries';
import {
  AddedLinesCard,
  PaidAlreadyNotice,
  SentBackButtons,
} from '@/components/trade/EditRequestParts';
import { KeptPrivateNotice } from '@/components/trade/KeptPrivateNotice';
import { MatchedLines } from '@/components/trade/MatchedLines';
import { AnswerButtons, AuthorButtons, FollowUpButtons } from '@/components/trade/ProposalButtons';
import { ProposalPreview } from '@/components/trade/ProposalPreview';
import { ProposalStatusPill } from '@/components/trade/ProposalStatusPill';
import { ProposalStepCard } from '@/components/trade/ProposalStepCard';
import { RepeatedChangeChoice } from '@/components/trade/RepeatedChangeChoice';
import { QueuedNotice, RejectedRequestNotices } from '@/components/trade/RequestNotices';
import { TermsCard } from '@/components/trade/TermsCard';
import { Card, Section } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { queuedActionOn } from '@/database/selectors';
import { useInventory } from '@/hooks/trade/useInventory';
import { useDuplicates, useProposal, useStockAheadOf } from '@/hooks/trade/useProposals';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { doubtText } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import type { ProposalWithDocuments } from '@/services/trade/inbox';
import { partnerName, proposalText } from '@/services/trade/wording';

export function ProposalScreen({ route }: StaticScreenProps<{ proposalId: string }>): ReactNode {
  const { t } = useTranslation();
  const file = useProposal(route.params.proposalId);
  const duplicates = useDuplicates();
  if (!file || !duplicates) {
    return <MissingRecord title={t('trade.inbox.title')} isLoading={file !== null} />;
  }
  // The user's product matches are tied to line positions, so the key resets them on each revision.
  const { id, revision } = file.proposal;
  return <ProposalPage key={`${id}/${revision}`} file={file} duplicate={duplicates.get(id)} />;
}

/** One revision of a proposal. It cannot be accepted while `duplicate` is unsettled. */
function ProposalPage({
  file,
  duplicate,
}: {
  file: ProposalWithDocuments;
  duplicate?: DuplicateQuestion;
}): ReactNode {
  const { proposal, own, corrected } = file;
  const { id, role, status, terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const inventory = useInventory();
  const promised = useStockAheadOf(proposal);
  const name = useBooks((state) => partnerName(state, proposal));
  const queued = useBooks((state) => queuedActionOn(state, id));
  const paidFor = useStored('document', terms.kind === 'entry' ? terms.paysForId : undefined);
  const openOrders = useBooks((state) => state.openOrders);
  const [chosen, setChosen] = useState<LineMatch[]>([]);
  const [isSeparate, setSeparate] = useState(false);
  const choose = (match: LineMatch): void => setChosen([match, ...chosen]);

  const isQueued = queued !== undefined;
  const isDeciding =
    role === 'receiver' && status === 'sent' && (!isQueued || queued === 'withdrawRequest');
  const hasSentBack = role === 'receiver' && status === 'changeRequested' && queued !== 'reject';
  const isAuthoring =
    role === 'author' && isOpen(proposal) && queued !== 'cancel' && queued !== 'same';
  const matches = isDeciding ? matchesFor(inventory, proposal, chosen) : [];
  const steps = historyStepsOf(proposal).reverse();
  // The latest step goes at the top when it explains the status, as a rejection's reason does.
  const leadCount = steps.length > 1 && status !== 'accepted' ? 1 : 0;
  const cards = steps.map((step, index) => (
    <ProposalStepCard key={index} step={step} role={role} name={name} />
  ));
  const original = corrected?.original;
  const posted = terms.kind === 'correction' ? original : own;
  const isBlocked = acceptanceProblem(file) !== undefined;
  const isClear = !duplicate && !isBlocked;
  const repeats = isDeciding && isClear && !isSeparate ? file.repeats : undefined;
  const mayAccept = isClear && !repeats;

  const progress = isDeciding
    ? orderDeliveredBy({ ...inventory, openOrders }, proposal, matches)
    : undefined;
  const orderId = progress?.order.id ?? (isBillTerms(terms) ? terms.orderId : undefined);
  if (isDeciding && mayAccept && terms.kind === 'sale' && orderId)
    return <ArrivalPage delivery={{ ...proposal, terms }} progress={progress} />;

  let footer = <FollowUpButtons file={file} isQueued={isQueued} />;
  if (isAuthoring)
    footer = <AuthorButtons proposal={proposal} name={name} mayNudge={!isQueued && !isBlocked} />;
  if (isDeciding)
    footer = (
      <AnswerButtons proposal={proposal} name={name} matches={matches} mayAccept={mayAccept} />
    );

  return (
    <Screen
      title={name}
      subtitle={joinWithDots(
        proposalText(t, proposal),
        format.moment(steps.at(-1)?.at ?? proposal.updatedAt, today),
      )}
      header={
        <MastheadTotal value={format.money(termsTotal(terms))}>
          <ProposalStatusPill proposal={proposal} />
        </MastheadTotal>
      }
      footer={footer}
    >
      <Body>
        <RejectedRequestNotices subjectId={id} />
        <QueuedNotice subjectId={id} />
        {!isQueued && <DuplicateStatus proposal={proposal} question={duplicate} />}
        {repeats && (
          <RepeatedChangeChoice
            proposal={proposal}
            own={repeats}
            matches={matches}
            onSeparate={() => setSeparate(true)}
          />
        )}
        {!duplicate && !isQueued && <CorrectionNotice file={file} />}
        {isDeciding && <CreditNotice proposal={proposal} />}
        {isAuthoring && <PaidAlreadyNotice proposal={proposal} />}
        {cards.slice(0, leadCount)}
        {hasSentBack && <SentBackButtons proposal={proposal} name={name} />}
        {isAuthoring && <AddedLinesCard proposal={proposal} />}
        {isOwnRejectedOrCancelled(proposal) &&
          own &&
          terms.kind !== 'order' &&
          terms.kind !== 'correction' && (
            <Notice tone="primary" icon="arrow-undo-outline" text={t('trade.undone')} />
          )}
        {wasKeptPrivate(proposal) && <KeptPrivateNotice proposal={proposal} />}
        {terms.kind === 'correction' ? (
          <CorrectionCard
            file={file}
            terms={terms}
            matches={isDeciding ? matches : undefined}
            onMatch={choose}
          />
        ) : (
          <TermsCard
            proposal={proposal}
            checks={
              isDeciding ? checkLines(inventory, terms, matches, promised, proposal.contactId) : []
            }
            onMatch={choose}
          />
        )}
        <OrderCard orderId={status === 'promised' ? id : orderId} />
        {terms.kind === 'startingBalance' && isOpen(proposal) && (
          <EarlierEntries linkId={proposal.linkId} />
        )}
        {original && isPartyDocument(original) && (
          <OriginalCard
            original={original}
            title={t(terms.kind === 'reversal' ? 'trade.terms.reverses' : 'trade.terms.corrects')}
          />
        )}
        {paidFor && isPartyDocument(paidFor) && (
          <OriginalCard original={paidFor} title={t('trade.matching.duplicate.paysFor')} />
        )}
        {status === 'sent' && (isDeciding || isAuthoring) && mayAccept && (
          <ProposalPreview file={file} matches={matches} />
        )}
        {status === 'accepted' && posted && (isBill(posted) || isReturn(posted)) && (
          <MatchedLines own={posted} terms={rightTermsOf(terms)} />
        )}
        {cards.length > 0 && <Section title={t('trade.history')}>{cards.slice(leadCount)}</Section>}
      </Body>
    </Screen>
  );
}

const OBSTACLES: Partial<
  Record<RefusalCode, 'overReturned' | 'belowReturns' | 'alreadyCorrected'>
> = {
  overReturned: 'overReturned',
  belowReturns: 'belowReturns',
  alreadyCorrected: 'alreadyCorrected',
  billChanged: 'alreadyCorrected',
};

/** Says why a counter-entry can no longer be accepted, or which goods accepting would not move. */
function CorrectionNotice({ file }: { file: ProposalWithDocuments }): ReactNode {
  const { t } = useTranslation();
  const { proposal, corrected } = file;
  const { role, status, terms } = proposal;

  const obstacle = acceptanceProblem(file);
  if (obstacle) {
    const why = OBSTACLES[obstacle] ?? 'other';
    const text = t(`trade.matching.blocked.${role}`, { why: t(`trade.matching.blocked.${why}`) });
    return <Notice tone="away" text={text} />;
  }

  if (!corrected || role === 'author' || status !== 'sent' || terms.kind === 'correction')
    return null;
  const unmoved = previewDocuments(terms, { matches: [], products: new Map(), corrected }).flatMap(
    ({ document }) => (isReturn(document) ? offBillItems(document) : []),
  );
  if (unmoved.length === 0) return null;
  const goods = unmoved.map(({ name }) => name).join(', ');
  return <Notice icon="cube-outline" text={t('trade.matching.offBill.waiting', { goods })} />;
}

interface OriginalCardProps {
  original: PartyDocument;
  title: string;
}

/** The user's own record that a counter-entry or a payment points to. */
function OriginalCard({ original, title }: OriginalCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openDocument = useOpenDocument();
  const terms = termsOf(original, new Map());
  return (
    <Section title={title}>
      <Card>
        <Row
          leading={<IconTile name="document-text-outline" />}
          title={proposalText(t, { terms, role: 'author' })}
          subtitle={joinWithDots(
            isBill(original) && original.items[0]?.name,
            format.day(terms.date, today),
          )}
          value={format.money(termsTotal(terms))}
          onPress={() => openDocument(original)}
        />
      </Card>
    </Section>
  );
}

/** Warns that accepting would take the buyer past their credit limit. */
function CreditNotice({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const doubt = useSlices((state) => creditDoubtsOnAccepting(state, proposal)[0]);
  return doubt && <Notice text={doubtText(t, format, doubt)} />;
}
