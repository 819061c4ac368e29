import { OPENING_IDS } from '@jorakhata/domain/counter/cashbox';
import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import { documentDoubts, type Doubt } from '@jorakhata/domain/doubts';
import type { Books } from '@/database/books';
import { allTimeTotals } from '@/database/selectors';
import type { DocumentInput } from './action';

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
  return documentDoubts({ ...input, occurredAt: 0, updatedAt: 0, deleted: false }, saved, {
    product: state.product,
    stock: state.stock,
    money: {
      cash: { heldPaisa: cashOf(totals), hasOpening: cash !== undefined },
      mobile: { heldPaisa: mobileOf(totals), hasOpening: mobile !== undefined },
    },
  });
}
