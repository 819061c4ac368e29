import type { Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable } from '@jorakhata/domain/reminders/reminder';
import { balanceOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { act } from '../action';
import type { Khata } from '../khata';
import { byCollectionDate } from './alerts';

/** Takes the collection date off whoever has paid, so that their next due does not bring it back. */
export async function clearSettledDates(khata: Khata): Promise<void> {
  if (settledIn(khata.books.state.getState()).length === 0) return;
  await act(khata, async (action) => {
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
