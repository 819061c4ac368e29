import { type Day, dayOf } from '@jorakhata/domain/calendar';
import { oncePerMap } from '@jorakhata/domain/collections';
import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { compareText } from '@jorakhata/domain/text/order';
import { titleSynonyms } from '@jorakhata/domain/text/person-name';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { SoundIndex } from '@jorakhata/domain/text/sound-search';
import { useMemo } from 'react';
import { useBooks } from '../useBooks';

export type ContactFilter = 'all' | ContactType | 'archived';
export const CONTACT_ORDERS = ['recent', 'due', 'name'] as const;
export type ContactOrder = (typeof CONTACT_ORDERS)[number];

export interface ListedContact {
  contact: Contact;
  searchKey: string;
  balancePaisa: Paisa;
  lastEntryDate?: Day;
  /** Set when a search found the name only by its sound. */
  isBySound?: boolean;
}

const COMPARE: Record<ContactOrder, (a: ListedContact, b: ListedContact) => number> = {
  recent: (a, b) =>
    compareText(activeOn(b), activeOn(a)) || compareText(b.contact.id, a.contact.id),
  due: (a, b) => Math.abs(b.balancePaisa) - Math.abs(a.balancePaisa),
  name: (a, b) => compareText(a.searchKey, b.searchKey),
};

function activeOn({ lastEntryDate, contact }: ListedContact): Day {
  return lastEntryDate ?? dayOf(contact.updatedAt);
}

const soundIndexOf = oncePerMap(
  (contacts: ReadonlyMap<string, Contact>) =>
    new SoundIndex(
      [...contacts.values()].map(({ id, name }) => ({ id, key: matchKey(name) })),
      titleSynonyms,
    ),
);

/**
 * A search ignores the filter, includes archived contacts, and ends with the names that only sound
 * like it, so that nobody is added twice.
 */
export function useContactList(
  query: string,
  filter: ContactFilter,
  order: ContactOrder,
): ListedContact[] {
  const contacts = useBooks((state) => state.contact);
  const balances = useBooks((state) => state.balances);

  const keyed = useMemo(
    () =>
      [...contacts.values()].map((contact) => {
        const { name, phone = '' } = contact;
        return { contact, searchKey: matchKey(`${name} ${phone} ${formatPhone(phone)}`) };
      }),
    [contacts],
  );
  const sorted = useMemo(
    () =>
      keyed
        .map((each) => ({ ...each, balancePaisa: 0, ...balances.get(each.contact.id) }))
        .sort(COMPARE[order]),
    [keyed, balances, order],
  );

  return useMemo(() => {
    const matches = wordMatcher(query);
    const isInFilter = ({ archived, type }: Contact): boolean =>
      archived ? filter === 'archived' : filter === 'all' || filter === type;
    if (query === '') return sorted.filter(({ contact }) => isInFilter(contact));

    const alike = soundIndexOf(contacts)
      .soundingLike(query)
      .map((group) => new Set(group.map(({ id }) => id)))
      .flatMap((ids) => sorted.filter(({ contact }) => ids.has(contact.id)))
      .map((listed) => ({ ...listed, isBySound: true }));
    return [...sorted.filter(({ searchKey }) => matches(searchKey)), ...alike];
  }, [contacts, sorted, query, filter]);
}
