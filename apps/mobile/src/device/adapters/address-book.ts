import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { AddressBook } from '../device';
import { obtainPermission } from '../permission';

/** Android's picker gives only an id, and reading the number behind it needs the permission. */
const pickThenRead: AddressBook['pick'] = async () => {
  if (!(await obtainPermission(getPermissionsAsync, requestPermissionsAsync))) return 'denied';
  const contact = await Contact.presentPicker();
  if (!contact) return undefined;
  // A contact with no name gives null, whatever the types say.
  return {
    name: (await contact.getFullName()) ?? '',
    phones: numbersOf(await contact.getPhones()),
  };
};

/**
 * iOS's picker hands over the one contact with no permission. Only the library's older call keeps
 * it. The newer one looks it up again, and fails for a contact outside the user's limited access.
 */
const pickWhole: AddressBook['pick'] = async () => {
  const contact = await presentContactPickerAsync();
  if (!contact) return undefined;
  return { name: contact.name ?? contact.company ?? '', phones: numbersOf(contact.phoneNumbers) };
};

function numbersOf(phones: { number?: string }[] = []): string[] {
  return phones.flatMap(({ number }) => number ?? []);
}

export const addressBook: AddressBook = { pick: Platform.OS === 'ios' ? pickWhole : pickThenRead };
