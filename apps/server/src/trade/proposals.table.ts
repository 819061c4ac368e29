import type { CarriedAcceptance } from '@jorakhata/domain/trade/answers';
import type { DuplicateNote } from '@jorakhata/domain/trade/duplicate-notes';
import { PROPOSAL_STATUSES, type ProposalSide } from '@jorakhata/domain/trade/lifecycle';
import { PROPOSAL_ACTIONS } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../books/users.table';
import { isDeclaredValue, wholeNumber } from '../database/columns';
import { links } from './links.table';

/** Proposals of every kind. Each side's own document has the proposal's id. */
export const proposals = pgTable(
  'proposals',
  {
    id: uuid().primaryKey(),
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    kind: text().$type<Terms['kind']>().notNull(),
    status: text({ enum: PROPOSAL_STATUSES }).notNull(),
    revision: integer().notNull(),
    totalPaisa: wholeNumber().notNull(),
    /** What both sides were shown of this revision, frozen as it was sent. */
    terms: jsonb().$type<Terms>().notNull(),
    duplicates: jsonb().$type<DuplicateNote[]>(),
    /** What the latest edit request carried. It names the receiver's products, so it is never sent. */
    acceptance: jsonb().$type<CarriedAcceptance>(),

    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorContactId: uuid().notNull(),
    authorVersion: wholeNumber().notNull(),
    receiverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    receiverContactId: uuid().notNull(),
    receiverVersion: wholeNumber().notNull(),

    updatedAt: wholeNumber().notNull(),
  },
  (table) => [
    index().on(table.authorId, table.authorVersion),
    index().on(table.receiverId, table.receiverVersion),
    index().on(table.linkId, table.status),
    check('proposal_status', isDeclaredValue(table.status, PROPOSAL_STATUSES)),
    check('proposal_revision', sql`${table.revision} > 0`),
  ],
);

export const proposalEvents = pgTable(
  'proposal_events',
  {
    proposalId: uuid()
      .notNull()
      .references(() => proposals.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    action: text({ enum: PROPOSAL_ACTIONS }).notNull(),
    by: text().$type<ProposalSide>().notNull(),
    at: wholeNumber().notNull(),
    note: text(),
    terms: jsonb().$type<Terms>(),
    isAccepting: boolean(),
    dueOn: date(),
  },
  (table) => [primaryKey({ columns: [table.proposalId, table.position] })],
);
