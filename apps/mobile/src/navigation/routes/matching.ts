import { AgreedRecordScreen } from '@/screens/matching/AgreedRecordScreen';
import { CorrectAmountScreen } from '@/screens/matching/CorrectAmountScreen';
import { StartingBalanceScreen } from '@/screens/matching/StartingBalanceScreen';
import { route } from '../route';

export const matchingRoutes = {
  AgreedRecord: route(() => AgreedRecordScreen, 'agreed/:documentId'),
  CorrectAmount: route(() => CorrectAmountScreen, 'agreed/:documentId/correct'),
  StartingBalance: route(() => StartingBalanceScreen, 'contact/:contactId/starting-balance'),
};
