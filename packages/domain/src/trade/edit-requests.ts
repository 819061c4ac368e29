import { isSameValue } from '../sync/field-edits';
import type { LineMatch } from './answers';
import { requestedTerms } from './edits';
import { eventsAt, type Proposal, type ProposalEvent } from './proposal';
import type { Terms, TradeLine } from './terms';

type Requested = Pick<Proposal, 'status' | 'history'>;

/** The receiver's edit request, while it waits for the author. A change of prices is not one. */
export function openRequestOf({ status, history }: Requested): ProposalEvent | undefined {
  const last = history.at(-1);
  return status === 'changeRequested' && last?.action === 'requestChange' ? last : undefined;
}

/** The terms that the receiver has accepted in advance. */
export function termsAcceptedAhead(proposal: Requested): Terms | undefined {
  return openRequestOf(proposal)?.isAccepting ? requestedTerms(proposal) : undefined;
}

export function withdrawnCountAt(proposal: Pick<Proposal, 'history'>, revision: number): number {
  return eventsAt(proposal, revision).filter(({ action }) => action === 'withdrawRequest').length;
}

type Line = Partial<TradeLine> & { itemIndex?: number; reason?: string };

const linesOf = (terms: Terms): readonly Line[] => ('items' in terms ? terms.items : []);

/** Whether a revision has exactly the goods and the figures that were asked for. */
export function isAsAsked(asked: Terms, revised: Terms): boolean {
  const [wanted, given] = [linesOf(asked).filter(({ qty }) => qty), linesOf(revised)];
  const hasSameGoods = wanted.every(
    ({ name, itemKey }, index) =>
      name === given[index]?.name || (itemKey !== undefined && itemKey === given[index]?.itemKey),
  );
  const [a, b] = [figuresOf(asked, wanted), figuresOf(revised, given)];
  return hasSameGoods && Object.keys({ ...a, ...b }).every((part) => isSameValue(a[part], b[part]));
}

function figuresOf(terms: Terms, lines: readonly Line[]): Record<string, unknown> {
  return {
    ...terms,
    note: undefined,
    occurredAt: undefined,
    billed: undefined,
    privateBill: undefined,
    // An order takes the day on which it is agreed.
    date: terms.kind === 'order' ? undefined : terms.date,
    items: lines.map((line) => {
      const { unit, qty, freeQty, freeUnit, unitPricePaisa, totalPaisa, itemIndex, reason } = line;
      return { unit, qty, freeQty, freeUnit, unitPricePaisa, totalPaisa, itemIndex, reason };
    }),
  };
}

/** Matches for the lines that were asked for, renumbered for the revision that leaves out the dropped ones. */
export function matchesAfterEdit(asked: Terms, matches: readonly LineMatch[]): LineMatch[] {
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  return linesOf(asked)
    .flatMap(({ qty }, index) => (qty ? [byLine.get(index)] : []))
    .flatMap((match, itemIndex) => (match ? { ...match, itemIndex } : []));
}

/** When a proposal took its place in the queue for stock. Answering a request does not lose it. */
export function queuedAt({ history, updatedAt }: Proposal): number {
  const isAnswer = (index: number): boolean =>
    ['requestChange', 'reprice'].includes(history[index - 1]?.action ?? '');
  const sending = history.findLast(
    ({ action }, index) => action === 'send' || (action === 'revise' && !isAnswer(index)),
  );
  return sending?.at ?? updatedAt;
}
