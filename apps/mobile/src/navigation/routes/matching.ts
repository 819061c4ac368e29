import { AgreedRecordScreen } from '@/screens/matching/AgreedRecordScreen';
import { CorrectAmountScreen } from '@/screens/matching/CorrectAmountScreen';
import { StartingBalanceScreen } from '@/screens/matching/StartingBalanceScreen';

export const matchingRoutes = {
  AgreedRecord: { screen: AgreedRecordScreen, linking: 'agreed/:documentId' },
  CorrectAmount: { screen: CorrectAmountScreen, linking: 'agreed/:documentId/correct' },
  StartingBalance: {
    screen: StartingBalanceScreen,
    linking: 'contact/:contactId/starting-balance',
  },
};
