import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from '../device';

export const addressBook: AddressBook = {
  async pick() {
    // The picker gives only an id, and reading the number behind it needs the permission.
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return undefined;
    const phones = await contact.getPhones();
    return {
      // Android gives null for a contact with no name, whatever the types say.
      name: (await contact.getFullName()) ?? '',
      phones: phones.flatMap(({ number }) => number ?? []),
    };
  },
};
