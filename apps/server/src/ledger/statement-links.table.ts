import type { Letterhead } from '@jorakhata/domain/account/profile';
import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedColumns, ownedKeys } from '../books/owned-columns';
import { wholeNumber } from '../database/columns';

export const statementLinks = pgTable(
  'statement_links',
  {
    ...ownedColumns,
    token: text().notNull().unique(),
    contactId: uuid(),
    documentId: uuid(),
    showsDue: boolean(),
    letterhead: jsonb().$type<Letterhead>(),
    createdAt: wholeNumber().notNull(),
    revoked: boolean().notNull(),
  },
  (table) => [
    ...ownedKeys(table),
    check('link_has_subject', sql`coalesce(${table.documentId}, ${table.contactId}) is not null`),
  ],
);

export type StatementLinkRow = typeof statementLinks.$inferSelect;
