import { receiptNumber } from '@jorakhata/domain/counter/checkout';
import type { Action } from '../action';
import { nextSerial } from '../local-values';

export async function issueReceiptNo(action: Action): Promise<string> {
  return receiptNumber(action.shop.seat, await nextSerial(action, 'receiptSerial'));
}
