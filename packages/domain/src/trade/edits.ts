import { billTotal } from '../documents/bill';
import { isBill, isReturn, type PartyDocument } from '../documents/document';
import { portionOf } from '../documents/goods-return';
import { lineTotal, sumOf } from '../money/arithmetic';
import type { ChangeRequest } from './answers';
import type { Proposal } from './proposal';
import { type BillTerms, isBillTerms, isReturnTerms, type ReturnTerms, type Terms } from './terms';

type LineEdits = ChangeRequest['items'];

/** Applies edits. A dropped line stays with quantity 0, so that old and new lines align. */
export function withLineEdits(terms: BillTerms, edits: LineEdits): BillTerms {
  const byLine = new Map(edits.map((edit) => [edit.itemIndex, edit]));
  const items = terms.items.map((line, index) => {
    const { qty, unitPricePaisa = line.unitPricePaisa } = byLine.get(index) ?? line;
    if (qty === line.qty && unitPricePaisa === line.unitPricePaisa) return line;
    return { ...line, qty, unitPricePaisa, totalPaisa: lineTotal(qty, unitPricePaisa) };
  });
  return { ...terms, items, totalPaisa: Math.max(0, billTotal({ ...terms, items })) };
}

/** A return keeps its bill's prices, and further goods are another return, so it can only shrink. */
function withFewerGoods(terms: ReturnTerms, edits: LineEdits): ReturnTerms {
  const byLine = new Map(edits.map((edit) => [edit.itemIndex, edit.qty]));
  const items = terms.items.map((line, index) => {
    const qty = byLine.get(index) ?? line.qty;
    return qty < line.qty ? { ...line, qty, totalPaisa: portionOf(line, qty).totalPaisa } : line;
  });
  return { ...terms, items, totalPaisa: sumOf(items, (line) => line.totalPaisa) };
}

/** The terms that an edit request asks for, or none when it is only a note. */
export function termsAskedFor(
  terms: Terms,
  { items, amountPaisa }: Pick<ChangeRequest, 'items' | 'amountPaisa'>,
): Terms | undefined {
  if (isBillTerms(terms) && items.length > 0) return withLineEdits(terms, items);
  if (isReturnTerms(terms) && items.length > 0) return withFewerGoods(terms, items);
  return terms.kind === 'entry' && amountPaisa ? { ...terms, amountPaisa } : undefined;
}

/** What the receiver, or a change of prices, is asking of the author now. */
export function requestedTerms(proposal: Pick<Proposal, 'status' | 'history'>): Terms | undefined {
  return proposal.status === 'changeRequested' ? proposal.history.at(-1)?.terms : undefined;
}

/** The author's document with the requested edits applied. What was paid does not change. */
export function takeEdits(document: PartyDocument, requested: Terms): PartyDocument {
  if (document.kind === 'entry' && requested.kind === 'entry') {
    return { ...document, amountPaisa: requested.amountPaisa };
  }
  if (isReturn(document) && isReturnTerms(requested)) {
    const items = document.items.flatMap((item, index) => {
      const { qty } = requested.items[index] ?? item;
      return qty === 0 ? [] : { ...item, ...portionOf(item, qty) };
    });
    return { ...document, items, totalPaisa: requested.totalPaisa };
  }
  if (!isBill(document) || !isBillTerms(requested)) return document;
  const items = document.items.flatMap((item, index) => {
    const { qty, unitPricePaisa, totalPaisa } = requested.items[index] ?? item;
    return qty === 0 ? [] : { ...item, qty, unitPricePaisa, totalPaisa };
  });
  return { ...document, items, totalPaisa: requested.totalPaisa };
}
