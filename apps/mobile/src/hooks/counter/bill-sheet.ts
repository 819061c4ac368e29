import type { CartLine } from '@jorakhata/domain/counter/cart';
import type { MissingDetail } from '@jorakhata/domain/counter/checkout';
import type { CostChange } from '@jorakhata/domain/counter/cost-change';
import type { Product } from '@jorakhata/domain/stock/product';

/** The sheet that is open over the sale or purchase form. */
export type BillSheet =
  | MissingDetail
  | { about: 'party' | 'tender' | 'details' }
  | { about: 'salePrice'; line: CartLine; product: Product; change: CostChange }
  | { about: 'code'; code: string }
  | { about: 'newProduct'; name: string };

export type OpenBillSheet = (sheet: BillSheet) => void;
