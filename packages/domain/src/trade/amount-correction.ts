import { isUndone } from '../documents/base';
import type { Bill } from '../documents/bill';
import type { PartyDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import { directionOf } from '../effects/ledger-entry';
import { directedAmount, signedAmount } from '../ledger/direction';
import type { MoneyMode, Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';

/** Which figure of a record was wrong. An entry has only its total. */
export const FIGURE_PARTS = ['total', 'paid'] as const;

export interface FigureToCorrect {
  original: Bill | Entry;
  corrections: readonly PartyDocument[];
  part: (typeof FIGURE_PARTS)[number];
}

/** The figure after its corrections. Waiting ones count too, so that none is sent twice. */
export function correctedFigure(figure: FigureToCorrect): Paisa {
  const { original, corrections, part } = figure;
  const changePaisa = sumOf(corrections, (correction) => {
    if (correction.kind !== 'entry' || isUndone(correction)) return 0;
    const isOfPart =
      original.kind === 'entry' || (correction.mode === 'none') === (part === 'total');
    return isOfPart ? signedAmount(correction) : 0;
  });
  const writtenPaisa = original.kind === 'entry' ? original.amountPaisa : original[`${part}Paisa`];
  return writtenPaisa + signOf(figure) * changePaisa;
}

/** The Gave or Got that brings the figure to the right amount. It moves money if the figure did. */
export function counterEntryFor(
  figure: FigureToCorrect,
  rightPaisa: Paisa,
  paidBy: MoneyMode,
): Pick<Entry, 'direction' | 'amountPaisa' | 'mode'> {
  const { original, part } = figure;
  const change = directedAmount(signOf(figure) * (rightPaisa - correctedFigure(figure)));
  if (original.kind === 'entry') return { ...change, mode: original.mode };
  return { ...change, mode: part === 'paid' ? paidBy : 'none' };
}

/** Which way the balance moves as the figure grows. */
function signOf({ original, part }: FigureToCorrect): number {
  const isPayment = original.kind !== 'entry' && part === 'paid';
  return signedAmount({ direction: directionOf(original), amountPaisa: isPayment ? -1 : 1 });
}
