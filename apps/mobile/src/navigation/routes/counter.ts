import { BillFormScreen } from '@/screens/counter/BillFormScreen';
import { BillsScreen } from '@/screens/counter/BillsScreen';
import { ReceiptScreen } from '@/screens/counter/ReceiptScreen';
import { ReturnFormScreen } from '@/screens/counter/ReturnFormScreen';

const kind = (text: string): 'sale' | 'purchase' => (text === 'purchase' ? text : 'sale');
const scan = (text: string): boolean => text === 'true';
/** For what one screen hands to the next, and a link cannot carry. */
const dropped = (): undefined => undefined;

export const counterRoutes = {
  BillForm: {
    screen: BillFormScreen,
    linking: { path: 'bill/:kind', parse: { kind, scan, wanted: dropped } },
  },
  Bills: { screen: BillsScreen, linking: { path: 'bills/:kind', parse: { kind } } },
  Receipt: {
    screen: ReceiptScreen,
    linking: { path: 'receipt/:documentId', parse: { settled: dropped, scan } },
  },
  ReturnForm: { screen: ReturnFormScreen, linking: 'return/:billId' },
};
