import { ProductFormScreen } from '@/screens/stock/ProductFormScreen';
import { ProductScreen } from '@/screens/stock/ProductScreen';
import { ReorderScreen } from '@/screens/stock/ReorderScreen';
import { StockRecordScreen } from '@/screens/stock/StockRecordScreen';
import { StockTakeReviewScreen } from '@/screens/stock/StockTakeReviewScreen';
import { StockTakeScreen } from '@/screens/stock/StockTakeScreen';

export const stockRoutes = {
  Product: { screen: ProductScreen, linking: 'product/:productId' },
  ProductForm: { screen: ProductFormScreen, linking: 'product-form' },
  StockRecord: { screen: StockRecordScreen, linking: 'stock-record/:documentId' },
  StockTake: { screen: StockTakeScreen, linking: 'stock-take' },
  StockTakeReview: { screen: StockTakeReviewScreen, linking: 'stock-take/differences' },
  Reorder: { screen: ReorderScreen, linking: 'reorder' },
};
