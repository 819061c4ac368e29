import { SharedLinksScreen } from '@/screens/sharing/SharedLinksScreen';
import { route } from '../route';

export const sharingRoutes = {
  SharedLinks: route(() => SharedLinksScreen, 'shared-links'),
};
