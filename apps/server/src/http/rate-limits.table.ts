import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { wholeNumber } from '../database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  { key: text().primaryKey(), used: integer().notNull(), resetsAt: wholeNumber().notNull() },
  (table) => [index().on(table.resetsAt)],
);
