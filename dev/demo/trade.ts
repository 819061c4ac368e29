import type { EntryMode } from '@jorakhata/domain/ledger/direction';
import type { Product } from '@jorakhata/domain/stock/product';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { balanceOf, levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { saveDocument } from '@/services/documents';
import { fetchCatalog } from '@/services/trade/catalogs';
import { sendOrder } from '@/services/trade/orders';
import { lineOf, ringUp } from '../acting/counter';
import type { Dice } from '../acting/dice';
import { newIdAndDate } from '../acting/id-and-date';
import { wholesalerCostOf } from './goods';
import type { DemoShop } from './shops';

/** Sells a few products that are in stock: on credit to a contact, or else for money. */
export async function sell(
  { shop }: DemoShop,
  dice: Dice,
  how: { inPacks?: boolean; contactId?: string },
): Promise<void> {
  const { inPacks, contactId } = how;
  const state = shop.books.state.getState();
  const lines = dice.some([...state.product.values()], 3).flatMap((product) => {
    const isWeighed = product.unit === 'kg' && !inPacks;
    const qty = isWeighed ? dice.pick([500, 1000, 2000, 5000]) : dice.pick([1000, 1000, 2000]);
    const line = lineOf(shop, product, { qty, pack: inPacks ? product.packs[0] : undefined });
    return levelOf(state, product.id).stockQty >= (qty * line.factor) / 1000 ? [line] : [];
  });
  const mode = contactId ? 'credit' : dice.pick(['cash', 'cash', 'cash', 'mobile']);
  if (lines.length > 0) await ringUp(shop, 'sale', lines, { contactId, mode });
}

/** Whoever owes pays most of it, in round hundreds. */
export async function settleMost(
  { shop }: DemoShop,
  contactId: string,
  mode: EntryMode,
): Promise<void> {
  const balancePaisa = balanceOf(shop.books.state.getState(), contactId);
  const amountPaisa = Math.floor((Math.abs(balancePaisa) * 0.7) / 10_000) * 10_000;
  if (amountPaisa === 0) return;
  const direction = balancePaisa > 0 ? 'got' : 'gave';
  await saveDocument(shop, {
    ...newIdAndDate(shop),
    kind: 'entry',
    source: 'manual',
    contactId,
    direction,
    amountPaisa,
    mode,
  });
}

function lowProducts(state: BooksState): Product[] {
  return [...state.product.values()].filter(
    ({ id, lowStockAt = 0 }) => levelOf(state, id).stockQty <= lowStockAt,
  );
}

/** Buys ten packs of each product that is low, on credit from the supplier who is not linked. */
export async function restock({ shop, supplierId }: DemoShop): Promise<void> {
  const state = shop.books.state.getState();
  const lines = lowProducts(state).flatMap((product) =>
    product.packs.map((pack) => {
      const pricePaisa = (wholesalerCostOf(product.name) * pack.factor) / 1000;
      return lineOf(shop, product, { qty: 10_000, pack, pricePaisa });
    }),
  );
  if (lines.length > 0) {
    await ringUp(shop, 'purchase', lines, { contactId: supplierId, mode: 'credit' });
  }
}

/** Orders each product that is low from the linked supplier: one big pack, or two small ones. */
export async function reorder({ shop, partnerId }: DemoShop): Promise<void> {
  const low = lowProducts(shop.books.state.getState());
  const listings = listingsOf((await fetchCatalog(shop, partnerId)).items);
  const wanted = [...listings].filter(([, item]) =>
    low.some(({ name, unit }) => name === item.name && unit !== item.unit),
  );
  const quantities = Object.fromEntries(
    wanted.map(([key, { factor }]) => [key, factor > 25_000 ? 1000 : 2000]),
  );
  const lines = orderCartLines({ quantities }, listings);
  if (lines.length > 0) await sendOrder(shop, { contactId: partnerId, lines });
}
