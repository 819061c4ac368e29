import { customType, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownedColumns } from '../books/owned-columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    ownerId: ownedColumns.ownerId,
    id: uuid().notNull(),
    jpeg: bytea().notNull(),
    /** The length that `jpeg` has once all its pieces have come. Null if it came whole. */
    size: integer(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
