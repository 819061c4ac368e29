import type { Group, GroupMember } from './records';

/** Any member may withdraw an invitation. Only the founder can end a joined member's access. */
export function mayShutOut(
  group: Pick<Group, 'createdBy'>,
  ownMemberId: string,
  member: Pick<GroupMember, 'id' | 'status'>,
): boolean {
  if (member.id === ownMemberId) return false;
  return member.status !== 'joined' || group.createdBy === ownMemberId;
}
