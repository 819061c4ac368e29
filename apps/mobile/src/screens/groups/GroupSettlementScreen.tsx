import type { SuggestedPayment } from '@jorakhata/domain/groups/settle-up';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { SettlementForm } from '@/components/groups/SettlementForm';
import { useGroup } from '@/hooks/groups/useGroups';

export function GroupSettlementScreen({
  route,
}: StaticScreenProps<{ groupId: string } & Partial<SuggestedPayment>>): ReactNode {
  const { groupId, ...suggested } = route.params;
  const joined = useGroup(groupId);
  return joined ? <SettlementForm joined={joined} suggested={suggested} /> : <NotInGroup />;
}
