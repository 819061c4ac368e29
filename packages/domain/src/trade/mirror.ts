import type { Instant } from '../calendar';
import type { Bill, BillItem } from '../documents/bill';
import type { PartyDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import { expiryDatesOf, withSellersDate } from '../documents/expiry';
import { paymentOf } from '../documents/payment';
import { oppositeDirection } from '../ledger/direction';
import { ratioIn } from '../stock/unit-ratio';
import type { LineMatch } from './answers';
import { commonFieldsOf } from './disclosure';
import type { BillTerms, EntryTerms, Terms, TradeLine } from './terms';

/** Where an accepted proposal goes in its receiver's books. */
export interface ReceiverPlacement {
  id: string;
  contactId: string;
  linkId: string;
  updatedAt: Instant;
}

/** A blank placement, for a document that is previewed and never stored. */
export const PREVIEW_PLACEMENT: ReceiverPlacement = {
  id: '',
  contactId: '',
  linkId: '',
  updatedAt: 0,
};

const FROM_PARTNER = { linkState: 'accepted', recordedBy: 'partner', deleted: false } as const;

/** What the receiver's side of every proposal starts from. */
export function receiverFieldsOf(
  terms: Terms,
  placement: ReceiverPlacement,
): ReceiverPlacement & typeof FROM_PARTNER & ReturnType<typeof commonFieldsOf> {
  return { ...placement, ...commonFieldsOf(terms), ...FROM_PARTNER };
}

/** The receiver's side of a Gave or a Got. */
export function mirrorEntry(terms: EntryTerms, placement: ReceiverPlacement): Entry {
  const { kind, amountPaisa, mode, mobilePaisa, correctsId, paysForId } = terms;
  const direction = oppositeDirection(terms.direction);
  return {
    ...receiverFieldsOf(terms, placement),
    kind,
    direction,
    amountPaisa,
    mode,
    mobilePaisa,
    source: 'manual',
    correctsId,
    paysForId,
  };
}

/** The receiver's side of a trade. Every amount is copied, so the two sides cannot round apart. */
export function mirrorBill(
  terms: BillTerms,
  matches: readonly LineMatch[],
  placement: ReceiverPlacement,
): Bill {
  const { receiptNo, discountPaisa, totalPaisa } = terms;
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  return {
    ...receiverFieldsOf(terms, placement),
    kind: terms.kind === 'sale' ? 'purchase' : 'sale',
    receiptNo,
    items: terms.items.map((line, index) => mirrorItem(line, byLine.get(index))),
    discountPaisa,
    totalPaisa,
    ...paymentOf(terms),
    orderId: terms.orderId,
  };
}

/** A sale takes its seller's own number, where they gave one. A purchase keeps the number on its memo. */
export function withOwnNumber<Document extends PartyDocument>(
  document: Document,
  receiptNo: string | undefined,
): Document {
  return document.kind === 'sale' && receiptNo ? { ...document, receiptNo } : document;
}

export function mirrorItem(line: TradeLine, match: LineMatch | undefined): BillItem {
  const { itemKey, receiverKey, baseUnit, factor, factorPer, barcode, ...memo } = line;
  return {
    ...memo,
    productId: match?.productId,
    ...ratioIn(match),
    partnerItem: itemKey,
    shelfLifeDays: match?.shelfLifeDays,
    ...expiryDatesOf(match),
  };
}

/** A buyer's purchase, order or correction takes the dates that its supplier accepts with. */
export function withSellersDates<Document extends PartyDocument>(
  document: Document,
  matches: readonly LineMatch[],
): Document {
  if (document.kind === 'correction')
    return { ...document, after: withSellersDates(document.after, matches) };
  if (document.kind !== 'purchase') return document;
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  const items = document.items.map((item, index) => withSellersDate(item, byLine.get(index)));
  return { ...document, items };
}
