import { billTotal } from '../documents/bill';
import { type Dealing, isBill } from '../documents/document';
import { lineTotal } from '../money/arithmetic';
import type { ChangeRequest } from './answers';
import type { Proposal } from './proposal';
import { type BillTerms, isBillTerms, type Terms } from './terms';

/** Lines keep their places, a dropped one with quantity 0, so that the two can be shown side by side. */
export function withLineEdits(terms: BillTerms, edits: ChangeRequest['items']): BillTerms {
  const byLine = new Map(edits.map((edit) => [edit.itemIndex, edit]));
  const items = terms.items.map((line, index) => {
    const { qty, unitPricePaisa } = byLine.get(index) ?? line;
    if (qty === line.qty && unitPricePaisa === line.unitPricePaisa) return line;
    return { ...line, qty, unitPricePaisa, totalPaisa: lineTotal(qty, unitPricePaisa) };
  });
  return { ...terms, items, totalPaisa: Math.max(0, billTotal({ ...terms, items })) };
}

/** The terms that an edit request asks for, or none when it is only a note. */
export function termsAskedFor(
  terms: Terms,
  request: Pick<ChangeRequest, 'items' | 'amountPaisa'>,
): Terms | undefined {
  if (isBillTerms(terms) && request.items.length > 0) return withLineEdits(terms, request.items);
  if (terms.kind !== 'entry' || request.amountPaisa === undefined) return undefined;
  return { ...terms, amountPaisa: request.amountPaisa };
}

/** What the receiver, or a change of prices, is asking of the author now. */
export function requestedTerms(proposal: Pick<Proposal, 'status' | 'history'>): Terms | undefined {
  return proposal.status === 'changeRequested' ? proposal.history.at(-1)?.terms : undefined;
}

/** The author's document with the requested edits taken. */
export function takeEdits(document: Dealing, requested: Terms): Dealing {
  if (document.kind === 'entry' && requested.kind === 'entry') {
    return { ...document, amountPaisa: requested.amountPaisa };
  }
  if (!isBill(document) || !isBillTerms(requested)) return document;
  const items = document.items.flatMap((item, index) => {
    const { qty, unitPricePaisa, totalPaisa } = requested.items[index] ?? item;
    return qty === 0 ? [] : { ...item, qty, unitPricePaisa, totalPaisa };
  });
  return { ...document, items, totalPaisa: requested.totalPaisa };
}
