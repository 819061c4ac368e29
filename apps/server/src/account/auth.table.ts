import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../books/users.table';
import { wholeNumber } from '../database/columns';

/** Lets phones erase a deleted account's books, but keep those of one that a restore has lost. */
export const deletedAccounts = pgTable('deleted_accounts', { userIdHash: text().primaryKey() });

export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  codeHash: text(),
  expiresAt: wholeNumber().notNull(),
  /** Asking for a new code does not reset this. */
  wrongCount: integer().notNull().default(0),
  lockedUntil: wholeNumber().notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: wholeNumber().notNull(),
  },
  (table) => [index().on(table.userId)],
);
