import { isSame } from '@jorakhata/domain/stock/import/details';
import {
  type Imported,
  withCountUndone,
  withImportUndone,
} from '@jorakhata/domain/stock/import/undo';
import type { Product } from '@jorakhata/domain/stock/product';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Unsubscribe } from '@/device/device';
import { runAction } from '../../action';
import { reportUnexpected } from '../../errors';
import type { ShopSession } from '../../shop-session';
import { saveCounts } from '../counts';
import { type LastImport, markUndone, readImported, readLastImport } from './last-import';

interface UndoStep {
  imported: Imported;
  /** The product as the undo leaves it. Absent if it is kept as it is. */
  undone?: Product;
  result: 'removed' | 'restored' | 'kept';
}

/** What undoing the last import would do to each of its products. */
export async function planUndo(books: Books): Promise<UndoStep[]> {
  const last = await readLastImport(books);
  if (!last || last.isUndone) return [];
  const state = books.state.getState();
  const matchedIds = new Set([...state.mapping.values()].map(({ productId }) => productId));

  const steps: UndoStep[] = [];
  for (const imported of await readImported(books, last)) {
    const product = state.product.get(imported.id);
    if (!product) continue;
    const isUsedSince =
      imported.before?.unit !== product.unit &&
      (matchedIds.has(product.id) || (await hasMovedSince(books, imported, last)));
    const undone = withImportUndone(product, imported, isUsedSince);
    const result = imported.before ? 'restored' : 'removed';
    steps.push({ imported, undone, result: undone ? result : 'kept' });
  }
  return steps;
}

/**
 * Whether stock has moved since the import added the product or changed its unit. Such a product
 * had no earlier moves except counts.
 */
async function hasMovedSince(books: Books, imported: Imported, last: LastImport): Promise<boolean> {
  const moves = await movesOf(books, imported.id);
  return moves.some(({ change, documentId, occurredAt }) => {
    const isEarlierCount = imported.before && change.kind === 'count' && occurredAt <= last.at;
    return !isEarlierCount && !last.countIds.includes(documentId);
  });
}

/** Takes back the last import, as ordinary edits that sync like any others. */
export function undoLastImport(shop: ShopSession): Promise<UndoStep[]> {
  return runAction(shop, async (action) => {
    const last = await readLastImport(shop.books);
    if (!last || last.isUndone) return [];
    const steps = await planUndo(shop.books);
    const undoneById = new Map<string, Imported>();
    for (const { imported, undone } of steps) {
      if (!undone) continue;
      undoneById.set(imported.id, imported);
      if (!isSame(undone, action.state.product.get(undone.id)))
        await action.save('product', undone);
    }

    for (const count of await action.transaction.getMany('document', last.countIds)) {
      if (count?.kind !== 'count' || count.deleted) continue;
      const items = count.items.flatMap((item) => {
        const imported = undoneById.get(item.productId);
        return imported ? (withCountUndone(item, imported) ?? []) : item;
      });
      await action.saveDocument(
        items.length > 0 ? { ...count, items } : { ...count, deleted: true },
      );
    }
    markUndone(action, last);
    return steps;
  });
}

/** Puts back a removed product that another phone turns out to have used, as the undo would have kept it. */
export function watchRemovedProducts(shop: ShopSession): Unsubscribe {
  const { state } = shop.books;
  function check(ids: readonly string[]): void {
    if (!ids.some((id) => isRemovedButUsed(state.getState(), id))) return;
    restoreUsed(shop).catch((error: unknown) => reportUnexpected(shop.device.crashes, error));
  }
  check(
    [...state.getState().product.values()].filter(({ removed }) => removed).map(({ id }) => id),
  );
  return state.subscribe((after, before) => check(TableMap.changedKeys(before.stock, after.stock)));
}

function isRemovedButUsed({ product, stock }: BooksState, id: string): boolean {
  const { removed = false, archived = false } = product.get(id) ?? {};
  return removed && archived && stock.has(id);
}

function restoreUsed(shop: ShopSession): Promise<void> {
  return runAction(shop, async (action) => {
    const last = await readLastImport(shop.books);
    if (!last?.isUndone) return;
    const used = (await readImported(shop.books, last)).filter(({ id }) =>
      isRemovedButUsed(action.state, id),
    );
    for (const { id, after } of used)
      await action.save('product', { ...after, id }, { isHousekeeping: true });
    const [first] = await action.transaction.getMany('document', last.countIds);
    const countedAt = first?.occurredAt ?? last.at;
    await saveCounts(
      action,
      used.map(({ id, count }) => ({ productId: id, ...count, countedAt })),
    );
  });
}
