import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';
import { ownedColumns } from './owned-columns';

/**
 * When a user's books reached each version. A database restored from a backup hands out versions
 * that phones have seen before, and only their times tell the two histories apart.
 */
export const checkpoints = pgTable(
  'marks',
  { ownerId: ownedColumns.ownerId, version: wholeNumber().notNull(), at: wholeNumber().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.version] })],
);
