import type { Instant } from '../calendar';
import type { Bill, BillItem } from '../documents/bill';
import type { Entry } from '../documents/entry';
import { opposite } from '../ledger/direction';
import { ONE } from '../money/quantity';
import type { Match } from './answers';
import { eventOf } from './disclosure';
import type { BillTerms, EntryTerms, Terms, TradeLine } from './terms';

/** Where an accepted proposal goes in its receiver's books. */
export interface Placement {
  id: string;
  contactId: string;
  linkId: string;
  updatedAt: Instant;
}

/** A blank placement, for a document that is previewed and never stored. */
export const UNPLACED: Placement = { id: '', contactId: '', linkId: '', updatedAt: 0 };

const FROM_PARTNER = { linkState: 'accepted', recordedBy: 'partner', deleted: false } as const;

/** What the receiver's side of every proposal starts from. */
export function received(
  terms: Terms,
  placement: Placement,
): Placement & typeof FROM_PARTNER & ReturnType<typeof eventOf> {
  return { ...placement, ...eventOf(terms), ...FROM_PARTNER };
}

/** The receiver's side of a Gave or a Got. */
export function mirrorEntry(terms: EntryTerms, placement: Placement): Entry {
  const { kind, amountPaisa, mode, correctsId } = terms;
  const direction = opposite(terms.direction);
  return {
    ...received(terms, placement),
    kind,
    direction,
    amountPaisa,
    mode,
    source: 'manual',
    correctsId,
  };
}

/** The receiver's side of a trade. Every amount is copied, so the two sides cannot round apart. */
export function mirrorBill(
  terms: BillTerms,
  matches: readonly Match[],
  placement: Placement,
): Bill {
  const { receiptNo, discountPaisa, totalPaisa, paidPaisa, mode } = terms;
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  return {
    ...received(terms, placement),
    kind: terms.kind === 'sale' ? 'purchase' : 'sale',
    receiptNo,
    items: terms.items.map((line, index) => mirrorItem(line, byLine.get(index))),
    discountPaisa,
    totalPaisa,
    paidPaisa,
    mode,
  };
}

function mirrorItem(line: TradeLine, match: Match | undefined): BillItem {
  const { itemKey, receiverKey, baseUnit, factor, barcode, ...memo } = line;
  return {
    ...memo,
    productId: match?.productId,
    factor: match?.factor ?? ONE,
    unitCostPaisa: match?.unitCostPaisa,
    partnerItem: itemKey,
  };
}
