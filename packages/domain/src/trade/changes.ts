import { paidByMode, paymentIn } from '../documents/payment';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { type Proposal, type ProposalEvent, termsAt } from './proposal';
import { rightTermsOf, type Terms, termsTotal } from './terms';

/** One difference between two versions of a proposal. A line that is not there has quantity 0. */
export type TermsChange =
  | { part: 'qty' | 'free' | 'price'; name: string; unit: string; from: number; to: number }
  | { part: 'discount' | 'paid' | 'byMobile' | 'total'; from: Paisa; to: Paisa }
  | { part: TermsDetail; from: Terms; to: Terms };

const DETAILS = ['direction', 'mode', 'date', 'reference', 'note'] as const;
export type TermsDetail = (typeof DETAILS)[number];

interface Line {
  name: string;
  unit: string;
  qty: Quantity;
  itemKey?: string;
  reason?: string;
  freeQty?: Quantity;
  freeUnit?: string;
  unitPricePaisa?: Paisa;
}

export interface HistoryStep extends ProposalEvent {
  changes: TermsChange[];
}

/** A proposal's history, oldest first, with what each step changed or asked to change. */
export function historyStepsOf(proposal: Pick<Proposal, 'history' | 'terms'>): HistoryStep[] {
  let revision = 1;
  return proposal.history.flatMap((event, index) => {
    const isRevision = event.action === 'revise';
    const current = termsAt(proposal, isRevision ? ++revision : revision);
    // Skip a revision that only applied an edit request: the agreement after it shows the same.
    if (proposal.history[index + 1]?.action === 'agree') return [];
    if (!event.terms) return { ...event, changes: [] };
    const [before, after] = isRevision ? [event.terms, current] : [current, event.terms];
    return { ...event, changes: changesBetween(rightTermsOf(before), rightTermsOf(after)) };
  });
}

export function changesBetween(before: Terms, after: Terms): TermsChange[] {
  const [old, next] = [figuresOf(before), figuresOf(after)];
  const figures = (['discount', 'paid', 'total'] as const).map((part) => ({
    part,
    from: old[part],
    to: next[part],
  }));
  const details = DETAILS.filter((part) => detailOf(before, part) !== detailOf(after, part)).map(
    (part) => ({ part, from: before, to: after }),
  );
  return [
    ...lineChanges(linesOf(before), linesOf(after)),
    ...details,
    ...figures,
    ...splitChanges(before, after),
  ].filter(({ from, to }) => from !== to);
}

function lineChanges(before: Map<string, Line>, after: Map<string, Line>): TermsChange[] {
  return [...new Map([...before, ...after])].flatMap(([key, { name, unit }]): TermsChange[] => {
    const [old, next] = [before.get(key), after.get(key)];
    const qty = { part: 'qty', name, unit, from: old?.qty ?? 0, to: next?.qty ?? 0 } as const;
    if (!old?.qty || !next?.qty) return [qty];
    return [
      qty,
      ...freeChanges(old, next),
      { part: 'price', name, unit, from: old.unitPricePaisa ?? 0, to: next.unitPricePaisa ?? 0 },
    ];
  });
}

/** One for each unit that the free goods were or are in. */
function freeChanges(old: Line, next: Line): TermsChange[] {
  const unitOf = (line: Line): string => line.freeUnit ?? line.unit;
  return [...new Set([old, next].map(unitOf))].map((unit) => {
    const [from = 0, to = 0] = [old, next].map((line) =>
      unitOf(line) === unit ? line.freeQty : 0,
    );
    return { part: 'free', name: next.name, unit, from, to };
  });
}

/** Only where a payment is split. Otherwise its mode and amount say it all. */
function splitChanges(before: Terms, after: Terms): TermsChange[] {
  if (!('mode' in before && 'mode' in after)) return [];
  if (before.mobilePaisa === undefined && after.mobilePaisa === undefined) return [];
  const [from = 0, to = 0] = [before, after].map((terms) => paidByMode(paymentIn(terms)).mobile);
  return [{ part: 'byMobile', from, to }];
}

/** Lines keyed by their goods, as a revision may reorder them. Repeated goods get a suffix. */
function linesOf(terms: Terms): Map<string, Line> {
  const lines: readonly Line[] = 'items' in terms ? terms.items : [];
  const byGoods = new Map<string, Line>();
  for (const line of lines) {
    let key = [line.itemKey ?? line.name, line.unit, line.reason].join('/');
    while (byGoods.has(key)) key += '+';
    byGoods.set(key, line);
  }
  return byGoods;
}

function figuresOf(terms: Terms): Record<'discount' | 'paid' | 'total', Paisa> {
  return {
    discount: 'discountPaisa' in terms ? terms.discountPaisa : 0,
    paid: 'paidPaisa' in terms ? terms.paidPaisa : 0,
    total: termsTotal(terms),
  };
}

function detailOf(terms: Terms, part: TermsDetail): string | undefined {
  // An order takes the day of its acceptance, which nobody chose.
  if (terms.kind === 'order' && part === 'date') return undefined;
  const details: Partial<Record<TermsDetail, string>> = terms;
  return details[part];
}
