import { LabelsScreen } from '@/screens/labels/LabelsScreen';
import { CashAdjustmentScreen } from '@/screens/shop/CashAdjustmentScreen';
import { CashboxScreen } from '@/screens/shop/CashboxScreen';
import { CashDayScreen } from '@/screens/shop/CashDayScreen';
import { ExpenseFormScreen } from '@/screens/shop/ExpenseFormScreen';
import { ExpensesScreen } from '@/screens/shop/ExpensesScreen';

export const shopRoutes = {
  Expenses: { screen: ExpensesScreen, linking: 'expenses' },
  ExpenseForm: { screen: ExpenseFormScreen, linking: 'expense' },
  Cashbox: { screen: CashboxScreen, linking: 'cashbox' },
  CashDay: { screen: CashDayScreen, linking: 'cashbox/:day' },
  CashAdjustment: { screen: CashAdjustmentScreen, linking: 'cash-adjustment' },
  Labels: { screen: LabelsScreen, linking: 'labels' },
};
