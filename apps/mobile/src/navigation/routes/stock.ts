import { ImportProductsScreen } from '@/screens/stock/ImportProductsScreen';
import { LabelsScreen } from '@/screens/stock/LabelsScreen';
import { NeedsALookScreen } from '@/screens/stock/NeedsALookScreen';
import { PricesScreen } from '@/screens/stock/PricesScreen';
import { ProductFormScreen } from '@/screens/stock/ProductFormScreen';
import { ProductScreen } from '@/screens/stock/ProductScreen';
import { ReorderScreen } from '@/screens/stock/ReorderScreen';
import { ReturnWithoutBillScreen } from '@/screens/stock/ReturnWithoutBillScreen';
import { StarterProductsScreen } from '@/screens/stock/StarterProductsScreen';
import { StockRecordScreen } from '@/screens/stock/StockRecordScreen';
import { StockTakeReviewScreen } from '@/screens/stock/StockTakeReviewScreen';
import { StockTakeScreen } from '@/screens/stock/StockTakeScreen';
import { StockTakesScreen } from '@/screens/stock/StockTakesScreen';
import { route } from '../route';

export const stockRoutes = {
  Labels: route(() => LabelsScreen, 'labels'),
  Product: route(() => ProductScreen, 'product/:productId'),
  ProductForm: route(() => ProductFormScreen, 'product-form'),
  StockRecord: route(() => StockRecordScreen, 'stock-record/:documentId'),
  StockTake: route(() => StockTakeScreen, 'stock-take'),
  StockTakeReview: route(() => StockTakeReviewScreen, 'stock-take/differences'),
  StockTakes: route(() => StockTakesScreen, 'stock-takes'),
  NeedsALook: route(() => NeedsALookScreen, 'needs-a-look'),
  Prices: route(() => PricesScreen, 'prices'),
  Reorder: route(() => ReorderScreen, 'reorder'),
  ReturnWithoutBill: route(() => ReturnWithoutBillScreen, {
    path: 'return-without-bill/:kind',
    parse: {
      kind: (text: string) => (text === 'purchaseReturn' ? text : 'saleReturn'),
      goods: () => undefined,
    },
  }),
  ImportProducts: route(() => ImportProductsScreen, 'import'),
  StarterProducts: route(() => StarterProductsScreen, 'starter-products'),
};
