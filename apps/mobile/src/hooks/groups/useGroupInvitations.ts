import type { GroupMembership } from '@jorakhata/domain/groups/records';
import { useBooks } from '../useBooks';

export function useGroupInvitations(): GroupMembership[] {
  const memberships = useBooks((state) => state.groupMembership);
  return [...memberships.values()].filter(({ status }) => status === 'invited');
}
