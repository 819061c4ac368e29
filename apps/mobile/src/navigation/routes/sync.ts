import { FixEntryScreen } from '@/screens/sync/FixEntryScreen';
import { ReviewScreen } from '@/screens/sync/ReviewScreen';
import { route } from '../route';

export const syncRoutes = {
  Review: route(() => ReviewScreen, 'review'),
  FixEntry: route(() => FixEntryScreen, 'review/:itemKey'),
};
