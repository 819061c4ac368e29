import { type BillItem, billTotal } from '../documents/bill';
import { isBill, isReturn, type PartyDocument } from '../documents/document';
import { portionOf } from '../documents/goods-return';
import { paymentFrom, paymentOf } from '../documents/payment';
import { lineTotal, sumOf } from '../money/arithmetic';
import type { ChangeRequest } from './answers';
import type { Proposal } from './proposal';
import {
  type BillTerms,
  isBillTerms,
  isReturnTerms,
  type ReturnTerms,
  type Terms,
  type TradeLine,
} from './terms';

type LineEdits = ChangeRequest['items'];

/** What an edit request asks for. */
export type Edits = Pick<ChangeRequest, 'items' | 'payment' | 'amountPaisa' | 'note'> & {
  added?: TradeLine[];
};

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
export function termsAskedFor(terms: Terms, edits: Edits): Terms | undefined {
  const { items, added = [], payment, amountPaisa } = edits;
  if (terms.kind === 'entry') return amountPaisa ? { ...terms, amountPaisa } : undefined;

  // Nothing is paid on an order, as nothing has happened yet.
  const paid =
    payment && terms.kind !== 'order' && paymentFrom(payment.paidPaisa, payment.mobilePaisa);
  if (isBillTerms(terms) && (paid || items.length + added.length > 0)) {
    const more = added.map((line) => ({
      ...line,
      totalPaisa: lineTotal(line.qty, line.unitPricePaisa),
    }));
    return withLineEdits({ ...terms, ...paid, items: [...terms.items, ...more] }, items);
  }
  if (isReturnTerms(terms) && (paid || items.length > 0))
    return withFewerGoods({ ...terms, ...paid }, items);
  return undefined;
}

/** What the receiver, or a change of prices, is asking of the author now. */
export function requestedTerms(proposal: Pick<Proposal, 'status' | 'history'>): Terms | undefined {
  return proposal.status === 'changeRequested' ? proposal.history.at(-1)?.terms : undefined;
}

/** The lines that the present edit request adds. */
export function addedLines(proposal: Pick<Proposal, 'status' | 'history' | 'terms'>): TradeLine[] {
  const [{ terms }, asked] = [proposal, requestedTerms(proposal)];
  return asked && isBillTerms(asked) && isBillTerms(terms)
    ? asked.items.slice(terms.items.length)
    : [];
}

/** The author's document with the requested edits applied. `added` are their own for the new lines. */
export function takeEdits(
  document: PartyDocument,
  requested: Terms,
  added: readonly BillItem[] = [],
): PartyDocument {
  if (document.kind === 'entry' && requested.kind === 'entry') {
    return { ...document, amountPaisa: requested.amountPaisa };
  }
  if (isReturn(document) && isReturnTerms(requested)) {
    const items = document.items.flatMap((item, index) => {
      const { qty } = requested.items[index] ?? item;
      return qty === 0 ? [] : { ...item, ...portionOf(item, qty) };
    });
    return { ...document, items, totalPaisa: requested.totalPaisa, ...paymentOf(requested) };
  }
  if (!isBill(document) || !isBillTerms(requested)) return document;
  const items = document.items.flatMap((item, index) => {
    const { qty, unitPricePaisa, totalPaisa } = requested.items[index] ?? item;
    return qty === 0 ? [] : { ...item, qty, unitPricePaisa, totalPaisa };
  });
  const { totalPaisa } = requested;
  return { ...document, items: [...items, ...added], totalPaisa, ...paymentOf(requested) };
}
