import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { whole } from '../database/columns';
import { ownedColumns } from './owned-columns';

/**
 * When a user's books reached each version. A database restored from a backup hands out versions
 * that phones have seen before, and only their times tell the two histories apart.
 */
export const marks = pgTable(
  'marks',
  { ownerId: ownedColumns.ownerId, version: whole().notNull(), at: whole().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.version] })],
);
