import type { NotNull } from 'drizzle-orm';
import { index, pgTable, type PgUUIDBuilderInitial, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** Null once the number has gone to other books. It is then kept as `formerPhone`. */
    phone: text().unique(),
    formerPhone: text(),
    /** When the owner last proved the number with a code. */
    provenAt: wholeNumber().notNull().default(0),
    /** The last version given to any of this user's records. It rises only under this row's lock. */
    version: wholeNumber().notNull().default(0),
    /** The version at which the number, or the claims that wait, last changed. */
    accountVersion: wholeNumber().notNull().default(0),
    lastSeat: wholeNumber().notNull().default(0),
    createdAt: wholeNumber().notNull(),
  },
  (table) => [index().on(table.formerPhone)],
);

/** The user whom a row belongs to. The row is deleted with their account. */
export function userColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
