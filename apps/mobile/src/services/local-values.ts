import type { z } from 'zod';
import { act } from './action';
import type { Khata } from './khata';

/** Reads a value that stays on this phone, such as a cart in progress. */
export async function readLocal<Value>(
  khata: Khata,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return schema.optional().parse(await khata.books.read.get('local', key));
}

export function writeLocal(khata: Khata, key: string, value: unknown): Promise<void> {
  return act(khata, (action) => action.keepLocally(key, value));
}
