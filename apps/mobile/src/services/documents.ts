import { isLinked } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type DocumentInput, runAction } from './action';
import { returnsOf } from './counter/corrections';
import type { ShopSession } from './shop-session';
import type { OpenedDocument } from './sync/queue-edits';

export function saveDocument(shop: ShopSession, input: DocumentInput): Promise<void> {
  return runAction(shop, (action) => action.saveDocument(input));
}

/**
 * Takes away all of a document's effects. The record stays, marked as deleted, so that it syncs.
 * A bill's returns go with it, or they would refund what was never sold.
 */
export function voidDocument(
  shop: ShopSession,
  id: string,
  opened?: OpenedDocument,
): Promise<void> {
  return runAction(shop, async (action) => {
    const voided = await action.transaction.get('document', id);
    if (!voided) throw new Refusal('notFound', 'No such document');
    const returns = await returnsOf(shop.books, id);
    if (returns.some(isLinked)) throw new Refusal('alreadyCorrected', 'A return of it is shared');
    for (const each of returns) await action.saveDocument({ ...each, deleted: true });
    await action.saveDocument({ ...voided, deleted: true, opened });
  });
}
