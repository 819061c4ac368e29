import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { balanceChangeOf, postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { SplitRecord } from '@jorakhata/domain/trade/record-parts';
import { and, eq } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import { isInLedgerOf, savePartyDocument, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { shiftAdjustment } from './starting-balances';
import { fromOtherEnd, type WrittenRecord } from './written-pair';

/** Takes the doubled part off a record from before the link. */
export async function withdrawEarlier(
  transaction: BooksTransaction,
  { pairing, document, doubled, rest }: WrittenRecord & SplitRecord,
): Promise<void> {
  const { userId } = pairing.me;
  await savePartyDocument(transaction, userId, { ...document, deleted: true });
  if (rest) await savePartyDocument(transaction, userId, { ...rest, postedPaisa: undefined });
  if (document.linkState !== 'frozen') return;

  // The survivor posts the doubled part, so an agreed figure that held it must give it up.
  const byPaisa = balanceChangeOf(doubled);
  const isLeftOut = await hasAdjustmentOf(transaction.queries, pairing.me, -byPaisa);
  const adjusted = isLeftOut ? pairing : fromOtherEnd(pairing);
  await shiftAdjustment(transaction, adjusted, { byPaisa, when: document });
  // The lines that corrected the record stay in the ledger, though its own has gone.
  const correctedPaisa = balanceChangeOf(document) - postedChangeOf(document);
  await shiftAdjustment(transaction, pairing, { byPaisa: -correctedPaisa, when: document });
}

/** An agreed figure is taken to hold a frozen record, unless its owner's adjustment cancels just that. */
async function hasAdjustmentOf(
  queries: Queries,
  owner: UserContact,
  changePaisa: Paisa,
): Promise<boolean> {
  const filter = and(
    isInLedgerOf(owner),
    eq(documents.source, 'link'),
    eq(documents.deleted, false),
  );
  return (await stores.document.where(queries, owner.userId, filter)).some(
    ({ record }) => isPartyDocument(record) && balanceChangeOf(record) === changePaisa,
  );
}
