import { asPrivate } from '@jorakhata/domain/documents/document';
import { oppositeDirection } from '@jorakhata/domain/ledger/direction';
import { entryRemovalOf } from '@jorakhata/domain/ledger/entry-move';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { correctionsOf } from '@/database/history';
import { activeLinkOf } from '@/database/selectors';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Moves an entry to the right contact. One who is linked gets it as a proposal. */
export function moveEntry(shop: ShopSession, entryId: string, contactId: string): Promise<void> {
  const { books, clock } = shop;
  return runAction(shop, async (action) => {
    const entry = await action.transaction.get('document', entryId);
    if (entry?.kind !== 'entry') throw new Refusal('notFound', 'No such entry');
    if (entry.contactId === contactId) return;
    const isLinked = activeLinkOf(action.state, entry.contactId) !== undefined;
    const removal = entryRemovalOf(entry, await correctionsOf(books, entryId), isLinked);
    if (!removal) throw new Refusal('alreadyCorrected', 'The entry cannot be moved as it stands');
    if (removal === 'edit') return action.saveDocument({ ...entry, contactId });

    const counter = {
      id: clock.newId(),
      date: clock.today(),
      contactId: entry.contactId,
      correctsId: entryId,
      direction: oppositeDirection(entry.direction),
      amountPaisa: entry.amountPaisa,
    };
    const removals = {
      cancel: { ...entry, deleted: true },
      reverse: { ...counter, kind: 'reversal' },
      offset: { ...counter, kind: 'entry', mode: 'none', source: 'manual' },
    } as const;
    await action.saveDocument(removals[removal]);

    // An entry that is only offset keeps its place in the cashbox, so its copy moves no money.
    const copy = asPrivate(removal === 'offset' ? { ...entry, mode: 'none' } : entry);
    await action.saveDocument({ ...copy, id: clock.newId(), contactId });
  });
}
