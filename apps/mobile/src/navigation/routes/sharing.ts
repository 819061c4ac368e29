import { SharedLinksScreen } from '@/screens/sharing/SharedLinksScreen';

export const sharingRoutes = {
  SharedLinks: { screen: SharedLinksScreen, linking: 'shared-links' },
};
