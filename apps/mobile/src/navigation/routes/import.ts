import { ImportProductsScreen } from '@/screens/import/ImportProductsScreen';
import { StarterProductsScreen } from '@/screens/import/StarterProductsScreen';

export const importRoutes = {
  ImportProducts: { screen: ImportProductsScreen, linking: 'import' },
  StarterProducts: { screen: StarterProductsScreen, linking: 'starter-products' },
};
