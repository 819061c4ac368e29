import { GroupScreen } from '@/screens/groups/GroupScreen';

export const groupRoutes = {
  Group: { screen: GroupScreen, linking: 'group/:groupId' },
};
