import { id, instant } from '@jorakhata/domain/fields/stored';
import { isSame } from '@jorakhata/domain/stock/import/details';
import {
  type Imported,
  importedSchema,
  withCountUndone,
  withImportUndone,
} from '@jorakhata/domain/stock/import/undo';
import type { Product } from '@jorakhata/domain/stock/product';
import { z } from 'zod';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import { type Action, runAction } from '../../action';
import type { ShopSession } from '../../shop-session';

const LAST_IMPORT_KEY = 'lastImport';
const PRODUCTS_PREFIX = 'lastImport/';
/** Keeps each stored value small, however long the file was. */
const PRODUCTS_PER_KEY = 50;

const lastImportSchema = z.object({
  fileName: z.string(),
  at: instant,
  countIds: z.array(id),
  productCount: z.int(),
});

export type LastImport = z.infer<typeof lastImportSchema>;

/** The latest import on this phone, unless it has been undone. */
export async function readLastImport(books: Books): Promise<LastImport | undefined> {
  return lastImportSchema.optional().parse(await books.read.get('local', LAST_IMPORT_KEY));
}

function productKeysOf(productCount = 0): string[] {
  const length = Math.ceil(productCount / PRODUCTS_PER_KEY);
  return Array.from({ length }, (_, index) => `${PRODUCTS_PREFIX}${index}`);
}

async function forgetLastImport(action: Action): Promise<void> {
  const last = await readLastImport(action.shop.books);
  for (const key of [LAST_IMPORT_KEY, ...productKeysOf(last?.productCount)]) {
    action.keepLocally(key, undefined);
  }
}

export async function rememberImport(
  action: Action,
  summary: Omit<LastImport, 'productCount'>,
  products: readonly Imported[],
): Promise<void> {
  await forgetLastImport(action);
  action.keepLocally(LAST_IMPORT_KEY, { ...summary, productCount: products.length });
  for (const [index, key] of productKeysOf(products.length).entries()) {
    const start = index * PRODUCTS_PER_KEY;
    action.keepLocally(key, products.slice(start, start + PRODUCTS_PER_KEY));
  }
}

interface UndoStep {
  imported: Imported;
  /** The product as the undo leaves it. Absent if it is kept as it is. */
  undone?: Product;
  result: 'removed' | 'restored' | 'kept';
}

/** What undoing the last import would do to each of its products. */
export async function planUndo(books: Books): Promise<UndoStep[]> {
  const last = await readLastImport(books);
  if (!last) return [];
  const stored = await books.read.getMany('local', productKeysOf(last.productCount));
  const state = books.state.getState();
  const matchedIds = new Set([...state.mapping.values()].map(({ productId }) => productId));

  const steps: UndoStep[] = [];
  for (const imported of z.array(importedSchema).parse(stored.flat())) {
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

/** For a product that the import added or gave a unit. Before it, that had no moves but counts. */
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
    const steps = await planUndo(shop.books);
    const undoneById = new Map<string, Imported>();
    for (const { imported, undone } of steps) {
      if (!undone) continue;
      undoneById.set(imported.id, imported);
      if (!isSame(undone, action.state.product.get(undone.id)))
        await action.save('product', undone);
    }

    const countIds = (await readLastImport(shop.books))?.countIds ?? [];
    for (const count of await action.transaction.getMany('document', countIds)) {
      if (count?.kind !== 'count' || count.deleted) continue;
      const items = count.items.flatMap((item) => {
        const imported = undoneById.get(item.productId);
        return imported ? (withCountUndone(item, imported) ?? []) : item;
      });
      await action.saveDocument(
        items.length > 0 ? { ...count, items } : { ...count, deleted: true },
      );
    }
    await forgetLastImport(action);
    return steps;
  });
}
