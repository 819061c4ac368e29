import type { CartLine } from '@jorakhata/domain/counter/cart';
import type { MissingDetail } from '@jorakhata/domain/counter/checkout';
import type { CostChange } from '@jorakhata/domain/counter/cost-change';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import type { Product } from '@jorakhata/domain/stock/product';

/** The sheet that is open over the sale or purchase form. */
export type BillSheet =
  | MissingDetail
  | { about: 'party' | 'tender' | 'details' }
  | { about: 'salePrice'; line: CartLine; product: Product; change: CostChange }
  | { about: 'code'; code: string; raw: string }
  | { about: 'newProduct'; name: string }
  | { about: 'receiptLink'; link: StatementLink };

export type OpenBillSheet = (sheet: BillSheet) => void;
