import { OPENING_IDS } from '@jorakhata/domain/counter/cashbox';
import { type BookDocument, isPartyDocument } from '@jorakhata/domain/documents/document';
import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import { creditDoubts, documentDoubts, type Doubt } from '@jorakhata/domain/doubts';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { waitingCredit } from '@jorakhata/domain/trade/credit-check';
import type { Books } from '@/database/books';
import { allTimeTotals, balanceOf } from '@/database/selectors';
import type { DocumentInput } from './action';
import { allWaiting } from './trade/waiting';

/** What is unusual in a document that is about to be saved. */
export async function doubtsAbout(books: Books, input: DocumentInput): Promise<Doubt[]> {
  const found = await books.read.getMany('document', [
    input.id,
    OPENING_IDS.cash,
    OPENING_IDS.mobile,
  ]);
  const [saved, cash, mobile] = found.map((document) => (document?.deleted ? undefined : document));
  const state = books.state.getState();
  const totals = allTimeTotals(state);
  const document = { ...input, occurredAt: 0, updatedAt: 0, deleted: false };
  const doubts = documentDoubts(document, saved, {
    product: state.product,
    stock: state.stock,
    money: {
      cash: { heldPaisa: cashOf(totals), hasOpening: cash !== undefined },
      mobile: { heldPaisa: mobileOf(totals), hasOpening: mobile !== undefined },
    },
  });
  return [...(await creditDoubtsAbout(books, document, saved)), ...doubts];
}

async function creditDoubtsAbout(
  books: Books,
  document: BookDocument,
  saved: BookDocument | undefined,
): Promise<Doubt[]> {
  if (document.kind !== 'sale' && document.kind !== 'entry') return [];
  const state = books.state.getState();
  const contact = state.contact.get(document.contactId ?? '');
  if (contact?.creditLimitPaisa === undefined) return [];

  const isCounted = saved && isPartyDocument(saved) && saved.contactId === contact.id;
  return creditDoubts(contact, {
    duePaisa: balanceOf(state, contact.id),
    waitingPaisa: waitingCredit(state, await allWaiting(books), contact.id),
    addedPaisa: balanceChangeOf(document) - (isCounted ? balanceChangeOf(saved) : 0),
  });
}
