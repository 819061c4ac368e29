import { isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Match } from '@jorakhata/domain/trade/answers';
import { stepsOf } from '@jorakhata/domain/trade/changes';
import { checkLines } from '@jorakhata/domain/trade/inspection';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { obstacleTo } from '@jorakhata/domain/trade/obstacle';
import { type Proposal, stayedWithAuthor, wasTurnedBack } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queuedActionOn } from '@/database/selectors';
import { usePromised } from '@/hooks/trade/usePromised';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import type { ProposalFile } from '@/services/trade/proposal-file';
import { partnerName, proposalText } from '@/services/trade/wording';
import { MastheadTotal } from '../layout/Masthead';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { AnswerButtons } from './AnswerButtons';
import { AuthorButtons } from './AuthorButtons';
import { CorrectionNotice } from './CorrectionNotice';
import { EarlierEntries } from './EarlierEntries';
import { OnwardButtons } from './OnwardButtons';
import { OriginalCard } from './OriginalCard';
import { Outlook } from './Outlook';
import { QueuedNotice } from './QueuedNotice';
import { Setbacks } from './Setbacks';
import { ShelvedLines } from './ShelvedLines';
import { StatusPill } from './StatusPill';
import { StepCard } from './StepCard';
import { TermsCard } from './TermsCard';
import { TwinQuestion } from './TwinQuestion';

/** One revision of a proposal. `twin` is a record that may stand for the same event. */
export function ProposalPage({ file, twin }: { file: ProposalFile; twin?: Proposal }): ReactNode {
  const { proposal, own, corrected } = file;
  const { id, role, status, terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shelves = useShelves();
  const promised = usePromised();
  const name = useBooks((state) => partnerName(state, proposal));
  const queued = useBooks((state) => queuedActionOn(state, id));
  const [chosen, setChosen] = useState<Match[]>([]);

  const isQueued = queued !== undefined;
  const isDeciding = role === 'receiver' && status === 'sent' && !isQueued;
  const isAuthoring =
    role === 'author' && isOpen(proposal) && queued !== 'cancel' && queued !== 'same';
  const matches = isDeciding ? matchesFor(shelves, proposal, chosen) : [];
  const steps = stepsOf(proposal).reverse();
  // The latest step leads the page when it explains why the proposal stands as it does.
  const leadCount = steps.length > 1 && status !== 'accepted' ? 1 : 0;
  const cards = steps.map((step, index) => (
    <StepCard key={index} step={step} role={role} name={name} />
  ));
  const original = corrected?.original;
  const isBlocked = obstacleTo(file) !== undefined;
  const mayAccept = !twin && !isBlocked;

  let footer = <OnwardButtons file={file} isQueued={isQueued} />;
  if (isAuthoring)
    footer = <AuthorButtons proposal={proposal} name={name} mayNudge={!isQueued && !isBlocked} />;
  if (isDeciding)
    footer = (
      <AnswerButtons proposal={proposal} name={name} matches={matches} mayAccept={mayAccept} />
    );

  return (
    <Screen
      title={name}
      subtitle={dotted(
        proposalText(t, proposal),
        format.moment(steps.at(-1)?.at ?? proposal.updatedAt, today),
      )}
      header={
        <MastheadTotal value={format.money(termsTotal(terms))}>
          <StatusPill proposal={proposal} />
        </MastheadTotal>
      }
      footer={footer}
    >
      <Body>
        <Setbacks subjectId={id} />
        <QueuedNotice subjectId={id} />
        {twin && !isQueued && <TwinQuestion proposal={proposal} twin={twin} />}
        {!twin && !isQueued && <CorrectionNotice file={file} />}
        {cards.slice(0, leadCount)}
        {wasTurnedBack(proposal) && own && terms.kind !== 'order' && (
          <Notice tone="primary" icon="arrow-undo-outline" text={t('trade.undone')} />
        )}
        {stayedWithAuthor(proposal) && (
          <Notice tone="primary" icon="book-outline" text={t(`trade.stayed.${role}`)} />
        )}
        <TermsCard
          proposal={proposal}
          checks={isDeciding ? checkLines(shelves, terms, matches, promised) : []}
          onMatch={(match) => setChosen([match, ...chosen])}
        />
        {terms.kind === 'startingBalance' && isOpen(proposal) && (
          <EarlierEntries linkId={proposal.linkId} />
        )}
        {original && isPartyDocument(original) && (
          <OriginalCard original={original} isReversed={terms.kind === 'reversal'} />
        )}
        {status === 'sent' && (isDeciding || isAuthoring) && mayAccept && (
          <Outlook file={file} matches={matches} />
        )}
        {status === 'accepted' && own && isBill(own) && isBillTerms(terms) && (
          <ShelvedLines bill={own} terms={terms} />
        )}
        {cards.length > 0 && <Section title={t('trade.history')}>{cards.slice(leadCount)}</Section>}
      </Body>
    </Screen>
  );
}
