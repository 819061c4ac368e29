import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import type { Merge } from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { Action, type DocumentInput, runAction } from '../action';
import { saveDocument } from '../documents';
import type { ShopSession } from '../shop-session';
import { acceptedMatches } from './answers';
import { termsOfInput, twinOfInput } from './twins';

export type TwinAnswer = 'same' | 'separate';

/** Gives no answer when the question is dismissed. */
export type AskAboutTwin = (own: Terms, theirs: Proposal) => Promise<TwinAnswer | undefined>;

/**
 * Saves a document, first asking "same or separate?" if a linked partner seems to have recorded it
 * too. Returns the id of the record that is kept, or nothing if the user backed out.
 */
export async function saveAskingAboutTwin(
  shop: ShopSession,
  input: DocumentInput<PartyDocument>,
  ask: AskAboutTwin,
): Promise<string | undefined> {
  const duplicate = await twinOfInput(shop, input);
  if (duplicate) {
    const answer = await ask(termsOfInput(input), duplicate);
    if (!answer) return undefined;
    if (answer === 'same') return saveAsSame(shop, input, duplicate).then(() => duplicate.id);
    await answerSeparate(shop, duplicate.id, input.id);
  }
  await saveDocument(shop, input);
  return input.id;
}

/** Answers "same" while saving. The record is sent too, in case the partner withdraws theirs. */
export function saveAsSame(
  shop: ShopSession,
  input: DocumentInput<PartyDocument>,
  duplicate: Proposal,
): Promise<void> {
  return runAction(shop, async (action) => {
    await action.saveDocument(input);
    const own = { id: input.id, revision: 1 };
    if (duplicate.status !== 'accepted') return merge(action, duplicate.id, own, duplicate);
    // The accepted record has moved cash and stock already, so show the new one as voided.
    const saved = await action.transaction.get('document', own.id);
    const expected = saved && [changeOf('document', { ...saved, deleted: true })];
    return merge(action, own.id, own, duplicate, expected);
  });
}

/** Answers "same" to a partner's proposal. One's own record survives only if it was accepted. */
export function answerSame(
  shop: ShopSession,
  proposal: Proposal,
  duplicate: Proposal,
): Promise<void> {
  return runAction(shop, (action) =>
    duplicate.status === 'accepted'
      ? merge(action, proposal.id, proposal, duplicate)
      : merge(action, proposal.id, duplicate, proposal),
  );
}

/** Stops this phone asking about the pair again, for as long as the partner's proposal is open. */
export function answerSeparate(
  shop: ShopSession,
  proposalId: string,
  ownId: string,
): Promise<void> {
  return runAction(shop, ({ transaction, state: { separateFrom, openProposals } }) => {
    for (const id of separateFrom.keys()) {
      if (!openProposals.has(id)) transaction.set('separateFrom', id, undefined);
    }
    transaction.set('separateFrom', proposalId, [...(separateFrom.get(proposalId) ?? []), ownId]);
  });
}

function merge(
  action: Action,
  subjectId: string,
  { id, revision }: Pick<Proposal, 'id' | 'revision'>,
  survivor: Proposal,
  expected?: Change[],
): Promise<void> {
  const body: Merge = {
    revision,
    survivorId: survivor.id,
    survivorRevision: survivor.revision,
    matches: survivor.status === 'accepted' ? [] : acceptedMatches(action.state, survivor),
  };
  const request = { action: 'same', subjectId, path: `/links/orders/${id}/same`, body };
  return action.request(request, expected);
}
