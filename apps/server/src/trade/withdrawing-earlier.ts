import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { balanceChangeOf, postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { noteAbout, withNote } from '@jorakhata/domain/trade/duplicate-notes';
import type { SplitRecord } from '@jorakhata/domain/trade/record-parts';
import { and, eq, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import { isInLedgerOf, savePartyDocument, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { requireProposal } from './proposal-moves';
import { saveProposal } from './proposal.store';
import { proposals } from './proposals.table';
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
  if (rest?.kind === 'entry') await passQuestionsOn(transaction, userId, document.id, rest.id);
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

/** What was still being asked about a bill's payment now concerns the entry that holds it. */
async function passQuestionsOn(
  transaction: BooksTransaction,
  ownerId: string,
  billId: string,
  paymentId: string,
): Promise<void> {
  const hasNote = sql`${proposals.duplicates} @> ${JSON.stringify([{ otherId: billId }])}::jsonb`;
  const noting = await transaction.queries
    .select({ id: proposals.id })
    .from(proposals)
    .where(and(eq(proposals.receiverId, ownerId), hasNote));
  for (const { id } of noting) {
    const proposal = await requireProposal(transaction.queries, ownerId, id);
    const note = noteAbout(proposal, billId);
    if (!note || note.parts.includes('goods')) continue;
    const others = {
      ...proposal,
      duplicates: proposal.duplicates?.filter((each) => each !== note) ?? [],
    };
    await saveProposal(transaction, withNote(others, { ...note, otherId: paymentId }), {}, []);
  }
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
