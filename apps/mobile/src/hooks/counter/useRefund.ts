import { owedByBuyer, usualRefundMode } from '@jorakhata/domain/counter/refund';
import type { Bill } from '@jorakhata/domain/documents/bill';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import type { Payment, PaymentMode } from '@jorakhata/domain/documents/payment';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { useState } from 'react';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '../useBooks';

export interface RefundChoice {
  mode: PaymentMode;
  setMode: (mode: PaymentMode) => void;
  /** A due that is smaller than the return, and so can come off before the rest is refunded. */
  duePaisa: Paisa;
  offDuesPaisa: Paisa;
  setDueTaken: (isTaken: boolean) => void;
}

/** How a return of this total is settled. Until the user chooses, the offer follows the total. */
export function useRefund(
  bill: Pick<Bill, 'kind' | 'contactId'> & Payment,
  edited: GoodsReturn | undefined,
  totalPaisa: Paisa,
): RefundChoice {
  const owedPaisa = useBooks((state) => owedByBuyer(bill, balanceOf(state, bill.contactId ?? '')));
  const [chosen, setMode] = useState(edited?.mode);
  const [isDueTaken, setDueTaken] = useState(true);
  const isPossible = chosen !== 'credit' || bill.contactId !== undefined;
  const mode = (isPossible && chosen) || usualRefundMode(bill, totalPaisa, owedPaisa);
  // An edit keeps what came off the dues at the time, whatever is owed now.
  const availablePaisa = edited
    ? edited.totalPaisa - (edited.paidPaisa || edited.totalPaisa)
    : owedPaisa;
  const duePaisa = mode !== 'credit' && availablePaisa < totalPaisa ? availablePaisa : 0;
  return { mode, setMode, duePaisa, offDuesPaisa: isDueTaken ? duePaisa : 0, setDueTaken };
}
