import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { directedAmount } from '@jorakhata/domain/ledger/direction';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { canReverse, isInEffect } from '@jorakhata/domain/trade/corrections';
import { correctionsOf } from '@/database/history';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Sends a Gave or a Got that points to the record it corrects. Gives its id. */
export function correctByAmount(
  shop: ShopSession,
  originalId: string,
  correction: Pick<Entry, 'direction' | 'amountPaisa' | 'mode' | 'note'>,
): Promise<string> {
  return runAction(shop, async (action) => {
    const { counter } = await counterTo(action, originalId);
    await action.saveDocument({ ...correction, ...counter, kind: 'entry', source: 'manual' });
    return counter.id;
  });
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
