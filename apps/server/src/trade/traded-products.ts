import { itemsOf } from '@jorakhata/domain/documents/document';
import type { Product } from '@jorakhata/domain/stock/product';
import type { Conflict } from '@jorakhata/domain/sync/conflict';
import type { LineMatch, ProposalRequest } from '@jorakhata/domain/trade/answers';
import type { BooksTransaction } from '../books/books-transaction';
import { requireProducts } from '../books/references';
import { stores } from '../books/stores';
import { PushedRecords } from '../sync/pushed-records';
import { movesInUnits, UnitGuard, type UnitLine } from '../sync/unit-guard';

type Products = Map<string, Product>;

/** The products on an author's document, in the units that it was written in. */
export async function requireSentProducts(
  transaction: BooksTransaction,
  ownerId: string,
  { document, units }: ProposalRequest,
): Promise<Products> {
  const products = await requireProducts(transaction.queries, ownerId, itemsOf(document));
  return inUnitsOf(movesInUnits(document, units), transaction, ownerId, products);
}

/** The products that a receiver has matched lines to, in the units that they were matched in. */
export async function requireMatchedProducts(
  transaction: BooksTransaction,
  ownerId: string,
  matches: readonly LineMatch[],
): Promise<Products> {
  const products = await requireProducts(transaction.queries, ownerId, matches);
  const moves = matches.flatMap(({ productId, productUnit: unit }) =>
    unit ? { productId, unit } : [],
  );
  return inUnitsOf(moves, transaction, ownerId, products);
}

/** Takes back another phone's change of unit, or refuses the moves, exactly as a push does. */
async function inUnitsOf(
  moves: readonly UnitLine[],
  transaction: BooksTransaction,
  ownerId: string,
  products: Products,
): Promise<Products> {
  if (moves.every(({ productId, unit }) => products.get(productId)?.unit === unit)) return products;

  const { queries, now } = transaction;
  const records = new PushedRecords('product', stores.product);
  const noDocuments = new PushedRecords('document', stores.document);
  const conflicts: Conflict[] = [];
  const guard = new UnitGuard(records, noDocuments, (copy) =>
    conflicts.push({ ...copy, id: transaction.newId(), updatedAt: now, resolved: false }),
  );
  await records.load(queries, ownerId, [...products.keys()]);
  await guard.loadMoves(queries, ownerId, moves);
  const refusal = guard.admitMoves(moves);
  if (refusal) throw refusal;

  await records.save(transaction, ownerId);
  await stores.conflict.save(transaction, ownerId, conflicts);
  return new Map([...products, ...records.taken]);
}
