import { id, instant } from '@jorakhata/domain/fields/stored';
import { type Imported, importedSchema } from '@jorakhata/domain/stock/import/undo';
import { z } from 'zod';
import type { Books } from '@/database/books';
import type { Action } from '../../action';

const LAST_IMPORT_KEY = 'lastImport';
const PRODUCTS_PREFIX = 'lastImport/';
/** Keeps each stored value small, however long the file was. */
const PRODUCTS_PER_KEY = 50;

const lastImportSchema = z.object({
  fileName: z.string(),
  at: instant,
  countIds: z.array(id),
  productCount: z.int(),
  isUndone: z.boolean().optional(),
});

export type LastImport = z.infer<typeof lastImportSchema>;

/** The latest import on this phone. */
export async function readLastImport(books: Books): Promise<LastImport | undefined> {
  return lastImportSchema.optional().parse(await books.read.get('local', LAST_IMPORT_KEY));
}

export async function readImported(books: Books, last: LastImport): Promise<Imported[]> {
  const stored = await books.read.getMany('local', productKeysOf(last.productCount));
  return z.array(importedSchema).parse(stored.flat());
}

function productKeysOf(productCount = 0): string[] {
  const length = Math.ceil(productCount / PRODUCTS_PER_KEY);
  return Array.from({ length }, (_, index) => `${PRODUCTS_PREFIX}${index}`);
}

export async function rememberImport(
  action: Action,
  summary: Omit<LastImport, 'productCount'>,
  products: readonly Imported[],
): Promise<void> {
  const earlier = await readLastImport(action.shop.books);
  for (const key of productKeysOf(earlier?.productCount)) action.keepLocally(key, undefined);
  action.keepLocally(LAST_IMPORT_KEY, { ...summary, productCount: products.length });
  for (const [index, key] of productKeysOf(products.length).entries()) {
    const start = index * PRODUCTS_PER_KEY;
    action.keepLocally(key, products.slice(start, start + PRODUCTS_PER_KEY));
  }
}

export function markUndone(action: Action, last: LastImport): void {
  action.keepLocally(LAST_IMPORT_KEY, { ...last, isUndone: true });
}
