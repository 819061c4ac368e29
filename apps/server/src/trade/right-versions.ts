import type { Correction } from '@jorakhata/domain/documents/correction';
import { asPrivate, isBill } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { type CorrectedDocument, isCorrectable } from '@jorakhata/domain/trade/corrections';
import { linesToMatch } from '@jorakhata/domain/trade/mirror-version';
import { receiveCorrection, withAuthorsTotals } from '@jorakhata/domain/trade/received-correction';
import { type Rewrite, rewritesFor, rewritten } from '@jorakhata/domain/trade/right-version';
import type { CorrectionTerms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { clampEventTime } from '../books/clamp-event-time';
import { savePartyDocument } from '../books/party-documents';
import { checkCorrection, findToCorrect, type MirrorContext } from './corrections';
import { matchBillLines } from './line-matching';
import { closeOutdatedCorrections } from './outdated-corrections';
import { findProposal, saveProposal } from './proposal.store';
import { reopenPaymentMerges, showsMorePaid } from './reopened-merges';
import { requireMatchedProducts } from './traded-products';

/** Gives the original its right version in both books, and returns the receiver's correction. */
export async function correctBothBooks(
  transaction: BooksTransaction,
  { authorId, authors, receiver, placement }: MirrorContext,
  terms: CorrectionTerms,
  matches: readonly LineMatch[],
): Promise<Correction> {
  if (authors.kind !== 'correction') throw new Refusal('invalid', 'It is not a correction');
  const { queries } = transaction;
  const ofAuthor = await checkCorrection(queries, authorId, authors);
  const ofReceiver = await findToCorrect(queries, receiver, terms);
  await requireMatchedProducts(transaction, receiver.userId, matches);

  const timed = { ...terms, after: clampEventTime(terms.after, transaction.now, terms.before) };
  const { correction, rewrites } = receiveCorrection(timed, ofReceiver, matches, placement);
  const isLineForLine = required(rewrites).some(({ to }) => isBill(to) && !to.hasOwnLines);
  const authorsRewrites = await correctAuthorsBook(transaction, authorId, {
    correction: authors,
    corrected: ofAuthor,
    isLineForLine,
  });
  for (const rewrite of withAuthorsTotals(required(rewrites), authorsRewrites)) {
    const matched = await matchAddedLines(transaction, receiver.userId, rewrite, terms);
    await savePartyDocument(transaction, receiver.userId, rewritten(matched));
  }
  await closeOutdatedCorrections(transaction, receiver.userId, placement, [
    authors.correctsId,
    correction.correctsId,
  ]);
  return correction;
}

/** Once a link has ended, a correction takes effect at once, in its author's books alone. */
export async function correctOwnBook(
  transaction: BooksTransaction,
  ownerId: string,
  correction: Correction,
): Promise<void> {
  const corrected = await checkCorrection(transaction.queries, ownerId, correction);
  await correctAuthorsBook(transaction, ownerId, { correction, corrected, isLineForLine: false });
  await savePartyDocument(transaction, ownerId, asPrivate({ ...correction, deleted: false }));
}

interface AuthorsSide {
  correction: Correction;
  corrected: CorrectedDocument;
  /** Whether the partner's bill will have the same lines, in the same order. */
  isLineForLine: boolean;
}

async function correctAuthorsBook(
  transaction: BooksTransaction,
  authorId: string,
  { correction, corrected: { original, corrections }, isLineForLine }: AuthorsSide,
): Promise<Rewrite[]> {
  if (!original || !isCorrectable(original)) throw new Refusal('notFound', 'No such record');
  const after = {
    ...clampEventTime(correction.after, transaction.now, original),
    hasOwnLines: isLineForLine ? undefined : true,
  };
  const rewrites = required(rewritesFor({ ...correction, before: original, after }, corrections));
  for (const rewrite of rewrites)
    await savePartyDocument(transaction, authorId, rewritten(rewrite));
  const proposal =
    showsMorePaid(original, after) && (await findProposal(transaction.queries, original.id));
  if (proposal && proposal.duplicates) {
    transaction.requireLocks([proposal.authorId, proposal.receiverId]);
    await saveProposal(
      transaction,
      await reopenPaymentMerges(transaction, authorId, proposal),
      {},
      [],
    );
  }
  return rewrites;
}

function required(rewrites: Rewrite[] | undefined): Rewrite[] {
  if (!rewrites) throw new Refusal('belowReturns', 'More was returned than the bill would hold');
  return rewrites;
}

/** Lines that the bill had before keep their products, whatever has been mapped since. */
export async function matchAddedLines(
  transaction: BooksTransaction,
  ownerId: string,
  { from, to }: Rewrite,
  terms: CorrectionTerms,
): Promise<Rewrite> {
  const { after } = terms;
  if (!isBill(from) || !isBill(to) || after.kind === 'entry') return { from, to };
  const items = linesToMatch(terms, from).flatMap((index) => after.items[index] ?? []);
  return { from, to: await matchBillLines(transaction, ownerId, to, { ...after, items }) };
}
