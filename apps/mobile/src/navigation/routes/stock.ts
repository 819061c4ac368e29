import { ProductFormScreen } from '@/screens/stock/ProductFormScreen';
import { ProductScreen } from '@/screens/stock/ProductScreen';
import { ReorderScreen } from '@/screens/stock/ReorderScreen';
import { StockRecordScreen } from '@/screens/stock/StockRecordScreen';
import { StockTakeReviewScreen } from '@/screens/stock/StockTakeReviewScreen';
import { StockTakeScreen } from '@/screens/stock/StockTakeScreen';
import { route } from '../route';

export const stockRoutes = {
  Product: route(() => ProductScreen, 'product/:productId'),
  ProductForm: route(() => ProductFormScreen, 'product-form'),
  StockRecord: route(() => StockRecordScreen, 'stock-record/:documentId'),
  StockTake: route(() => StockTakeScreen, 'stock-take'),
  StockTakeReview: route(() => StockTakeReviewScreen, 'stock-take/differences'),
  Reorder: route(() => ReorderScreen, 'reorder'),
};
