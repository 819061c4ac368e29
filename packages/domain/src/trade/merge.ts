import { type Bill, netTotals } from '../documents/bill';
import type { Entry } from '../documents/entry';
import type { GoodsReturn } from '../documents/goods-return';
import { NOTHING_PAID } from '../documents/payment';
import { paymentReceivedIn } from '../effects/ledger-entry';
import { directedAmount, type DirectedAmount, type EntryMode } from '../ledger/direction';
import type { Paisa } from '../money/amount';
import { allocate } from '../money/arithmetic';
import { offBillItems } from './mirror-correction';

/** The kinds of document that both partners may record for one event. */
export type MergeableDocument = Bill | Entry | GoodsReturn;

/** The survivor of a merge with the lines of the user's duplicate, scaled to the agreed total. */
export function withOwnLines(survivor: Bill | Entry, duplicate: Bill): Bill {
  const namesGoods = duplicate.items.some((item) => item.productId ?? item.partnerItem);
  if (survivor.kind !== 'entry' && !namesGoods) return survivor;
  const agreed = survivor.kind === 'entry' ? onCredit(survivor, duplicate) : survivor;
  const own = { ...agreed, occurredAt: duplicate.occurredAt, hasOwnLines: true };
  if (duplicate.totalPaisa === agreed.totalPaisa) {
    return { ...own, items: duplicate.items, discountPaisa: duplicate.discountPaisa };
  }
  const items = withTotals(duplicate.items, allocate(agreed.totalPaisa, netTotals(duplicate)));
  return { ...own, items, discountPaisa: 0 };
}

/** The survivor with the lines of the user's duplicate return, unless its own all match the bill. */
export function withOwnGoods(survivor: GoodsReturn | Entry, duplicate: GoodsReturn): GoodsReturn {
  if (survivor.kind !== 'entry' && offBillItems(survivor).length === 0) return survivor;
  const agreed = survivor.kind === 'entry' ? onCredit(survivor, duplicate) : survivor;
  const totals = allocate(
    agreed.totalPaisa,
    duplicate.items.map((item) => item.totalPaisa),
  );
  const { correctsId, occurredAt, deliveredAt } = duplicate;
  return {
    ...agreed,
    correctsId,
    occurredAt,
    deliveredAt,
    items: withTotals(duplicate.items, totals),
  };
}

function withTotals<Item>(items: readonly Item[], totals: readonly Paisa[]): Item[] {
  return items.map((item, index) => ({ ...item, totalPaisa: totals[index] ?? 0 }));
}

function onCredit<Goods extends Bill | GoodsReturn>(entry: Entry, duplicate: Goods): Goods {
  const { id, date, linkId, linkState, recordedBy, amountPaisa, correctedById, postedPaisa } =
    entry;
  const agreed = { id, date, linkId, linkState, recordedBy, totalPaisa: amountPaisa };
  return { ...duplicate, ...agreed, correctedById, postedPaisa, ...NOTHING_PAID };
}

/** The payment that a duplicate records beyond the survivor. Both are from one side's books. */
export function paymentDifference(
  duplicate: MergeableDocument,
  survivor: MergeableDocument,
): (DirectedAmount & { mode: EntryMode }) | undefined {
  // A delivery that was written down as a bare amount says nothing of what was paid for it.
  if (duplicate.kind === 'entry' && survivor.kind !== 'entry') return undefined;
  const extraPaidPaisa = paymentReceivedIn(survivor) - paymentReceivedIn(duplicate);
  if (extraPaidPaisa === 0) return undefined;
  const mode = paymentReceivedIn(duplicate) === 0 ? survivor.mode : duplicate.mode;
  return { ...directedAmount(extraPaidPaisa), mode: mode === 'credit' ? 'none' : mode };
}
