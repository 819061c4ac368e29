import { LabelsScreen } from '@/screens/labels/LabelsScreen';
import { CashAdjustmentScreen } from '@/screens/shop/CashAdjustmentScreen';
import { CashboxScreen } from '@/screens/shop/CashboxScreen';
import { CashDayScreen } from '@/screens/shop/CashDayScreen';
import { ExpenseFormScreen } from '@/screens/shop/ExpenseFormScreen';
import { ExpensesScreen } from '@/screens/shop/ExpensesScreen';
import { route } from '../route';

export const shopRoutes = {
  Expenses: route(() => ExpensesScreen, 'expenses'),
  ExpenseForm: route(() => ExpenseFormScreen, 'expense'),
  Cashbox: route(() => CashboxScreen, 'cashbox'),
  CashDay: route(() => CashDayScreen, 'cashbox/:day'),
  CashAdjustment: route(() => CashAdjustmentScreen, 'cash-adjustment'),
  Labels: route(() => LabelsScreen, 'labels'),
};
