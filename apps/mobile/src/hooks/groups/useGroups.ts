import type { GroupMembership } from '@jorakhata/domain/groups/records';
import { useMemo } from 'react';
import { type JoinedGroup, joinedGroups } from '@/services/groups/read-groups';
import { useBooks, useSlices } from '../useBooks';

export function useGroups(): JoinedGroup[] {
  const tables = useSlices(({ group, groupMember, groupMembership, groupTallies }) => ({
    group,
    groupMember,
    groupMembership,
    groupTallies,
  }));
  return useMemo(() => joinedGroups(tables), [tables]);
}

export function useGroup(groupId: string): JoinedGroup | undefined {
  return useGroups().find(({ group }) => group.id === groupId);
}

export function useGroupInvitations(): GroupMembership[] {
  const memberships = useBooks((state) => state.groupMembership);
  return [...memberships.values()].filter(({ status }) => status === 'invited');
}
