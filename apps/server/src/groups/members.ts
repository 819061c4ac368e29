import {
  mayRevokeAccess,
  type MemberEdit,
  type MemberNaming,
} from '@jorakhata/domain/groups/commands';
import { MAX_MEMBERS } from '@jorakhata/domain/groups/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { endMemberAccess } from './group-departure';
import { Groups } from './groups';

@Injectable()
export class Members {
  constructor(private readonly groups: Groups) {}

  /** Adds a member, or renames one. */
  name(userId: string, groupId: string, { editId, memberId, name }: MemberNaming): Promise<void> {
    return this.groups.edit(userId, groupId, editId, async (group) => {
      const members = await group.members();
      if (members.some(({ id }) => id === memberId)) return group.changeMember(memberId, { name });
      if (members.length >= MAX_MEMBERS)
        throw new Refusal('limitReached', `A group has up to ${MAX_MEMBERS} members`);
      await group.addMembers([{ id: memberId, name }]);
    });
  }

  shutOut(userId: string, groupId: string, { editId, memberId }: MemberEdit): Promise<void> {
    return this.groups.edit(userId, groupId, editId, async (group, ownMemberId) => {
      if (!mayRevokeAccess(group.row, ownMemberId, await group.member(memberId)))
        throw new Refusal('forbidden', 'Only the founder shuts out another who has joined');
      await endMemberAccess(group, memberId);
    });
  }

  /**
   * The member's net is not checked, since an offline phone may still hold an expense that names
   * them. Phones go on showing a removed member for as long as their net is not zero.
   */
  remove(userId: string, groupId: string, { editId, memberId }: MemberEdit): Promise<void> {
    return this.groups.edit(userId, groupId, editId, async (group) => {
      const { status } = await group.member(memberId);
      if (status === 'joined') throw new Refusal('stale', 'The member has joined');
      await endMemberAccess(group, memberId);
      await group.changeMember(memberId, { removed: true });
      await group.change();
    });
  }
}
