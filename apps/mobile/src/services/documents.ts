import { Refusal } from '@jorakhata/domain/sync/refusal';
import { act, type DocumentInput } from './action';
import type { Khata } from './khata';

export function saveDocument(khata: Khata, input: DocumentInput): Promise<void> {
  return act(khata, (action) => action.saveDocument(input));
}

/** Takes away all of a document's effects. The record stays, marked as deleted, so that it syncs. */
export function voidDocument(khata: Khata, id: string): Promise<void> {
  return act(khata, async (action) => {
    const document = await action.draft.get('document', id);
    if (!document) throw new Refusal('notFound', 'No such document');
    await action.saveDocument({ ...document, deleted: true });
  });
}
