import { customType, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userColumn } from '../books/users.table';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    ownerId: userColumn(),
    id: uuid().notNull(),
    jpeg: bytea().notNull(),
    /** The length that `jpeg` has once all its pieces have come. Null if it came whole. */
    size: integer(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
