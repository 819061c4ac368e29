import { ProductFormScreen } from '@/screens/stock/ProductFormScreen';
import { ProductScreen } from '@/screens/stock/ProductScreen';
import { ReorderScreen } from '@/screens/stock/ReorderScreen';
import { StockRecordScreen } from '@/screens/stock/StockRecordScreen';

export const stockRoutes = {
  Product: { screen: ProductScreen, linking: 'product/:productId' },
  ProductForm: { screen: ProductFormScreen, linking: 'product-form' },
  StockRecord: { screen: StockRecordScreen, linking: 'stock-record/:documentId' },
  Reorder: { screen: ReorderScreen, linking: 'reorder' },
};
