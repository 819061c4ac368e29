import { BillFormScreen } from '@/screens/counter/BillFormScreen';
import { BillsScreen } from '@/screens/counter/BillsScreen';
import { ReceiptScreen } from '@/screens/counter/ReceiptScreen';
import { ReturnFormScreen } from '@/screens/counter/ReturnFormScreen';

export const counterRoutes = {
  BillForm: { screen: BillFormScreen, linking: 'bill/:kind' },
  Bills: { screen: BillsScreen, linking: 'bills/:kind' },
  Receipt: { screen: ReceiptScreen, linking: 'receipt/:documentId' },
  ReturnForm: { screen: ReturnFormScreen, linking: 'return/:billId' },
};
