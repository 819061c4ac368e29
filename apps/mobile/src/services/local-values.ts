import { z } from 'zod';
import { Action, runAction } from './action';
import type { ShopSession } from './shop-session';

const serialSchema = z.int().default(0);

/** Reads a value that stays on this phone, such as a cart in progress. */
export async function readLocal<Value>(
  shop: ShopSession,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return schema.optional().parse(await shop.books.read.get('local', key));
}

export function writeLocal(shop: ShopSession, key: string, value: unknown): Promise<void> {
  return runAction(shop, (action) => action.keepLocally(key, value));
}

/** Increments this phone's counter under the key, and returns the new number. */
export async function nextSerial(action: Action, key: string): Promise<number> {
  const serial = serialSchema.parse(await action.transaction.get('local', key)) + 1;
  action.keepLocally(key, serial);
  return serial;
}
