import { GroupExpenseScreen } from '@/screens/groups/GroupExpenseScreen';
import { GroupMemberScreen } from '@/screens/groups/GroupMemberScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupSettlementScreen } from '@/screens/groups/GroupSettlementScreen';
import { NewGroupScreen } from '@/screens/groups/NewGroupScreen';

export const groupRoutes = {
  NewGroup: { screen: NewGroupScreen, linking: 'new-group' },
  Group: { screen: GroupScreen, linking: 'group/:groupId' },
  GroupMember: { screen: GroupMemberScreen, linking: 'group/:groupId/member' },
  GroupExpense: { screen: GroupExpenseScreen, linking: 'group/:groupId/expense' },
  GroupSettlement: {
    screen: GroupSettlementScreen,
    linking: { path: 'group/:groupId/settlement', parse: { amountPaisa: Number } },
  },
};
