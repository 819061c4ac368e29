import { inStoreCode } from '@jorakhata/domain/barcode/in-store';
import { z } from 'zod';
import { act, type Action } from '../action';
import type { Khata } from '../khata';
import { isCodeTaken } from './product-codes';

const LAST_SERIAL = 'inStoreSerial';
const serialSchema = z.int().default(0);

export async function takeInStoreCode(action: Action): Promise<string> {
  const serial = serialSchema.parse(await action.draft.get('local', LAST_SERIAL)) + 1;
  action.keepLocally(LAST_SERIAL, serial);
  const code = inStoreCode(action.khata, serial);
  // The count starts again if the phone loses its storage, while its codes come back from the server.
  return isCodeTaken(action.state.product, code) ? takeInStoreCode(action) : code;
}

/** A code for goods that have none. This phone never gives it again, whether or not it is saved. */
export function newInStoreCode(khata: Khata): Promise<string> {
  return act(khata, takeInStoreCode);
}
