import { z } from 'zod';
import type { Action } from './action';

const serialSchema = z.int().default(0);

/** Increments this phone's counter under the key, and returns the new number. */
export async function nextSerial(action: Action, key: string): Promise<number> {
  const serial = serialSchema.parse(await action.transaction.get('local', key)) + 1;
  action.keepLocally(key, serial);
  return serial;
}
