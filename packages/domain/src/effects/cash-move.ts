import type { BookDocument } from '../documents/document';
import type { MoneyMode, Paisa } from '../money/amount';
import { paymentReceivedIn } from './ledger-entry';

/** Money in (positive) or out. It has its document's id and date. Only cash moves the cashbox. */
export interface CashMove {
  kind: 'sale' | 'purchase' | 'expense' | 'due' | 'adjust';
  mode: MoneyMode;
  amountPaisa: Paisa;
}

export function cashMoveOf(document: BookDocument): CashMove | undefined {
  switch (document.kind) {
    case 'sale':
    case 'saleReturn':
      return move('sale', document.mode, paymentReceivedIn(document));
    case 'purchase':
    case 'purchaseReturn':
      return move('purchase', document.mode, paymentReceivedIn(document));
    case 'entry':
      return move('due', document.mode, paymentReceivedIn(document));
    case 'expense':
      return move('expense', document.mode, -document.amountPaisa);
    case 'cashAdjustment':
      return move('adjust', 'cash', document.amountPaisa);
    case 'reversal':
    case 'count':
    case 'writeOff':
      return undefined;
    default:
      return document satisfies never;
  }
}

function move(kind: CashMove['kind'], mode: string, amountPaisa: Paisa): CashMove | undefined {
  const isMoney = mode === 'cash' || mode === 'mobile';
  return isMoney && amountPaisa !== 0 ? { kind, mode, amountPaisa } : undefined;
}
