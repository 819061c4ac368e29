import { ImportProductsScreen } from '@/screens/import/ImportProductsScreen';
import { StarterProductsScreen } from '@/screens/import/StarterProductsScreen';
import { route } from '../route';

export const importRoutes = {
  ImportProducts: route(() => ImportProductsScreen, 'import'),
  StarterProducts: route(() => StarterProductsScreen, 'starter-products'),
};
