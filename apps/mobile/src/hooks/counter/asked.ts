import type { CartLine } from '@jorakhata/domain/counter/cart';
import type { Gap } from '@jorakhata/domain/counter/checkout';
import type { CostChange } from '@jorakhata/domain/counter/cost-change';
import type { Product } from '@jorakhata/domain/stock/product';

/** The sheet that is open over the sale or purchase form. */
export type Asked =
  | Gap
  | { about: 'party' | 'tender' | 'details' }
  | { about: 'salePrice'; line: CartLine; product: Product; change: CostChange }
  | { about: 'code'; code: string }
  | { about: 'newProduct'; name: string };

export type Ask = (sheet: Asked) => void;
