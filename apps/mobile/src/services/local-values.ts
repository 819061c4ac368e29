import { z } from 'zod';
import { act, Action } from './action';
import type { Khata } from './khata';

const serialSchema = z.int().default(0);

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

/** Counts on from the last number that this phone gave under the key. */
export async function nextSerial(action: Action, key: string): Promise<number> {
  const serial = serialSchema.parse(await action.draft.get('local', key)) + 1;
  action.keepLocally(key, serial);
  return serial;
}
