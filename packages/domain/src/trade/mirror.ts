import type { Instant } from '../calendar/day';
import type { Bill, BillItem } from '../documents/bill';
import type { Entry } from '../documents/entry';
import { opposite } from '../ledger/direction';
import { ONE } from '../money/quantity';
import type { Match } from './answers';
import { eventOf } from './disclosure';
import type { BillTerms, EntryTerms, TradeLine } from './terms';

/** Where an accepted proposal goes in its receiver's books. */
export interface Placement {
  id: string;
  contactId: string;
  linkId: string;
  updatedAt: Instant;
}

export const FROM_PARTNER = {
  linkState: 'accepted',
  recordedBy: 'partner',
  deleted: false,
} as const;

/** The receiver's side of a Gave or a Got. */
export function mirrorEntry(terms: EntryTerms, placement: Placement): Entry {
  const { kind, amountPaisa, mode, correctsId } = terms;
  return {
    ...placement,
    ...FROM_PARTNER,
    ...eventOf(terms),
    kind,
    direction: opposite(terms.direction),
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
    ...placement,
    ...FROM_PARTNER,
    ...eventOf(terms),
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
  const { itemKey, baseUnit, factor, barcode, ...memo } = line;
  return {
    ...memo,
    productId: match?.productId,
    factor: match?.factor ?? ONE,
    unitCostPaisa: match?.unitCostPaisa,
    partnerItem: itemKey,
  };
}
