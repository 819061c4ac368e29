import { isOffset } from '../documents/base';
import type { BookDocument } from '../documents/document';
import type { Totals } from '../documents/totals';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { StockMove } from '../stock/move';
import type { CashMove } from './cash-move';

export function totalsOf(
  document: BookDocument,
  cashMoves: readonly CashMove[],
  stockMoves: readonly StockMove[],
): Partial<Totals> {
  const totals = tradeTotals(document, stockMoves);
  const sign = isOffset(document) ? -1 : 1;
  for (const { mode, amountPaisa } of cashMoves) {
    const figure = `${mode}${sign * amountPaisa > 0 ? 'In' : 'Out'}Paisa` as const;
    totals[figure] = (totals[figure] ?? 0) + sign * Math.abs(amountPaisa);
  }
  return totals;
}

function tradeTotals(document: BookDocument, stockMoves: readonly StockMove[]): Partial<Totals> {
  switch (document.kind) {
    case 'sale':
      return {
        salesPaisa: document.totalPaisa,
        saleCount: 1,
        uncostedPaisa: document.totalPaisa - tradedIn(stockMoves),
      };
    case 'saleReturn':
      return {
        salesPaisa: -document.totalPaisa,
        uncostedPaisa: tradedIn(stockMoves) - document.totalPaisa,
      };
    case 'purchase':
      return { purchasesPaisa: document.totalPaisa, purchaseCount: 1 };
    case 'purchaseReturn':
      return { purchasesPaisa: -document.totalPaisa };
    case 'expense':
      return { expensesPaisa: document.amountPaisa, expenseCount: 1 };
    case 'transfer':
      return document.feePaisa ? { expensesPaisa: document.feePaisa, expenseCount: 1 } : {};
    case 'writeOff':
    case 'entry':
    case 'reversal':
    case 'correction':
    case 'cashAdjustment':
    case 'count':
    case 'saleOrder':
    case 'purchaseOrder':
      return {};
  }
}

/** The total of the lines that move stock. No other line can have a cost. */
function tradedIn(stockMoves: readonly StockMove[]): Paisa {
  return sumOf(stockMoves, ({ change }) => ('totalPaisa' in change ? change.totalPaisa : 0));
}
