import { isInEffect } from '@jorakhata/domain/documents/base';
import { amountOfGoods } from '@jorakhata/domain/trade/mirror-version';
import { type PreviewDocument, previewDocuments } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, isReturnTerms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';

/** Adds a missed record's returns that were accepted before it, whose goods move at last. */
export async function withEarlyFollowers(
  books: Books,
  { id, terms }: Pick<Proposal, 'id' | 'terms'>,
  previewed: readonly PreviewDocument[],
): Promise<PreviewDocument[]> {
  const { product: products } = books.state.getState();
  const corrected = { original: previewed[0]?.document, corrections: [] };
  const lines = isBillTerms(terms) ? terms.items : [];
  const all = [...previewed];
  for (const document of (await correctionsOf(books, id)).filter(isInEffect)) {
    const sent = (await books.read.get('proposal', document.id))?.terms;
    if (!sent || !isReturnTerms(sent)) continue;
    const billed = { items: lines.map((line) => ({ ...line, qty: amountOfGoods(line) })) };
    const placed = previewDocuments({ ...sent, billed }, { matches: [], products, corrected });
    all.push({ document, sign: -1 }, ...placed);
  }
  return all;
}
