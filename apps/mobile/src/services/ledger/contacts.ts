import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { DirectedAmount } from '@jorakhata/domain/ledger/direction';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

export type ContactDetails = Pick<Contact, 'name' | 'phone' | 'type'>;

/** Adds a contact, with what was already owed between you. Gives its id. */
export function addContact(
  shop: ShopSession,
  details: ContactDetails,
  opening?: DirectedAmount,
): Promise<string> {
  const { clock } = shop;
  return runAction(shop, async (action) => {
    const contactId = clock.newId();
    await action.save('contact', { ...details, id: contactId, archived: false });
    if (opening) {
      await action.saveDocument({
        ...opening,
        kind: 'entry',
        id: clock.newId(),
        contactId,
        date: clock.today(),
        mode: 'none',
        source: 'opening',
      });
    }
    return contactId;
  });
}

export function changeContact(
  shop: ShopSession,
  id: string,
  change: Partial<Omit<Contact, 'id' | 'updatedAt'>>,
  opened?: Contact,
): Promise<void> {
  return runAction(shop, (action) => {
    const contact = action.state.contact.get(id);
    if (!contact) throw new Refusal('missingContact', 'No such contact');
    return action.save('contact', { ...(opened ?? contact), ...change }, { opened });
  });
}
