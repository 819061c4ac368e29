import { asPrivate, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { ChangeRequest, Revision } from '@jorakhata/domain/trade/answers';
import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import { eventsAt, termsAt } from '@jorakhata/domain/trade/proposal';
import { isDeepStrictEqual } from 'node:util';
import type { BooksTransaction } from '../books/books-transaction';
import { findDealing } from '../books/dealings';
import type { StoredProposal } from './proposal.store';

/** A revision whose reply was lost finds the proposal one revision on, holding its own document. */
export async function isRepeatedRevision(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  { revision, document }: Revision,
): Promise<boolean> {
  if (proposal.authorId !== userId || proposal.revision !== revision + 1) return false;
  return standsAs(transaction, userId, proposal, document);
}

/** Whether the author's stored document says what this copy says. */
export async function standsAs(
  { queries }: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  document: PartyDocument,
): Promise<boolean> {
  const stored = await findDealing(queries, userId, proposal.id);
  const decided = proposal.kind === 'order' ? orderedIn : decidedIn;
  return stored !== undefined && isSameJson(decided(stored), decided(document));
}

/** An edit request whose reply was lost is in the history, also after the author has answered it. */
export function isRepeatedRequest(
  userId: string,
  proposal: StoredProposal,
  request: ChangeRequest,
): boolean {
  const first = eventsAt(proposal, request.revision).find(
    ({ action }) => action === 'requestChange',
  );
  if (proposal.receiverId !== userId || !first) return false;
  const seen = termsAt(proposal, request.revision);
  return isSameJson([first.note, first.terms], [request.note, termsAskedFor(seen, request)]);
}

/** All that an author decides, leaving out what the server fills in or clamps. */
function decidedIn(document: PartyDocument): object {
  const { updatedAt, occurredAt, deleted, ...decided } = asPrivate(document);
  return decided;
}

/** Accepting an order also sets its day and shelves its lines. */
function orderedIn(order: PartyDocument): object {
  const lines = order.kind === 'purchase' ? order.items : [];
  return [
    order.note,
    lines.map(({ partnerItem, qty, totalPaisa }) => [partnerItem, qty, totalPaisa]),
  ];
}

/** Storage drops a field that is undefined, so both values are compared as they would be stored. */
function isSameJson(a: object, b: object): boolean {
  return isDeepStrictEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)));
}
