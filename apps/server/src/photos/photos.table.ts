import { customType, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../books/users.table';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    jpeg: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
