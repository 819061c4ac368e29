import { z } from 'zod';
import type { Transaction } from '@/database/transaction';
import type { Action } from './action';

const serialSchema = z.int().default(0);

export async function lastSerial(transaction: Transaction, key: string): Promise<number> {
  return serialSchema.parse(await transaction.get('local', key));
}

/** Increments this phone's counter under the key, and returns the new number. */
export async function nextSerial(action: Action, key: string): Promise<number> {
  const serial = (await lastSerial(action.transaction, key)) + 1;
  action.keepLocally(key, serial);
  return serial;
}
