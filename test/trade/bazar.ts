import { costOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { cartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { levelOf } from '@/database/selectors';
import { saveDocument } from '@/services/documents';
import { addProduct, changeProduct } from '@/services/stock/products';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { sendOrder } from '@/services/trade/orders';
import { publishCatalog } from '@/services/trade/publishing';
import { link, type Phone, stateOf, taka, units } from '../support/phones';

export const OIL_CODE = '8941100500392';

const pack = (name: string, size: number, price: number) => [
  { name, factor: units(size), pricePaisa: taka(price), barcodes: [] },
];
const counted = (qty: number, cost: number) => ({ qty: units(qty), unitCostPaisa: taka(cost) });

/** 30 sacks of rice, 240 bottles of oil and 480 packets of biscuits. */
export async function stockWarehouse(supplier: Phone, published = true) {
  const rice = { name: 'Miniket rice', unit: 'kg', category: 'Rice', salePricePaisa: taka(72) };
  const oil = {
    name: 'Soybean oil 1 L',
    unit: 'bottle',
    barcodes: [OIL_CODE],
    salePricePaisa: taka(180),
  };
  const biscuit = {
    name: 'Toast biscuit',
    unit: 'packet',
    category: 'Snacks',
    salePricePaisa: taka(25),
  };
  await publishCatalog(supplier, published);
  return {
    rice: await addProduct(
      supplier,
      { ...rice, published, packs: pack('sack', 50, 3400) },
      counted(1500, 65),
    ),
    oil: await addProduct(
      supplier,
      { ...oil, published, wholesalePricePaisa: taka(172), packs: pack('carton', 12, 2040) },
      counted(240, 160),
    ),
    biscuit: await addProduct(
      supplier,
      { ...biscuit, published, packs: pack('carton', 48, 1000) },
      counted(480, 19),
    ),
  };
}

/** The shop's own names: its oil shares only the barcode with the supplier's, and its rice nothing. */
export async function stockShop(shop: Phone) {
  const rice = { name: 'Rice, loose', unit: 'kg', salePricePaisa: taka(75), lowStockAt: units(50) };
  const oil = { name: 'Teer oil', unit: 'bottle', barcodes: [OIL_CODE], salePricePaisa: taka(185) };
  return {
    ownRice: await addProduct(shop, rice, counted(20, 66)),
    ownOil: await addProduct(shop, { ...oil, lowStockAt: units(6) }, { qty: 0 }),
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
    lines: cartLines({ quantities, note: '' }, listingsOf(items)),
  });
}

/** Records a one-line sale or purchase, with what was paid in cash. */
export async function recordBill(
  phone: Phone,
  kind: 'sale' | 'purchase',
  contactId: string,
  [product, unit, qty]: Wish,
  price: number,
  paid = 0,
) {
  const id = phone.clock.newId();
  const factor = product.packs.find(({ name }) => name === unit)?.factor ?? units(1);
  const totalPaisa = taka(price * qty);
  const unitCostPaisa =
    kind === 'sale' ? costOf(levelOf(stateOf(phone), product.id), factor) : undefined;
  const line = {
    name: product.name,
    unit,
    qty: units(qty),
    unitPricePaisa: taka(price),
    totalPaisa,
  };
  await saveDocument(phone, {
    kind,
    id,
    contactId,
    date: phone.clock.today(),
    receiptNo: 'M-1',
    items: [{ ...line, productId: product.id, factor, unitCostPaisa }],
    discountPaisa: 0,
    totalPaisa,
    paidPaisa: taka(paid),
    mode: paid ? 'cash' : 'credit',
  });
  return id;
}

export async function repriceSack(supplier: Phone, rice: Product, price: number) {
  await changeProduct(supplier, rice.id, { packs: pack('sack', 50, price) });
  await supplier.sync.once();
}

export const proposalOn = (phone: Phone, id: string) => phone.books.read.get('proposal', id);
export const stockOf = (phone: Phone, product: { id: string }) =>
  levelOf(stateOf(phone), product.id).stockQty / 1000;
export const productsNamed = (phone: Phone, name: string) =>
  [...stateOf(phone).product.values()].filter((product) => product.name === name);
