import { isNotNull } from 'drizzle-orm';
import {
  index,
  type PgColumn,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';
import { userColumn } from './users.table';

/** The columns of every record that belongs to one user. */
export const ownedColumns = {
  ownerId: userColumn(),
  id: uuid().notNull(),
  version: wholeNumber().notNull(),
  /** The phone that wrote this copy. Null when the server did. */
  deviceId: uuid(),
  updatedAt: wholeNumber().notNull(),
};

export function ownedKeys(
  table: Record<'ownerId' | 'id' | 'version', PgColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    // The condition is always true. It stops PostgreSQL choosing this index for a look-up by id.
    index().on(table.ownerId, table.version).where(isNotNull(table.version)),
  ];
}
