import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { whole } from '../database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  { key: text().primaryKey(), used: integer().notNull(), resetsAt: whole().notNull() },
  (table) => [index().on(table.resetsAt)],
);
