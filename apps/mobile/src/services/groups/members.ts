import { type GroupMember, MAX_MEMBERS } from '@jorakhata/domain/groups/records';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { ShopSession } from '../shop-session';
import { editGroup, type GroupEditing } from './edit-group';

export type MemberDetails = Pick<GroupMember, 'id' | 'groupId' | 'name' | 'phone'>;

/** Adds or renames a member. A new phone number invites them, and clearing it takes that back. */
export function saveMember(
  shop: ShopSession,
  { id, groupId, name, phone }: MemberDetails,
): Promise<void> {
  return editGroup(shop, groupId, async (editing) => {
    const { action, group, queue } = editing;
    const stored = action.state.groupMember.get(id);
    const updatedAt = shop.clock.now();
    const member: GroupMember = { id, groupId, status: 'named', ...stored, name, updatedAt };
    const naming = { memberId: id, name };

    if (!stored) {
      const memberIds = [...group.memberIds, id];
      if (memberIds.length > MAX_MEMBERS) throw new Refusal('limitReached', 'The group is full');
      await queue('name-member', naming, memberChange(member), {
        type: 'group',
        record: { ...group, memberIds },
      });
    } else if (name !== stored.name) await queue('name-member', naming, memberChange(member));

    if (member.status === 'joined' || phone === member.phone) return;
    if (!phone) return revokeAccess(editing, member);
    await queue(
      'invite-member',
      { memberId: id, phone },
      memberChange({ ...member, status: 'invited', phone }),
    );
  });
}

/** A group never learns of a decline, so any invitation that was not accepted can be sent again. */
export function inviteAgain(shop: ShopSession, { id, groupId, phone }: GroupMember): Promise<void> {
  return editGroup(shop, groupId, ({ queue }) => queue('invite-member', { memberId: id, phone }));
}

export function revokeMemberAccess(shop: ShopSession, member: GroupMember): Promise<void> {
  return editGroup(shop, member.groupId, (editing) => revokeAccess(editing, member));
}

export function removeMember(shop: ShopSession, { id, groupId }: GroupMember): Promise<void> {
  return editGroup(shop, groupId, ({ group, queue }) => {
    const memberIds = group.memberIds.filter((memberId) => memberId !== id);
    return queue(
      'remove-member',
      { memberId: id },
      { type: 'group', record: { ...group, memberIds } },
    );
  });
}

function revokeAccess({ queue }: GroupEditing, member: GroupMember): Promise<void> {
  const plainName = memberChange({ ...member, status: 'named', phone: undefined });
  return queue('shut-out-member', { memberId: member.id }, plainName);
}

function memberChange(member: GroupMember): Change {
  return changeOf('groupMember', member);
}
