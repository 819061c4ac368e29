import { type Day, dayOf } from '@jorakhata/domain/calendar';
import { oncePerObject } from '@jorakhata/domain/collections';
import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { compareText } from '@jorakhata/domain/text/order';
import { titleSynonyms } from '@jorakhata/domain/text/person-name';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { SoundIndex } from '@jorakhata/domain/text/sound-search';
import { booksCancelOut } from '@jorakhata/domain/trade/match-check';
import { useCallback, useMemo } from 'react';
import type { BooksState } from '@/database/state';
import { oldestDueDates } from '@/services/ledger/oldest-dues';
import { possibleDoubles } from '@/services/trade/duplicate-questions';
import { allWaiting } from '@/services/trade/waiting';
import { useBooks, useSlices } from '../useBooks';
import { useHistory } from '../useHistory';

export type ContactFilter = 'all' | 'unmatched' | ContactType | 'archived';
export const CONTACT_ORDERS = ['recent', 'oldest', 'due', 'name'] as const;
export type ContactOrder = (typeof CONTACT_ORDERS)[number];

export interface ListedContact {
  contact: Contact;
  balancePaisa: Paisa;
  lastEntryKey?: string;
  /** The date of the oldest unpaid due. It is read only for the order that needs it. */
  dueSince?: Day;
  /** Set when a search found the name only by its sound. */
  isBySound?: boolean;
}

const searchKeyOf = oncePerObject(({ name, phone = '' }: Contact) =>
  matchKey(`${name} ${phone} ${formatPhone(phone)}`),
);
const lastEditOf = oncePerObject(({ updatedAt, id }: Contact) => `${dayOf(updatedAt)}/${id}`);

const COMPARE: Record<ContactOrder, (a: ListedContact, b: ListedContact) => number> = {
  recent: (a, b) => compareText(lastActivityOf(b), lastActivityOf(a)),
  oldest: (a, b) => sideOf(a) - sideOf(b) || compareText(a.dueSince ?? '', b.dueSince ?? ''),
  due: (a, b) => Math.abs(b.balancePaisa) - Math.abs(a.balancePaisa),
  name: (a, b) => compareText(searchKeyOf(a.contact), searchKeyOf(b.contact)),
};

/** A `date/id`. Ids sort by when they were made, which orders one day's entries. */
function lastActivityOf({ lastEntryKey, contact }: ListedContact): string {
  return lastEntryKey ?? lastEditOf(contact);
}

/** Those who owe the user come first, then those whom the user owes, then the settled. */
function sideOf({ balancePaisa }: ListedContact): number {
  return [1, -1, 0].indexOf(Math.sign(balancePaisa));
}

const soundIndexOf = oncePerObject(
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
  const unmatchedIds = useUnmatchedIds(filter === 'unmatched');

  const isByAge = order === 'oldest';
  const dueDates = useHistory(
    useCallback(async (books) => (isByAge ? oldestDueDates(books) : undefined), [isByAge]),
  );

  const sorted = useMemo(
    () =>
      Array.from(contacts.values(), (contact) => {
        const { balancePaisa = 0, lastEntryKey } = balances.get(contact.id) ?? {};
        return { contact, balancePaisa, lastEntryKey, dueSince: dueDates?.get(contact.id) };
      }).sort(COMPARE[order]),
    [contacts, balances, dueDates, order],
  );

  return useMemo(() => {
    const matches = wordMatcher(query);
    function isInFilter({ id, archived, type }: Contact): boolean {
      if (filter === 'unmatched') return unmatchedIds.has(id);
      return archived ? filter === 'archived' : filter === 'all' || filter === type;
    }
    if (query === '') return sorted.filter(({ contact }) => isInFilter(contact));

    const alike = soundIndexOf(contacts)
      .soundingLike(query)
      .map((group) => new Set(group.map(({ id }) => id)))
      .flatMap((ids) => sorted.filter(({ contact }) => ids.has(contact.id)))
      .map((listed) => ({ ...listed, isBySound: true }));
    return [...sorted.filter(({ contact }) => matches(searchKeyOf(contact))), ...alike];
  }, [contacts, sorted, query, filter, unmatchedIds]);
}

/** The linked contacts with whom something waits or is not agreed. It reads nothing unless wanted. */
function useUnmatchedIds(isWanted: boolean): ReadonlySet<string | undefined> {
  const notAgreedIds = useSlices((state) => (isWanted ? notAgreedContactIds(state) : []));
  const waiting = useHistory(
    useCallback(
      async (books) => {
        if (!isWanted) return undefined;
        const questioned = (await possibleDoubles(books)).map(({ proposal }) => proposal);
        return [...(await allWaiting(books)), ...questioned];
      },
      [isWanted],
    ),
  );
  return useMemo(
    () => new Set([...notAgreedIds, ...(waiting ?? []).map(({ contactId }) => contactId)]),
    [notAgreedIds, waiting],
  );
}

function notAgreedContactIds({ link, matchChecks }: BooksState): (string | undefined)[] {
  return [...link.values()]
    .filter(({ id, status, isStartAgreed }) => {
      const check = matchChecks.get(id);
      const isInDoubt = check && (check.partnerHasQuestion ?? !booksCancelOut(check));
      return status === 'active' && (!isStartAgreed || isInDoubt);
    })
    .map(({ contactId }) => contactId);
}
