import type { Bill } from '../documents/bill';
import type { BookDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import type { GoodsReturn } from '../documents/goods-return';
import { paidByMode, paymentIn } from '../documents/payment';
import { MONEY_MODES, type MoneyMode, type Paisa } from '../money/amount';
import { directionOf } from './ledger-entry';

/** Money in (positive) or out. It has its document's id and date. Only cash moves the cashbox. */
export interface CashMove {
  kind: 'sale' | 'purchase' | 'expense' | 'due' | 'adjust';
  mode: MoneyMode;
  amountPaisa: Paisa;
}

export function cashMovesOf(document: BookDocument): CashMove[] {
  switch (document.kind) {
    case 'sale':
    case 'saleReturn':
      return paymentMoves('sale', document);
    case 'purchase':
    case 'purchaseReturn':
      return paymentMoves('purchase', document);
    case 'entry':
      return paymentMoves('due', document);
    case 'expense':
      return move('expense', document.mode, -document.amountPaisa);
    case 'cashAdjustment':
      return move('adjust', document.mode ?? 'cash', document.amountPaisa);
    case 'transfer': {
      const { mode, amountPaisa, feePaisa = 0 } = document;
      return [
        ...move('adjust', mode, -amountPaisa),
        ...move('adjust', mode === 'cash' ? 'mobile' : 'cash', amountPaisa),
        ...move('expense', mode, -feePaisa),
      ];
    }
    case 'reversal': {
      const { linkState, mode = 'none' } = document;
      if (linkState !== 'waiting') return [];
      return paymentMoves('due', { ...document, kind: 'entry', source: 'moved', mode });
    }
    case 'correction':
    case 'count':
    case 'writeOff':
    case 'saleOrder':
    case 'purchaseOrder':
      return [];
  }
}

function paymentMoves(kind: CashMove['kind'], document: Bill | GoodsReturn | Entry): CashMove[] {
  const paid = paidByMode(paymentIn(document));
  // An entry's direction is its money's. Goods are paid for in the other direction.
  const isComingIn = directionOf(document) === (document.kind === 'entry' ? 'got' : 'gave');
  const modes = MONEY_MODES.filter((mode) => paid[mode] !== 0);
  return modes.map((mode) => ({ kind, mode, amountPaisa: isComingIn ? paid[mode] : -paid[mode] }));
}

/** Empty if no money moved. */
function move(kind: CashMove['kind'], mode: string, amountPaisa: Paisa): CashMove[] {
  const isMoney = mode === 'cash' || mode === 'mobile';
  return isMoney && amountPaisa !== 0 ? [{ kind, mode, amountPaisa }] : [];
}
