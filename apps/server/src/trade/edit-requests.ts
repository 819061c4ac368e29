import { id } from '@jorakhata/domain/fields/stored';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { ChangeRequest, RequestNumber } from '@jorakhata/domain/trade/answers';
import {
  isAsAsked,
  matchesAfterEdit,
  openRequestOf,
  termsAcceptedAhead,
  withdrawnCountAt,
} from '@jorakhata/domain/trade/edit-requests';
import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import { parseItemKey } from '@jorakhata/domain/trade/mapping';
import { eventsAt, termsAt } from '@jorakhata/domain/trade/proposal';
import { termsSchema, termsTotal } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { requireProducts } from '../books/references';
import { isSameJson } from '../database/same-json';
import { invalidInput } from '../http/invalid';
import { postProposal } from './posting';
import { promiseOrder } from './promised-orders';
import { staleRefusal, stateAfterMove } from './proposal-moves';
import { saveProposal, type StoredProposal } from './proposal.store';

export async function requestEdit(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  request: ChangeRequest,
): Promise<StoredProposal> {
  if (isRepeatedRequest(userId, proposal, request)) return proposal;
  const { revision, withdrawnCount, note } = request;
  const next = stateAfterMove(proposal, userId, 'requestChange', revision);
  if (next === 'repeat' || withdrawnCount !== withdrawnCountAt(proposal, revision))
    throw staleRefusal(proposal, userId);

  const { data: terms, error } = termsSchema
    .optional()
    .safeParse(termsAskedFor(proposal.terms, request));
  if (error) throw invalidInput(error.issues);
  if (terms && termsTotal(terms) === 0)
    throw new Refusal('invalid', 'Nothing would be left of it: reject it instead');
  await requireProducts(transaction.queries, userId, ownGoodsIn(request));

  const acceptance = (terms && request.acceptance) ?? null;
  const dueOn = terms?.kind === 'order' ? acceptance?.dueOn : undefined;
  const isAccepting = acceptance !== null || undefined;
  return saveProposal(transaction, { ...proposal, acceptance }, next, [
    { action: 'requestChange', by: 'receiver', note, terms, isAccepting, dueOn },
  ]);
}

function ownGoodsIn({ added, acceptance }: ChangeRequest): { productId: string }[] {
  const addedIds = added.map(({ itemKey = '' }) => parseItemKey(itemKey).productId);
  if (!id.array().safeParse(addedIds).success)
    throw new Refusal('missingProduct', 'An added line names no product of yours');
  return [...addedIds.map((productId) => ({ productId })), ...(acceptance?.matches ?? [])];
}

/** Detects a retried edit request in the history, even after it was answered or withdrawn. */
function isRepeatedRequest(
  userId: string,
  proposal: StoredProposal,
  request: ChangeRequest,
): boolean {
  const first = eventsAt(proposal, request.revision).filter(
    ({ action }) => action === 'requestChange',
  )[request.withdrawnCount];
  if (proposal.receiverId !== userId || !first) return false;
  const terms = termsAskedFor(termsAt(proposal, request.revision), request);
  return isSameJson([first.note, first.terms], [request.note, terms]);
}

export async function withdrawEditRequest(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  { revision, withdrawnCount, note }: RequestNumber,
): Promise<StoredProposal> {
  const doneCount = withdrawnCountAt(proposal, revision);
  if (proposal.receiverId === userId && doneCount > withdrawnCount) return proposal;
  const next = stateAfterMove(proposal, userId, 'withdrawRequest', revision);
  if (next === 'repeat' || doneCount !== withdrawnCount || !openRequestOf(proposal))
    throw staleRefusal(proposal, userId);
  return saveProposal(transaction, { ...proposal, acceptance: null }, next, [
    { action: 'withdrawRequest', by: 'receiver', note },
  ]);
}

/** Settles a revision at once, if its receiver accepted exactly that when they asked for it. */
export async function settleIfAsAsked(
  transaction: BooksTransaction,
  before: StoredProposal,
  revised: StoredProposal,
): Promise<StoredProposal> {
  const [asked, { acceptance }] = [termsAcceptedAhead(before), before];
  if (!asked || !acceptance || revised.status !== 'sent' || !isAsAsked(asked, revised.terms))
    return revised;

  const settled = { ...revised, acceptance: null };
  const event = { action: 'agree', by: 'author' } as const;
  const { dueOn } = openRequestOf(before) ?? {};
  if (dueOn) return promiseOrder(transaction, settled, { ...event, dueOn });
  const matches = matchesAfterEdit(asked, acceptance.matches);
  return postProposal(transaction, settled, { ...acceptance, matches, event });
}
