import { inStoreCode } from '@jorakhata/domain/barcode/in-store';
import { act, type Action } from '../action';
import type { Khata } from '../khata';
import { nextSerial } from '../local-values';
import { isCodeTaken } from './product-codes';

export async function takeInStoreCode(action: Action): Promise<string> {
  const code = inStoreCode(action.khata, await nextSerial(action, 'inStoreSerial'));
  // The count starts again if the phone loses its storage, while its codes come back from the server.
  return isCodeTaken(action.state.product, code) ? takeInStoreCode(action) : code;
}

/** A code for goods that have none. This phone never gives it again, whether or not it is saved. */
export function newInStoreCode(khata: Khata): Promise<string> {
  return act(khata, takeInStoreCode);
}
