import { awaitsPartner, isInEffect } from '@jorakhata/domain/documents/base';
import {
  type Correction,
  correctionSchema,
  type EntryOrBill,
} from '@jorakhata/domain/documents/correction';
import {
  isAgreed,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { directedAmount } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { changesBetween } from '@jorakhata/domain/trade/changes';
import {
  canReverse,
  isCorrectable,
  isInStartingBalance,
} from '@jorakhata/domain/trade/corrections';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import {
  differenceOf,
  type Rewrite,
  rewritesFor,
  rewritten,
} from '@jorakhata/domain/trade/right-version';
import type { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import { activeLinkOf } from '@/database/selectors';
import { type Action, type DocumentInput, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { sendRequestOf } from './proposal-call';

/** What a correction's form starts from: the named or still waiting correction, else the original. */
export async function draftVersionOf<Version extends EntryOrBill>(
  books: Books,
  original: Version,
  copyOfId?: string,
): Promise<Version> {
  const earlier = copyOfId
    ? await books.read.get('document', copyOfId)
    : (await correctionsOf(books, original.id)).find(isWaitingCorrection);
  if (earlier?.kind !== 'correction') return { ...original, note: undefined };
  const { linkState, correctedById } = original;
  const cleared = { reference: undefined, mobilePaisa: undefined };
  return {
    ...original,
    ...cleared,
    ...earlier.after,
    linkState,
    correctedById,
    note: earlier.note,
  };
}

/** What a correction would add to the balance, if the starting balance held the mistake or did not. */
export interface BalanceQuestion {
  contactId: string;
  ifWrongPaisa: Paisa;
  ifRightPaisa: Paisa;
}

/** Nothing stores which version a starting balance counted, so where that matters the author says. */
export async function balanceQuestionFor(
  books: Books,
  right: DocumentInput<EntryOrBill>,
): Promise<BalanceQuestion | undefined> {
  const before = await books.read.get('document', right.id);
  if (!before || !isCorrectable(before) || !before.contactId) return undefined;
  const after = { ...right, occurredAt: 0, updatedAt: 0, deleted: false };
  const rewrites =
    rewritesFor({ id: '', before, after }, await correctionsOf(books, before.id)) ?? [];
  const ifWrongPaisa = differenceOf(rewrites);
  const ifRightPaisa = differenceOf(rewrites, await idsInStartingBalance(books, rewrites));
  if (ifWrongPaisa === ifRightPaisa) return undefined;
  return { contactId: before.contactId, ifWrongPaisa, ifRightPaisa };
}

async function idsInStartingBalance(books: Books, rewrites: readonly Rewrite[]): Promise<string[]> {
  const records = rewrites.map(({ from }) => from);
  const sent = await books.read.getMany(
    'proposal',
    records.map(({ id }) => id),
  );
  return records.flatMap((each, index) => (isInStartingBalance(each, sent[index]) ? each.id : []));
}

/**
 * Proposes the right version of an agreed record, whose note becomes the correction's. It replaces
 * one's own correction that still waits, or cancels that if the record was right after all. Gives the
 * correction's id, or none if nothing would change.
 */
export function correctDocument(
  shop: ShopSession,
  right: DocumentInput<EntryOrBill>,
  { isStartRight = false } = {},
): Promise<string | undefined> {
  return runAction(shop, async (action) => {
    const { original: before, counter } = await counterTo(action, right.id);
    if (!isCorrectable(before) || !isAgreed(before))
      throw new Refusal('invalid', 'It is not an agreed entry or bill');
    if (before.correctedById !== right.correctedById) {
      throw new Refusal('alreadyCorrected', 'It was corrected while the form was open');
    }
    const { note, updatedAt } = before;
    const kept = { note, updatedAt, occurredAt: action.eventTime(right, before), deleted: false };
    const after = correctionSchema.shape.after.parse({ ...right, ...kept });
    const { product } = action.state;
    const followers = await correctionsOf(shop.books, before.id);
    const waiting = followers.find(isWaitingCorrection);
    if (changesBetween(termsOf(before, product), termsOf(after, product)).length === 0) {
      if (waiting) await action.saveDocument({ ...waiting, deleted: true });
      return waiting?.id;
    }

    const { id } = waiting ?? counter;
    const rewrites = rewritesFor({ id, before, after }, followers);
    if (!rewrites) throw new Refusal('belowReturns', 'More was returned than the bill would hold');

    const countedIds = isStartRight ? await idsInStartingBalance(shop.books, rewrites) : undefined;
    const difference = directedAmount(differenceOf(rewrites, countedIds));
    const correction: DocumentInput<Correction> = {
      ...counter,
      ...difference,
      kind: 'correction',
      id,
      before,
      after,
      countedIds,
      note: right.note,
    };
    if (activeLinkOf(action.state, counter.contactId)) await action.saveDocument(correction);
    else await correctOwnBook(action, correction, rewrites);
    return id;
  });
}

function isWaitingCorrection(document: PartyDocument): boolean {
  return document.kind === 'correction' && awaitsPartner(document);
}

/** With no partner to ask it shows at once, though only the server may rewrite an agreed record. */
function correctOwnBook(
  action: Action,
  input: DocumentInput<Correction>,
  rewrites: readonly Rewrite[],
): Promise<void> {
  const now = action.shop.clock.now();
  const correction = correctionSchema.parse({
    ...input,
    occurredAt: now,
    updatedAt: now,
    deleted: false,
  });
  const expected = [correction, ...rewrites.map(rewritten)].map((each) =>
    changeOf('document', each),
  );
  return action.request(sendRequestOf(correction), expected);
}

/** Asks the partner to take back every effect of an accepted record. Gives the reversal's id. */
export function reverseDocument(
  shop: ShopSession,
  originalId: string,
  note?: string,
): Promise<string> {
  return runAction(shop, async (action) => {
    const { original, counter } = await counterTo(action, originalId);
    if (!canReverse(original, await correctionsOf(shop.books, originalId))) {
      throw new Refusal('alreadyCorrected', 'The record cannot be reversed as it stands');
    }
    const undoing = directedAmount(0 - balanceChangeOf(original));
    await action.saveDocument({ ...undoing, ...counter, kind: 'reversal', note });
    return counter.id;
  });
}

async function counterTo(
  { transaction, shop: { clock } }: Action,
  correctsId: string,
): Promise<{
  original: PartyDocument;
  counter: Required<Pick<Entry, 'id' | 'date' | 'contactId' | 'correctsId'>>;
}> {
  const original = await transaction.get('document', correctsId);
  if (!original || !isPartyDocument(original) || !original.contactId) {
    throw new Refusal('notFound', 'No such record with a contact');
  }
  if (!isInEffect(original)) throw new Refusal('alreadyCorrected', 'The record no longer stands');
  const { contactId } = original;
  return { original, counter: { id: clock.newId(), date: clock.today(), contactId, correctsId } };
}
