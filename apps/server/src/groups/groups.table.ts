import {
  EXPENSE_KINDS,
  type Group,
  type GroupExpense,
  type GroupMember,
  type GroupMembership,
  MEMBER_STATUSES,
  MEMBERSHIP_STATUSES,
  type Share,
  SPLITS,
} from '@jorakhata/domain/groups/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userColumn, users } from '../books/users.table';
import { isDeclaredValue, type TableFor, wholeNumber } from '../database/columns';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  createdBy: uuid().notNull(),
  updatedAt: wholeNumber().notNull(),
}) satisfies TableFor<Group, 'memberIds'>;

const ofGroup = {
  groupId: uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' }),
};

export const groupMembers = pgTable(
  'group_members',
  {
    id: uuid().primaryKey(),
    ...ofGroup,
    name: text().notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    phone: text(),
    removed: boolean().notNull().default(false),
    updatedAt: wholeNumber().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.groupId, table.phone),
    index().on(table.phone),
    check('member_status', isDeclaredValue(table.status, MEMBER_STATUSES)),
  ],
) satisfies TableFor<GroupMember>;

/** Outlives its group, so that each of the user's phones hears that it has ended. */
export const groupMemberships = pgTable(
  'group_memberships',
  {
    id: uuid().primaryKey(),
    groupId: uuid().notNull(),
    memberId: uuid().notNull(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    groupName: text().notNull(),
    inviterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null until the invitation has reached an account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    version: wholeNumber().notNull(),
    updatedAt: wholeNumber().notNull(),
  },
  (table) => [
    index().on(table.userId, table.version),
    index().on(table.groupId),
    index().on(table.inviterId),
    uniqueIndex('one_membership_per_member')
      .on(table.memberId)
      .where(sql`${table.status} <> 'ended'`),
    check('membership_status', isDeclaredValue(table.status, MEMBERSHIP_STATUSES)),
  ],
) satisfies TableFor<GroupMembership, 'inviterName' | 'inviterPhone'>;

export const groupExpenses = pgTable(
  'group_expenses',
  {
    id: uuid().primaryKey(),
    ...ofGroup,
    kind: text({ enum: EXPENSE_KINDS }).notNull(),
    payerMemberId: uuid()
      .notNull()
      .references(() => groupMembers.id, { onDelete: 'cascade' }),
    amountPaisa: wholeNumber().notNull(),
    split: text({ enum: SPLITS }).notNull(),
    date: date().notNull(),
    note: text(),
    deleted: boolean().notNull(),
    lostCopyOf: uuid(),
    isLostDeletion: boolean(),
    deviceId: uuid().notNull(),
    updatedAt: wholeNumber().notNull(),
  },
  (table) => [
    index().on(table.groupId),
    index().on(table.payerMemberId),
    check('expense_kind', isDeclaredValue(table.kind, EXPENSE_KINDS)),
    check('expense_split', isDeclaredValue(table.split, SPLITS)),
    check('expense_amount', sql`${table.amountPaisa} > 0`),
  ],
) satisfies TableFor<GroupExpense, 'shares'>;

export const groupShares = pgTable(
  'group_shares',
  {
    expenseId: uuid()
      .notNull()
      .references(() => groupExpenses.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => groupMembers.id, { onDelete: 'cascade' }),
    amountPaisa: wholeNumber().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.expenseId, table.memberId] }),
    index().on(table.memberId),
    check('share_amount', sql`${table.amountPaisa} >= 0`),
  ],
) satisfies TableFor<Share>;

/** The ids of the edits already applied, so that a repeated request changes nothing. */
export const groupEdits = pgTable('group_edits', { ...ofGroup, id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.groupId, table.id] }),
]);

/** A group's record is stored once, and has a version in the books of each user who has joined. */
export const groupRecordVersions = pgTable(
  'group_deliveries',
  {
    ...ofGroup,
    userId: userColumn(),
    type: text({ enum: ['group', 'groupMember', 'groupExpense'] }).notNull(),
    recordId: uuid().notNull(),
    version: wholeNumber().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId, table.type, table.recordId] }),
    index().on(table.userId, table.version),
  ],
);

export type GroupRow = typeof groups.$inferSelect;
export type MemberRow = typeof groupMembers.$inferSelect;
export type MembershipRow = typeof groupMemberships.$inferSelect;
export type SharedRecordType = (typeof groupRecordVersions.$inferSelect)['type'];
