import { type Cart, putLine } from '@jorakhata/domain/counter/cart';
import { productLine, withQty } from '@jorakhata/domain/counter/line';
import { derivedFigure, type LineFigures } from '@jorakhata/domain/counter/line-figures';
import { returnableLines, returnContentOf, returnOfQty } from '@jorakhata/domain/counter/returning';
import {
  isPaymentInDoubt,
  paymentInFull,
  settlementOf,
  withFixedPayment,
} from '@jorakhata/domain/counter/settlement';
import type { ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { PaymentMode } from '@jorakhata/domain/documents/payment';
import { profitOf } from '@jorakhata/domain/documents/totals';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { allTimeTotals, levelOf } from '@/database/selectors';
import { runAction } from '@/services/action';
import { findBill, returnsOf } from '@/services/counter/corrections';
import { openTill, type TillParams } from '@/services/counter/open-till';
import { productWithStockOf } from '@/services/counter/till';
import { saveDocument } from '@/services/documents';
import { addProduct } from '@/services/stock/products';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { type Phone, stateOf, taka, units } from '../support/phones';

export const stockOf = (phone: Phone, { id }: Product) =>
  levelOf(stateOf(phone), id).stockQty / 1000;
export const profit = (phone: Phone) => profitOf(allTimeTotals(stateOf(phone))) / 100;
export const loss = (phone: Phone) => allTimeTotals(stateOf(phone)).lossPaisa / 100;

export function costPrice(phone: Phone, { id }: Product) {
  const costPaisa = costOf(levelOf(stateOf(phone), id));
  return costPaisa && costPaisa / 100;
}

export function packOf(name: string, holds: number, price = 0): Pack {
  return { name, factor: units(holds), pricePaisa: taka(price), barcodes: [] };
}

export function newProduct(
  phone: Phone,
  name: string,
  {
    price,
    cost,
    stock,
    ...details
  }: { price: number; cost?: number; stock?: number } & Partial<Product>,
) {
  return addProduct(
    phone,
    { ...details, name, salePricePaisa: taka(price) },
    { qty: stock && units(stock), unitCostPaisa: cost && taka(cost) },
  );
}

/** "Item 1" at ৳1.01, "Item 2" at ৳2.02, and so on. */
export async function newProducts(phone: Phone, count: number) {
  await runAction(phone, async (action) => {
    for (let number = 1; number <= count; number++) {
      await action.save('product', {
        id: phone.clock.newId(),
        name: `Item ${number}`,
        unit: 'piece',
        salePricePaisa: number * 101,
        barcodes: [`ITEM-${number}`],
        packs: [],
        published: false,
        archived: false,
      });
    }
  });
  return [...stateOf(phone).product.values()];
}

interface TypedLine {
  pack?: Pack;
  qty?: number;
  price?: number;
  total?: number;
  free?: number;
}

/** Drives the bill form's till without its screen, in taka and whole units. */
export async function openForm(phone: Phone, opening: TillParams) {
  const till = (await openTill(phone, opening, phone.device.crashes.report))!;
  const totalSets = opening.kind === 'sale' ? 'qty' : 'unitPricePaisa';
  return {
    till,
    cart: () => till.cart.getState(),

    add(product: Product, { pack, qty, price, total, free }: TypedLine = {}) {
      const line = productLine(opening.kind, productWithStockOf(stateOf(phone), product.id)!, pack);
      const enter = (name: keyof LineFigures, value: number) => {
        line[name] = value;
        const derived = derivedFigure(name, line, totalSets)!;
        line[derived.name] = derived.value;
      };
      if (qty) enter('qty', units(qty));
      if (price) enter('unitPricePaisa', taka(price));
      if (total) enter('totalPaisa', taka(total));
      return till.add({ ...line, freeQty: free && units(free) });
    },

    setQty(place: number, qty: number) {
      till.change((cart) => putLine(cart, withQty(cart.items[place], units(qty))));
    },

    /** Unless told otherwise, it answers that an edited bill is still paid in full. */
    async save(details: Partial<Cart> = {}) {
      till.set(details);
      till.change((cart) =>
        isPaymentInDoubt(cart) ? withFixedPayment(cart, paymentInFull(settlementOf(cart))) : cart,
      );
      const id = await till.checkOut((bill) => saveDocument(phone, bill).then(() => bill.id));
      return (await findBill(phone.books, id!))!;
    },
  };
}

const oneLine =
  (kind: Cart['kind']) =>
  async (phone: Phone, product: Product, line?: TypedLine, details?: Partial<Cart>) => {
    const form = await openForm(phone, { kind });
    form.add(product, line);
    return form.save(details);
  };
export const sell = oneLine('sale');
export const buy = oneLine('purchase');

export async function returnGoods(
  phone: Phone,
  billId: string,
  { line = 0, qty = 1, mode = 'cash' as PaymentMode, reason = 'returned' as ReturnItem['reason'] },
) {
  const bill = (await findBill(phone.books, billId))!;
  const lines = returnableLines(bill, await returnsOf(phone.books, billId), stateOf(phone).product);
  const chosen = lines.find(({ itemIndex }) => itemIndex === line)!;
  const content = returnContentOf(bill, lines, {
    items: [returnOfQty(chosen, units(qty), reason)],
    mode,
  });
  const goodsReturn = { ...content, ...newIdAndDate(phone) };
  await saveDocument(phone, goodsReturn);
  return goodsReturn;
}
