import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { changeProduct } from '@/services/stock/products';
import { cachedCatalog, fetchCatalog, publishCatalog } from '@/services/trade/catalogs';
import { sendOrder } from '@/services/trade/orders';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { newProduct, packOf } from '../counter/counter';
import { link, type Phone, stateOf, taka, units } from '../support/phones';

export const OIL_CODE = '8941100500392';

/** 30 sacks of rice, 240 bottles of oil and 480 packets of biscuits. */
export async function stockWarehouse(supplier: Phone, published = true) {
  const offer = (name: string, details, pack: Pack) =>
    newProduct(supplier, name, { ...details, packs: [pack], published });
  const rice = { unit: 'kg', category: 'Rice', price: 72, cost: 65, stock: 1500 };
  const oil = { unit: 'bottle', barcodes: [OIL_CODE], price: 180, cost: 160, stock: 240 };
  const biscuit = { unit: 'packet', category: 'Snacks', price: 25, cost: 19, stock: 480 };
  await publishCatalog(supplier, published);
  return {
    rice: await offer('Miniket rice', rice, packOf('sack', 50, 3400)),
    oil: await offer(
      'Soybean oil 1 L',
      { ...oil, wholesalePricePaisa: taka(172) },
      packOf('carton', 12, 2040),
    ),
    biscuit: await offer('Toast biscuit', biscuit, packOf('carton', 48, 1000)),
  };
}

/** The shop's own names: its oil shares only the barcode with the supplier's, and its rice nothing. */
export async function stockShop(shop: Phone) {
  const rice = { unit: 'kg', price: 75, cost: 66, stock: 20, lowStockAt: units(50) };
  const oil = { unit: 'bottle', barcodes: [OIL_CODE], price: 185, stock: 0, lowStockAt: units(6) };
  return {
    ownRice: await newProduct(shop, 'Rice, loose', rice),
    ownOil: await newProduct(shop, 'Teer oil', oil),
  };
}

export async function linkedPair(newShop: (name: string) => Promise<Phone>) {
  const [shop, supplier] = await Promise.all([newShop('Rahim Store'), newShop('Haji Traders')]);
  const goods = { ...(await stockWarehouse(supplier)), ...(await stockShop(shop)) };
  const ids = await link(shop, supplier);
  await fetchCatalog(shop, ids.supplierId);
  return { shop, supplier, ...goods, ...ids };
}

type Wish = [product: Product, unit: string, qty: number];

/** Orders from the catalogue as the phone last saw it. */
export async function order(shop: Phone, contactId: string, wishes: Wish[], orderId?: string) {
  const { items } = (await cachedCatalog(shop, contactId)) ?? (await fetchCatalog(shop, contactId));
  const keyOf = (id: string, unit: string) =>
    items.find(({ productId }) => productId === id).offers.find((offer) => offer.unit === unit)
      .itemKey;
  const quantities = Object.fromEntries(
    wishes.map(([{ id }, unit, qty]) => [keyOf(id, unit), units(qty)]),
  );
  return sendOrder(shop, {
    contactId,
    orderId,
    lines: orderCartLines({ quantities }, listingsOf(items)),
  });
}

/** Records a one-line sale or purchase, with what was paid in cash. */
export function recordBill(
  phone: Phone,
  kind: 'sale' | 'purchase',
  contactId: string,
  [product, unit, qty]: Wish,
  price: number,
  paid = 0,
) {
  const pack = product.packs.find(({ name }) => name === unit);
  const line = lineOf(phone, product, { qty: units(qty), pack, pricePaisa: taka(price) });
  const mode = paid ? 'cash' : 'credit';
  return ringUp(phone, kind, [line], { contactId, mode, tenderedPaisa: taka(paid) });
}

export async function repriceSack(supplier: Phone, rice: Product, price: number) {
  await changeProduct(supplier, rice.id, { packs: [packOf('sack', 50, price)] });
  await supplier.sync.once();
}

export const productsNamed = (phone: Phone, name: string) =>
  [...stateOf(phone).product.values()].filter((product) => product.name === name);
