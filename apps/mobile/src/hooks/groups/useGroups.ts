import { useMemo } from 'react';
import { type JoinedGroup, joinedGroups } from '@/services/groups/reading';
import { useBooks } from '../useBooks';

export function useGroups(): JoinedGroup[] {
  const group = useBooks((state) => state.group);
  const groupMember = useBooks((state) => state.groupMember);
  const groupMembership = useBooks((state) => state.groupMembership);
  const groupTallies = useBooks((state) => state.groupTallies);
  return useMemo(
    () => joinedGroups({ group, groupMember, groupMembership, groupTallies }),
    [group, groupMember, groupMembership, groupTallies],
  );
}

export function useGroup(groupId: string): JoinedGroup | undefined {
  return useGroups().find(({ group }) => group.id === groupId);
}
