import { customType, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownedColumns } from '../books/owned-columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  { ownerId: ownedColumns.ownerId, id: uuid().notNull(), jpeg: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
