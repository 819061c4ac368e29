import { DAY_MS } from '@jorakhata/domain/calendar';
import type { GroupRenaming, NewGroup } from '@jorakhata/domain/groups/commands';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { BooksWriter } from '../books/books-writer';
import { phoneOfUser } from '../books/phone-owner';
import { type RateLimit, RateLimits } from '../http/rate-limits';
import { groupEdits, groupMemberships, groups } from './groups.table';
import { LockedGroup } from './locked-group';
import { membershipsOf } from './membership.store';

const NEW_GROUPS: RateLimit = { name: 'new groups', limit: 50, windowMs: DAY_MS };

@Injectable()
export class Groups {
  constructor(
    private readonly writer: BooksWriter,
    private readonly limits: RateLimits,
  ) {}

  create(userId: string, { id, name, founder, others }: NewGroup): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const { queries, now } = transaction;
      const [repeat] = await membershipsOf(queries, userId, eq(groupMemberships.id, founder.id));
      if (repeat?.groupId === id && repeat.memberId === founder.id) return;
      await this.limits.consume(NEW_GROUPS, userId, queries);

      const founded = await queries
        .insert(groups)
        .values({ id, name, createdBy: founder.id, updatedAt: now })
        .onConflictDoNothing();
      const joined = await queries
        .insert(groupMemberships)
        .values({
          id: founder.id,
          groupId: id,
          groupName: name,
          memberId: founder.id,
          status: 'joined',
          userId,
          version: transaction.nextVersion(userId),
          updatedAt: now,
        })
        .onConflictDoNothing();
      if (!founded.rowCount || !joined.rowCount) throw new Refusal('inUse', 'The id is taken');

      const phone = await phoneOfUser(queries, userId);
      const group = await LockedGroup.lock(transaction, id);
      await group.addMembers([founder, ...others]);
      await group.changeMember(founder.id, { status: 'joined', phone });
    });
  }

  rename(userId: string, groupId: string, { editId, name }: GroupRenaming): Promise<void> {
    return this.edit(userId, groupId, editId, (group) => group.change({ name }));
  }

  /** Runs an edit of a group, once per `editId`. A user who has not joined gets `notFound`. */
  edit(
    userId: string,
    groupId: string,
    editId: string,
    work: (group: LockedGroup, ownMemberId: string) => Promise<void>,
  ): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const [own] = await membershipsOf(
        transaction.queries,
        userId,
        eq(groupMemberships.groupId, groupId),
        eq(groupMemberships.status, 'joined'),
      );
      if (!own) throw new Refusal('notFound', 'No such group');

      const group = await LockedGroup.lock(transaction, groupId);
      const { rowCount } = await transaction.queries
        .insert(groupEdits)
        .values({ groupId, id: editId })
        .onConflictDoNothing();
      if (rowCount) await work(group, own.memberId);
    });
  }
}
