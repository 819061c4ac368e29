import { isUndone } from '@jorakhata/domain/documents/base';
import { asPrivate, contactIdOf, type PartyDocument } from '@jorakhata/domain/documents/document';
import { oppositeDirection } from '@jorakhata/domain/ledger/direction';
import { entryRemovalOf, idFollowing } from '@jorakhata/domain/ledger/entry-move';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import { activeLinkOf } from '@/database/selectors';
import type { DocumentInput } from '../action';
import type { ShopSession } from '../shop-session';
import { type AskAboutDuplicate, saveAskingIfDuplicate } from '../trade/duplicates';

interface EntryMove {
  moved: PartyDocument;
  /** What takes it out of the first ledger, where it cannot simply be edited. */
  removal?: DocumentInput<PartyDocument>;
}

/**
 * Moves an entry to the right contact. One who is linked gets it as a proposal, after "same or
 * separate?" if they seem to have recorded it too. False if the user backed out of that.
 */
export async function moveEntry(
  shop: ShopSession,
  entryId: string,
  contactId: string,
  ask: AskAboutDuplicate,
): Promise<boolean> {
  const { moved: shown } = await planMove(shop, entryId, contactId);
  const standingId = await saveAskingIfDuplicate(shop, shown, ask, async (action) => {
    // A sync may have changed the entry while the question was open.
    const { moved, removal } = await planMove(shop, entryId, contactId);
    if (moved.id !== shown.id) throw cannotMove();
    if (removal) await action.saveDocument(removal);
    const stored = await action.transaction.get('document', moved.id);
    if (!stored || contactIdOf(stored) !== contactId) await action.saveDocument(moved);
  });
  return standingId !== undefined;
}

const cannotMove = (): Refusal =>
  new Refusal('alreadyCorrected', 'The entry cannot be moved as it stands');

async function planMove(
  { books, userId }: ShopSession,
  entryId: string,
  contactId: string,
): Promise<EntryMove> {
  const entry = await books.read.get('document', entryId);
  if (entry?.kind !== 'entry') throw new Refusal('notFound', 'No such entry');
  const isLinked = activeLinkOf(books.state.getState(), entry.contactId) !== undefined;
  const removal = entryRemovalOf(entry, await correctionsOf(books, entryId), isLinked);
  if (!removal) throw cannotMove();
  if (removal === 'edit') return { moved: { ...entry, contactId } };

  const counter = {
    id: await nextIdOf(books, entryId, entry.contactId),
    date: entry.date,
    contactId: entry.contactId,
    correctsId: entryId,
    direction: oppositeDirection(entry.direction),
    amountPaisa: entry.amountPaisa,
    mode: entry.mode,
    mobilePaisa: entry.mobilePaisa,
  };
  const removals = {
    cancel: { ...entry, deleted: true },
    reverse: { ...counter, kind: 'reversal' },
    offset: { ...counter, kind: 'entry', source: 'moved' },
  } as const;
  const copy = removal === 'offset' ? { ...entry, source: 'moved' as const } : entry;
  const id = await nextIdOf(books, entryId, userId);
  const moved = asPrivate({ ...copy, id, contactId, paysForId: undefined });
  return { moved, removal: removals[removal] };
}

/** Every phone gives a move's records the same ids, passing over those of a move that was undone. */
async function nextIdOf(books: Books, id: string, stepId: string): Promise<string> {
  const nextId = idFollowing(id, stepId);
  const stored = await books.read.get('document', nextId);
  return stored && isUndone(stored) ? nextIdOf(books, nextId, stepId) : nextId;
}
