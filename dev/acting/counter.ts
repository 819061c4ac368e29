import { type Cart, emptyCart } from '@jorakhata/domain/counter/cart';
import { type Line, productLine, withQty } from '@jorakhata/domain/counter/line';
import type { Bill } from '@jorakhata/domain/documents/bill';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { levelOf } from '@/database/selectors';
import type { DocumentInput } from '@/services/action';
import { Till } from '@/services/counter/till';
import { saveDocument } from '@/services/documents';
import type { ShopSession } from '@/services/shop-session';

export function lineOf(
  { books }: ShopSession,
  product: Product,
  { qty, pack, pricePaisa }: { qty: Quantity; pack?: Pack; pricePaisa?: Paisa },
): Line {
  const level = levelOf(books.state.getState(), product.id);
  const { needsPrice, ...line } = productLine('sale', { product, level }, pack);
  return withQty({ ...line, unitPricePaisa: pricePaisa ?? line.unitPricePaisa }, qty);
}

/** Takes a bill through the till, as the Sale and Purchase form does. Gives its id. */
export function ringUp(
  shop: ShopSession,
  kind: Cart['kind'],
  lines: readonly Line[],
  details: Partial<Cart> = {},
  save = (bill: DocumentInput<Bill>): Promise<void> => saveDocument(shop, bill),
): Promise<string | undefined> {
  const onError = (error: unknown): void => shop.device.crashes.report(error);
  const till = new Till(shop, { ...emptyCart(kind), ...details }, { onError });
  for (const line of lines) till.add(line);
  return till.checkOut((bill) => save(bill).then(() => bill.id));
}
