import { groupRecordSchemas as schemas } from '@jorakhata/domain/groups/records';
import type { Records } from '@jorakhata/domain/sync/records';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { type ChangeReader, type ChangeSource, isInRange } from '../books/change-reader';
import { profiles } from '../books/records.table';
import { users } from '../books/users.table';
import { isAnyOf, withoutNulls } from '../database/columns';
import type { Queries } from '../database/database';
import { readExpenses } from './expense.store';
import {
  groupMembers,
  groupMemberships,
  groupRecordVersions,
  groups,
  type SharedRecordType,
} from './groups.table';

function sharedSource<Type extends SharedRecordType>(
  type: Type,
  read: (queries: Queries, ids: string[]) => Promise<Records[Type][]>,
): ChangeSource<Type> {
  const readChanges: ChangeReader<Type> = async (queries, userId, range) => {
    const changed = await queries
      .select({ id: groupRecordVersions.recordId, version: groupRecordVersions.version })
      .from(groupRecordVersions)
      .where(
        and(
          eq(groupRecordVersions.userId, userId),
          eq(groupRecordVersions.type, type),
          isInRange(groupRecordVersions.version, range),
        ),
      );
    if (changed.length === 0) return [];
    const versions = new Map(changed.map(({ id, version }) => [id, version]));
    const records = await read(queries, [...versions.keys()]);
    return records.map((record) => ({ type, record, version: versions.get(record.id) ?? 0 }));
  };
  return {
    readChanges,
    versionColumns: [[groupRecordVersions.userId, groupRecordVersions.version]],
  };
}

const group = sharedSource('group', async (queries, ids) => {
  const rows = await queries
    .select({
      ...getTableColumns(groups),
      memberIds: sql`json_agg(${groupMembers.id} order by ${groupMembers.id})`,
    })
    .from(groups)
    .innerJoin(groupMembers, and(eq(groupMembers.groupId, groups.id), not(groupMembers.removed)))
    .where(isAnyOf(groups.id, ids))
    .groupBy(groups.id);
  return rows.map((row) => schemas.group.parse(row));
});

const groupMember = sharedSource('groupMember', async (queries, ids) => {
  const rows = await queries.select().from(groupMembers).where(isAnyOf(groupMembers.id, ids));
  return rows.map((row) => schemas.groupMember.parse(withoutNulls(row)));
});

const groupExpense = sharedSource('groupExpense', async (queries, ids) =>
  (await readExpenses(queries, ids)).map(({ expense }) => expense),
);

const readMemberships: ChangeReader<'groupMembership'> = async (queries, userId, range) => {
  const rows = await queries
    .select({
      ...getTableColumns(groupMemberships),
      inviterName: profiles.name,
      inviterPhone: users.phone,
    })
    .from(groupMemberships)
    .leftJoin(
      users,
      and(eq(users.id, groupMemberships.inviterId), eq(groupMemberships.status, 'invited')),
    )
    .leftJoin(profiles, eq(profiles.ownerId, users.id))
    .where(and(eq(groupMemberships.userId, userId), isInRange(groupMemberships.version, range)));
  return rows.map((row) => ({
    type: 'groupMembership',
    record: schemas.groupMembership.parse(withoutNulls(row)),
    version: row.version,
  }));
};

const groupMembership: ChangeSource<'groupMembership'> = {
  readChanges: readMemberships,
  versionColumns: [[groupMemberships.userId, groupMemberships.version]],
};

export const groupChangeSources = { group, groupMember, groupExpense, groupMembership };
