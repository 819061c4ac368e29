import { inStoreCode } from '@jorakhata/domain/barcode/in-store';
import { z } from 'zod';
import { act, type Action } from '../action';
import type { Khata } from '../khata';

const LAST_SERIAL = 'inStoreSerial';
const serialSchema = z.int().default(0);

export async function takeInStoreCode(action: Action): Promise<string> {
  const serial = serialSchema.parse(await action.draft.get('local', LAST_SERIAL)) + 1;
  action.keepLocally(LAST_SERIAL, serial);
  return inStoreCode(action.state.position.deviceId, serial);
}

/** A code for goods that have none. This phone never gives it again, whether or not it is saved. */
export function newInStoreCode(khata: Khata): Promise<string> {
  return act(khata, takeInStoreCode);
}
