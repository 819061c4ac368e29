import { type Day, dayOf } from '@jorakhata/domain/calendar';
import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { compareText } from '@jorakhata/domain/text/order';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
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

/** A search ignores the filter and includes archived contacts, so that nobody is added twice. */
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
    return sorted.filter(({ contact, searchKey }) =>
      query === '' ? isInFilter(contact) : matches(searchKey),
    );
  }, [sorted, query, filter]);
}
