import { requestedTerms } from '@jorakhata/domain/trade/edits';
import { editableLines } from '@jorakhata/domain/trade/forms';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { type Proposal, wasKeptPrivate } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { isMyTurn } from '@/services/trade/inbox';
import { Pill } from '../ui/Pill';

const LOOKS = {
  queued: { tone: 'waiting', icon: 'cloud-upload-outline' },
  answerQueued: { tone: 'waiting', icon: 'cloud-upload-outline' },
  yours: { tone: 'waiting', icon: 'time-outline' },
  editAsked: { tone: 'waiting', icon: 'create-outline' },
  repriced: { tone: 'waiting', icon: 'pricetag-outline' },
  withdrawn: { tone: 'waiting', icon: 'ban-outline' },
  catalogChanged: { tone: 'waiting', icon: 'list-outline' },
  theirs: { tone: 'primary', icon: 'time-outline' },
  accepted: { tone: 'toward', icon: 'checkmark-done' },
  promised: { tone: 'toward', icon: 'calendar-outline' },
  rejected: { tone: 'away', icon: 'close' },
  cancelled: { tone: 'quiet', icon: 'ban-outline' },
  unlinked: { tone: 'quiet', icon: 'unlink-outline' },
  merged: { tone: 'quiet', icon: 'git-merge-outline' },
} as const;

export function ProposalStatusPill({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const isQueued = useIsQueued(proposal.id);
  const isMine = useBooks((state) => isMyTurn(proposal, state.openProposals));
  const unsent = proposal.role === 'author' ? 'queued' : 'answerQueued';
  const shownStatus = isQueued && isOpen(proposal) ? unsent : shownStatusOf(proposal, isMine);
  return <Pill {...LOOKS[shownStatus]} label={t(`trade.status.${shownStatus}`)} />;
}

function shownStatusOf(proposal: Proposal, isMine: boolean): keyof typeof LOOKS {
  const { status, history } = proposal;
  const last = history.at(-1)?.action;
  if (last === undefined) return 'queued';
  if (wasKeptPrivate(proposal)) return 'unlinked';
  if (status !== 'sent' && status !== 'changeRequested')
    return last === 'merge' ? 'merged' : status;
  if (!isMine) return 'theirs';
  if (status === 'sent') return 'yours';
  return last === 'reprice' ? catalogChangeIn(proposal) : 'editAsked';
}

/** Why an order came back: other prices, goods that are no longer listed, or both. */
function catalogChangeIn(order: Proposal): 'repriced' | 'withdrawn' | 'catalogChanged' {
  const sent = editableLines(order.terms);
  const listed = editableLines(requestedTerms(order) ?? order.terms);
  if (listed.every(({ qty }) => qty > 0)) return 'repriced';
  const isRepriced = listed.some(
    (line, index) => line.unitPricePaisa !== sent[index]?.unitPricePaisa,
  );
  return isRepriced ? 'catalogChanged' : 'withdrawn';
}
