import { inStoreCode } from '@jorakhata/domain/stock/barcode/in-store';
import { type Action, runAction } from '../../action';
import { nextSerial } from '../../local-values';
import type { ShopSession } from '../../shop-session';
import { isCodeTaken } from './product-codes';

export async function takeInStoreCode(action: Action): Promise<string> {
  const code = inStoreCode(action.shop, await nextSerial(action, 'inStoreSerial'));
  // The count starts again if the phone loses its storage, while its codes come back from the server.
  return isCodeTaken(action.state.product, code) ? takeInStoreCode(action) : code;
}

/** A code for goods that have none. This phone never gives it again, whether or not it is saved. */
export function newInStoreCode(shop: ShopSession): Promise<string> {
  return runAction(shop, takeInStoreCode);
}
