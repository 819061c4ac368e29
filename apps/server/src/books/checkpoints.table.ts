import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';
import { userColumn } from './users.table';

/**
 * When a user's books reached each version. A database restored from a backup hands out versions
 * that phones have seen before, and only their times tell the two histories apart.
 */
export const checkpoints = pgTable(
  'marks',
  { ownerId: userColumn(), version: wholeNumber().notNull(), at: wholeNumber().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.version] })],
);
