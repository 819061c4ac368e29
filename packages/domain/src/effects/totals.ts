import { itemCost, netTotals } from '../documents/bill';
import type { BookDocument } from '../documents/document';
import type { Totals } from '../documents/totals';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { CashMove } from './cash-move';

interface CostedLine {
  totalPaisa: Paisa;
  costPaisa?: Paisa;
}

export function totalsOf(document: BookDocument, cashMoves: readonly CashMove[]): Partial<Totals> {
  const totals = tradeTotals(document);
  for (const { mode, amountPaisa } of cashMoves) {
    const figure = `${mode}${amountPaisa > 0 ? 'In' : 'Out'}Paisa` as const;
    totals[figure] = (totals[figure] ?? 0) + Math.abs(amountPaisa);
  }
  return totals;
}

function tradeTotals(document: BookDocument): Partial<Totals> {
  switch (document.kind) {
    case 'sale': {
      const nets = netTotals(document);
      const lines = document.items.map((item, index) => ({
        totalPaisa: nets[index] ?? 0,
        costPaisa: itemCost(item),
      }));
      return { salesPaisa: document.totalPaisa, saleCount: 1, ...earnings(lines, 1) };
    }
    case 'saleReturn':
      return {
        salesPaisa: -document.totalPaisa,
        lossPaisa: knownCost(document.items.filter((item) => item.reason === 'damaged')),
        ...earnings(document.items, -1),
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
      return { lossPaisa: knownCost(document.items) };
    case 'entry':
    case 'reversal':
    case 'cashAdjustment':
    case 'count':
      return {};
  }
}

function earnings(lines: readonly CostedLine[], sign: 1 | -1): Partial<Totals> {
  let marginPaisa = 0;
  let uncostedPaisa = 0;
  for (const { totalPaisa, costPaisa } of lines) {
    if (costPaisa === undefined) uncostedPaisa += sign * totalPaisa;
    else marginPaisa += sign * (totalPaisa - costPaisa);
  }
  return { marginPaisa, uncostedPaisa };
}

function knownCost(lines: readonly { costPaisa?: Paisa }[]): Paisa {
  return sumOf(lines, (line) => line.costPaisa ?? 0);
}
