import { LINK_STATUSES } from '@jorakhata/domain/trade/link';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../books/users.table';
import { isDeclaredValue, wholeNumber } from '../database/columns';

/** An invitation, and the link that it becomes. Linking again after an unlink makes a new row. */
export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    status: text({ enum: LINK_STATUSES }).notNull(),
    isStartAgreed: boolean().notNull(),

    /** Both numbers follow their owners only while the two are linked. */
    inviterPhone: text(),
    inviterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    inviterContactId: uuid().notNull(),
    inviterVersion: wholeNumber(),

    inviteePhone: text(),
    /** Null until the invitation has reached an account. */
    inviteeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    inviteeContactId: uuid(),
    inviteeVersion: wholeNumber(),

    /** Kept after a withdrawal, so that inviting again cannot skip the quiet period. */
    declinedAt: wholeNumber(),
    updatedAt: wholeNumber().notNull(),
  },
  (table) => [
    index().on(table.inviterId, table.inviterVersion),
    index().on(table.inviteeId, table.inviteeVersion),
    index().on(table.inviteePhone),
    uniqueIndex('one_link_per_pair')
      .on(
        sql`least(${table.inviterId}, ${table.inviteeId})`,
        sql`greatest(${table.inviterId}, ${table.inviteeId})`,
      )
      .where(sql`${table.status} = 'active'`),
    check('link_status', isDeclaredValue(table.status, LINK_STATUSES)),
  ],
);

export type LinkRow = typeof links.$inferSelect;
