import { useMemo } from 'react';
import { type JoinedGroup, joinedGroups } from '@/services/groups/reading';
import { useSlices } from '../useBooks';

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
