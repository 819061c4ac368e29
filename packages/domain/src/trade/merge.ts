import { type Bill, netTotals } from '../documents/bill';
import type { Entry } from '../documents/entry';
import type { GoodsReturn } from '../documents/goods-return';
import { directed, type DirectedAmount, type EntryMode, signed } from '../ledger/direction';
import type { Paisa } from '../money/amount';
import { spread } from '../money/arithmetic';
import { offBillItems } from './mirror-correction';

/** What both sides can each write down. */
export type Mergeable = Bill | Entry | GoodsReturn;

/** The surviving record with the stock lines of one's own closed twin, brought to the agreed total. */
export function withOwnLines(survivor: Bill | Entry, twin: Bill): Bill {
  const namesGoods = twin.items.some((item) => item.productId ?? item.partnerItem);
  if (survivor.kind !== 'entry' && !namesGoods) return survivor;
  const agreed = survivor.kind === 'entry' ? onCredit(survivor, twin) : survivor;
  const own = { ...agreed, occurredAt: twin.occurredAt, hasOwnLines: true };
  if (twin.totalPaisa === agreed.totalPaisa) {
    return { ...own, items: twin.items, discountPaisa: twin.discountPaisa };
  }
  const items = withTotals(twin.items, spread(agreed.totalPaisa, netTotals(twin)));
  return { ...own, items, discountPaisa: 0 };
}

/** The survivor with the goods of one's own closed return, unless it stands on one's bill already. */
export function withOwnGoods(survivor: GoodsReturn | Entry, twin: GoodsReturn): GoodsReturn {
  if (survivor.kind !== 'entry' && offBillItems(survivor).length === 0) return survivor;
  const agreed = survivor.kind === 'entry' ? onCredit(survivor, twin) : survivor;
  const totals = spread(
    agreed.totalPaisa,
    twin.items.map((item) => item.totalPaisa),
  );
  const { correctsId, occurredAt, deliveredAt } = twin;
  return { ...agreed, correctsId, occurredAt, deliveredAt, items: withTotals(twin.items, totals) };
}

function withTotals<Item>(items: readonly Item[], totals: readonly Paisa[]): Item[] {
  return items.map((item, index) => ({ ...item, totalPaisa: totals[index] ?? 0 }));
}

function onCredit<Goods extends Bill | GoodsReturn>(entry: Entry, twin: Goods): Goods {
  const { id, date, linkId, linkState, recordedBy, amountPaisa } = entry;
  const agreed = { id, date, linkId, linkState, recordedBy, totalPaisa: amountPaisa };
  return { ...twin, ...agreed, paidPaisa: 0, mode: 'credit' };
}

/** The payment that a closed twin records beyond the survivor. Both are from one side's books. */
export function paymentGap(
  twin: Mergeable,
  survivor: Mergeable,
): (DirectedAmount & { mode: EntryMode }) | undefined {
  // A delivery that was written down as a bare amount says nothing of what was paid for it.
  if (twin.kind === 'entry' && survivor.kind !== 'entry') return undefined;
  const gapPaisa = paidOut(twin) - paidOut(survivor);
  if (gapPaisa === 0) return undefined;
  const mode = paidOut(twin) === 0 ? survivor.mode : twin.mode;
  return { ...directed(gapPaisa), mode: mode === 'credit' ? 'none' : mode };
}

function paidOut(dealing: Mergeable): Paisa {
  if (dealing.kind === 'entry') return signed(dealing);
  const isOutward = dealing.kind === 'purchase' || dealing.kind === 'saleReturn';
  return isOutward ? dealing.paidPaisa : -dealing.paidPaisa;
}
