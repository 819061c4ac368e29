import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  phone: text().notNull().unique(),
  /** The last version given to any of this user's records. It rises only under this row's lock. */
  version: wholeNumber().notNull().default(0),
  lastSeat: wholeNumber().notNull().default(0),
  createdAt: wholeNumber().notNull(),
});
