import { LabelsScreen } from '@/screens/labels/LabelsScreen';
import { CashAdjustmentScreen } from '@/screens/shop/CashAdjustmentScreen';
import { ExpenseFormScreen } from '@/screens/shop/ExpenseFormScreen';

export const shopRoutes = {
  ExpenseForm: { screen: ExpenseFormScreen, linking: 'expense' },
  CashAdjustment: { screen: CashAdjustmentScreen, linking: 'cash-adjustment' },
  Labels: { screen: LabelsScreen, linking: 'labels' },
};
