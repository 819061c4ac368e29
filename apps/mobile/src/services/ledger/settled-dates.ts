import type { Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import { balanceOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { byCollectionDate } from './collection-alerts';

/** Takes the collection date off whoever has paid, so that their next due does not bring it back. */
export async function clearSettledDates(shop: ShopSession): Promise<void> {
  if (settledIn(shop.books.state.getState()).length === 0) return;
  await runAction(shop, async (action) => {
    for (const contact of settledIn(action.state)) {
      await action.save('contact', { ...contact, collectionDate: undefined });
    }
  });
}

function settledIn(state: BooksState): Contact[] {
  // Part-way through a restore, a contact can be here before their entries are.
  if (!state.position.isRestored) return [];
  return byCollectionDate(state.contact).filter(({ id }) => !isCollectable(balanceOf(state, id)));
}
