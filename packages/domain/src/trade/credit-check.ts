import { creditDoubts, type Doubt } from '../doubts';
import type { Contact } from '../ledger/contact';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import { agreedChangeOf } from './preview';
import type { Proposal } from './proposal';

/** What a credit limit is held against. */
export interface Accounts {
  contact: ReadonlyMap<string, Contact>;
  balances: ReadonlyMap<string, { balancePaisa: Paisa }>;
  openProposals: ReadonlyMap<string, Proposal>;
  /** The calls that wait for a connection. */
  requests: ReadonlyMap<string, { action: string; subjectId: string }>;
}

/** What the user has sent to a contact or accepted from them, and the ledger does not show yet. */
export function waitingCredit(
  { requests }: Pick<Accounts, 'requests'>,
  open: Iterable<Proposal>,
  contactId: string,
): Paisa {
  const accepted = [...requests.values()].filter(({ action }) => action === 'accept');
  const counts = ({ id, role, terms }: Proposal): boolean =>
    terms.kind !== 'startingBalance' &&
    (role === 'author'
      ? terms.kind !== 'order'
      : accepted.some(({ subjectId }) => subjectId === id));
  return sumOf(open, (each) =>
    each.contactId === contactId && counts(each) ? agreedChangeOf(each) : 0,
  );
}

/** Whether accepting a buyer's order or purchase, after those `ahead` of it, passes their limit. */
export function creditDoubtsOnAccepting(
  accounts: Accounts,
  proposal: Proposal,
  ahead: readonly Proposal[] = [],
): Doubt[] {
  const { id, contactId, role, terms } = proposal;
  const contact = accounts.contact.get(contactId);
  const isSelling = role === 'receiver' && (terms.kind === 'order' || terms.kind === 'purchase');
  if (!isSelling || contact?.creditLimitPaisa === undefined) return [];

  const others = [...accounts.openProposals.values()].filter((other) => other.id !== id);
  const theirsAhead = ahead.filter((other) => other.contactId === contactId);
  return creditDoubts(contact, {
    duePaisa: accounts.balances.get(contactId)?.balancePaisa ?? 0,
    waitingPaisa: waitingCredit(accounts, others, contactId) + sumOf(theirsAhead, agreedChangeOf),
    addedPaisa: agreedChangeOf(proposal),
  });
}
