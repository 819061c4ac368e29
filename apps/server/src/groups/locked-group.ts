import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, not } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { bulkUpsert } from '../database/bulk-upsert';
import {
  groupMembers,
  groupMemberships,
  groupRecordVersions,
  type GroupRow,
  groups,
  type MemberRow,
  type SharedRecordType,
} from './groups.table';

const upsertVersions = bulkUpsert(groupRecordVersions, ['groupId', 'userId', 'type', 'recordId']);

/** A group in a transaction that has locked all its joined users, so its writes cannot overlap. */
export class LockedGroup {
  private constructor(
    readonly transaction: BooksTransaction,
    readonly row: GroupRow,
    readonly userIds: readonly string[],
  ) {}

  static async lock(transaction: BooksTransaction, groupId: string): Promise<LockedGroup> {
    const joined = await transaction.queries
      .select({ row: groups, userId: groupMemberships.userId })
      .from(groups)
      .innerJoin(groupMemberships, eq(groupMemberships.groupId, groups.id))
      .where(and(eq(groups.id, groupId), eq(groupMemberships.status, 'joined')));
    if (!joined[0]) throw new Refusal('notFound', 'No such group');
    const userIds = joined.flatMap(({ userId }) => userId ?? []);
    transaction.requireLocks(userIds);
    return new LockedGroup(transaction, joined[0].row, userIds);
  }

  /** The members who have not been removed. */
  members(): Promise<MemberRow[]> {
    return this.transaction.queries
      .select()
      .from(groupMembers)
      .where(and(eq(groupMembers.groupId, this.row.id), not(groupMembers.removed)));
  }

  async member(memberId: string): Promise<MemberRow> {
    const member = (await this.members()).find(({ id }) => id === memberId);
    if (!member) throw new Refusal('notFound', 'No such member');
    return member;
  }

  /** Updates the group's record. Call it when members come or go too, as the record lists them. */
  async change(change: Partial<Pick<GroupRow, 'name'>> = {}): Promise<void> {
    await this.transaction.queries
      .update(groups)
      .set({ ...change, updatedAt: this.transaction.now })
      .where(eq(groups.id, this.row.id));
    await this.syncToUsers('group', [this.row]);
  }

  async addMembers(named: readonly Pick<MemberRow, 'id' | 'name'>[]): Promise<void> {
    const shared = {
      groupId: this.row.id,
      status: 'named',
      updatedAt: this.transaction.now,
    } as const;
    const { rowCount } = await this.transaction.queries
      .insert(groupMembers)
      .values(named.map((member) => ({ ...member, ...shared })))
      .onConflictDoNothing();
    if (rowCount !== named.length) throw new Refusal('inUse', 'A member’s id is taken');
    await this.syncToUsers('groupMember', named);
    await this.change();
  }

  async changeMember(
    id: string,
    change: Partial<Pick<MemberRow, 'name' | 'status' | 'phone' | 'removed'>>,
    userIds = this.userIds,
  ): Promise<void> {
    await this.transaction.queries
      .update(groupMembers)
      .set({ ...change, updatedAt: this.transaction.now })
      .where(eq(groupMembers.id, id));
    await this.syncToUsers('groupMember', [{ id }], userIds);
  }

  /** Puts records into the users' next pulls. */
  syncToUsers(
    type: SharedRecordType,
    records: readonly { id: string; shareCount?: number }[],
    userIds = this.userIds,
  ): Promise<void> {
    const rows = userIds.flatMap((userId) =>
      records.map(({ id, shareCount }) => ({
        groupId: this.row.id,
        userId,
        type,
        recordId: id,
        version: this.transaction.nextVersion(userId, shareCount),
      })),
    );
    return upsertVersions(this.transaction.queries, rows);
  }
}
