import { pgTable, text } from 'drizzle-orm/pg-core';

/** Tells a deleted account from one that a restore has lost, whose phones hold its only copy. */
export const deletedAccounts = pgTable('deleted_accounts', { userIdHash: text().primaryKey() });
