import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userColumn } from '../books/users.table';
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
    id: uuid().notNull().defaultRandom(),
    userId: userColumn(),
    deviceName: text(),
    createdAt: wholeNumber().notNull(),
    lastUsedAt: wholeNumber().notNull().default(0),
  },
  (table) => [index().on(table.userId)],
);

/** The numbers that users have moved their books from, in about the last week. */
export const leftNumbers = pgTable(
  'left_numbers',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    phone: text().notNull(),
    leftAt: wholeNumber().notNull(),
  },
  (table) => [index().on(table.phone)],
);

/** A sign-in that waits for a name or an approval. It has a row for each user whom it may become. */
export const claims = pgTable(
  'claims',
  {
    tokenHash: text().notNull(),
    userId: userColumn(),
    phone: text().notNull(),
    deviceName: text(),
    pin: text().notNull(),
    isApproved: boolean().notNull().default(false),
    expiresAt: wholeNumber().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tokenHash, table.userId] }),
    index().on(table.userId),
    index().on(table.phone),
  ],
);
