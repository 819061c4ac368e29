import { AgreedRecordScreen } from '@/screens/matching/AgreedRecordScreen';
import { StartingBalanceScreen } from '@/screens/matching/StartingBalanceScreen';

export const matchingRoutes = {
  AgreedRecord: { screen: AgreedRecordScreen, linking: 'agreed/:documentId' },
  StartingBalance: {
    screen: StartingBalanceScreen,
    linking: 'contact/:contactId/starting-balance',
  },
};
