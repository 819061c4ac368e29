import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Product } from '@jorakhata/domain/stock/product';
import { compareText } from '@jorakhata/domain/text/order';
import type { BooksState } from '@/database/state';
import type { Khata } from '@/services/khata';
import type { SaveLog } from '../save-log';
import type { Surroundings, TroubledPhone } from '../troubled-phone';

/** One user's go, on one of their phones. */
export interface Turn extends Surroundings {
  phone: TroubledPhone;
  khata: Khata;
  state: BooksState;
  saves: SaveLog;
}

/** How often each action is tried against the others, and what it does. */
export type Actions = Record<string, [weight: number, act: (turn: Turn) => unknown]>;

/** The books offer nothing to do this to, so another action is drawn. */
export class NothingToDo extends Error {}

export function anyOf<Item>({ dice }: Turn, items: Iterable<Item>): Item {
  const picked = dice.pick([...items]);
  if (picked === undefined) throw new NothingToDo();
  return picked;
}

/** Choosing among the latest makes two phones meet on one record often. */
const LATEST = 6;

export async function recentDocument<Wanted extends BookDocument>(
  turn: Turn,
  isWanted: (document: BookDocument) => document is Wanted,
): Promise<Wanted> {
  const rows = await turn.khata.books.read.range('document');
  const standing: BookDocument[] = rows.map(([, held]) => held).filter(({ deleted }) => !deleted);
  return anyOf(turn, standing.filter(isWanted).slice(-LATEST));
}

/** In an order that does not depend on ids, which the server draws for the products that it makes. */
export function productsOf({ state }: Turn): Product[] {
  return [...state.product.values()].sort(
    (a, b) => compareText(a.name + a.unit, b.name + b.unit) || a.updatedAt - b.updatedAt,
  );
}
