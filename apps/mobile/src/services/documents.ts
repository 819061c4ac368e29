import { isLinked } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { act, type DocumentInput } from './action';
import { returnsOf } from './counter/corrections';
import type { Khata } from './khata';

export function saveDocument(khata: Khata, input: DocumentInput): Promise<void> {
  return act(khata, (action) => action.saveDocument(input));
}

/**
 * Takes away all of a document's effects. The record stays, marked as deleted, so that it syncs.
 * A bill's returns go with it, or they would refund what was never sold.
 */
export function voidDocument(khata: Khata, id: string): Promise<void> {
  return act(khata, async (action) => {
    const voided = await action.draft.get('document', id);
    if (!voided) throw new Refusal('notFound', 'No such document');
    const returns = await returnsOf(khata.books, id);
    if (returns.some(isLinked)) throw new Refusal('alreadyCorrected', 'A return of it is shared');
    for (const each of [...returns, voided]) await action.saveDocument({ ...each, deleted: true });
  });
}
