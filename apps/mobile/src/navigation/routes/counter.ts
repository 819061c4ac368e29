import { BillFormScreen } from '@/screens/counter/BillFormScreen';
import { BillsScreen } from '@/screens/counter/BillsScreen';
import { CashAdjustmentScreen } from '@/screens/counter/CashAdjustmentScreen';
import { CashboxScreen } from '@/screens/counter/CashboxScreen';
import { CashCountScreen } from '@/screens/counter/CashCountScreen';
import { CashDayScreen } from '@/screens/counter/CashDayScreen';
import { ExpenseFormScreen } from '@/screens/counter/ExpenseFormScreen';
import { ExpensesScreen } from '@/screens/counter/ExpensesScreen';
import { GainsScreen } from '@/screens/counter/GainsScreen';
import { MonthScreen } from '@/screens/counter/MonthScreen';
import { ReceiptScreen } from '@/screens/counter/ReceiptScreen';
import { ReturnFormScreen } from '@/screens/counter/ReturnFormScreen';
import { TransferScreen } from '@/screens/counter/TransferScreen';
import { route } from '../route';

const kind = (text: string): 'sale' | 'purchase' => (text === 'purchase' ? text : 'sale');
const scan = (text: string): boolean => text === 'true';
/** For what one screen hands to the next, and a link cannot carry. */
const dropped = (): undefined => undefined;

export const counterRoutes = {
  BillForm: route(() => BillFormScreen, {
    path: 'bill/:kind',
    parse: { kind, scan, wanted: dropped, scanned: dropped },
  }),
  Bills: route(() => BillsScreen, { path: 'bills/:kind', parse: { kind } }),
  Receipt: route(() => ReceiptScreen, {
    path: 'receipt/:documentId',
    parse: { settled: dropped },
  }),
  ReturnForm: route(() => ReturnFormScreen, 'return/:billId'),
  Expenses: route(() => ExpensesScreen, 'expenses'),
  ExpenseForm: route(() => ExpenseFormScreen, 'expense'),
  Gains: route(() => GainsScreen, 'gains'),
  Month: route(() => MonthScreen, 'month'),
  Cashbox: route(() => CashboxScreen, 'cashbox'),
  CashDay: route(() => CashDayScreen, 'cashbox/:day'),
  CashAdjustment: route(() => CashAdjustmentScreen, 'cash-adjustment'),
  CashCount: route(() => CashCountScreen, 'cash-count'),
  Transfer: route(() => TransferScreen, 'transfer'),
};
