import { receiptNumber } from '@jorakhata/domain/counter/receipt-number';
import type { Action } from '../action';
import { nextSerial } from '../local-values';

export async function issueReceiptNo(action: Action): Promise<string> {
  return receiptNumber(action.shop.seat, await nextSerial(action, 'receiptSerial'));
}
