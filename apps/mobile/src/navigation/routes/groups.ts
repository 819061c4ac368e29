import { GroupExpenseScreen } from '@/screens/groups/GroupExpenseScreen';
import { GroupMemberScreen } from '@/screens/groups/GroupMemberScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupSettlementScreen } from '@/screens/groups/GroupSettlementScreen';
import { NewGroupScreen } from '@/screens/groups/NewGroupScreen';
import { route } from '../route';

export const groupRoutes = {
  NewGroup: route(() => NewGroupScreen, 'new-group'),
  Group: route(() => GroupScreen, 'group/:groupId'),
  GroupMember: route(() => GroupMemberScreen, 'group/:groupId/member'),
  GroupExpense: route(() => GroupExpenseScreen, 'group/:groupId/expense'),
  GroupSettlement: route(() => GroupSettlementScreen, {
    path: 'group/:groupId/settlement',
    parse: { amountPaisa: Number },
  }),
};
