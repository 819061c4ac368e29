import type { Day } from '@jorakhata/domain/calendar';
import { movedBeyond } from '@jorakhata/domain/counter/stock-warning';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import { type Suggestion, suggestOrder } from '@jorakhata/domain/stock/pace';
import type { Product } from '@jorakhata/domain/stock/product';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { pendingIds } from '../trade/waiting';
import { searchProducts } from './product-search';
import { deliveriesOf, paceOf } from './stock-history';

/** A few purchases in the bazaar, from nobody named, do not make a product lose its supplier. */
const DELIVERIES_SEARCHED = 10;

export interface ReorderLine extends Suggestion {
  product: Product;
  level: StockLevel;
  orderedQty: Quantity;
  supplier?: Contact;
}

export interface ReorderGroup {
  supplier?: Contact;
  lines: ReorderLine[];
}

/** All that is low or out, by last supplier. The longest list comes first, and no supplier last. */
export async function reorderGroupsOf(
  books: Books,
  products: ReadonlyMap<string, Product>,
  today: Day,
): Promise<ReorderGroup[]> {
  const state = books.state.getState();
  const ordered = await orderedQuantities(books);
  const lines = await Promise.all(
    searchProducts(products, '')
      .filter((product) => needsRestocking(product, levelOf(state, product.id)))
      .map((product) => lineFor(books, product, ordered.get(product.id) ?? 0, today)),
  );

  const groups = new Map<string | undefined, ReorderGroup>();
  for (const line of lines) {
    const group = groups.get(line.supplier?.id) ?? { supplier: line.supplier, lines: [] };
    group.lines.push(line);
    groups.set(line.supplier?.id, group);
  }
  const rank = (group: ReorderGroup): number => (group.supplier ? group.lines.length : 0);
  return [...groups.values()].sort((a, b) => rank(b) - rank(a));
}

async function lineFor(
  books: Books,
  product: Product,
  orderedQty: Quantity,
  today: Day,
): Promise<ReorderLine> {
  const state = books.state.getState();
  const level = levelOf(state, product.id);
  const held = { stockQty: level.stockQty, orderedQty };
  const deliveries = await deliveriesOf(books, product.id, DELIVERIES_SEARCHED);
  const supplier = deliveries
    .map(({ supplierId = '' }) => state.contact.get(supplierId))
    .find((contact) => contact && !contact.archived);
  const suggestion = suggestOrder(product, held, await paceOf(books, product.id, today));
  return { ...suggestion, product, level, orderedQty, supplier };
}

/** What is in orders that are queued or wait for an answer, by product. */
async function orderedQuantities(books: Books): Promise<Map<string, Quantity>> {
  const open = await documentsById(books, [...pendingIds(books.state.getState())]);

  return movedBeyond(
    open.flatMap((order) =>
      order.kind === 'purchase' && order.linkState === 'ordered' && !order.deleted
        ? order.items
        : [],
    ),
  );
}
