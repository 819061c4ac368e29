import type { z } from 'zod';
import { runAction } from './action';
import type { ShopSession } from './shop-session';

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
