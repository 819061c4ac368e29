import { receiptNumber } from '@jorakhata/domain/counter/receipt-number';
import { z } from 'zod';
import type { Action } from '../action';

const LAST_SERIAL = 'receiptSerial';
const serialSchema = z.int().default(0);

export async function issueReceiptNo(action: Action): Promise<string> {
  const serial = serialSchema.parse(await action.draft.get('local', LAST_SERIAL)) + 1;
  action.keepLocally(LAST_SERIAL, serial);
  return receiptNumber(action.khata.seat, serial);
}
