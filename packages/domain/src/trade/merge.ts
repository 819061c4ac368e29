import type { Bill, BillItem } from '../documents/bill';
import { isAgreed } from '../documents/document';
import { withSellersDate } from '../documents/expiry';
import type { GoodsReturn } from '../documents/goods-return';
import { entryPaidAs, paidLike, paymentIn } from '../documents/payment';
import type { LineMatch } from './answers';
import type { PairSide, RecordPair } from './duplicates';
import { pricedAt, scaledTo } from './mirror-version';
import { previewDocuments } from './preview';
import { withTotalOf } from './received-correction';
import {
  commonParts,
  haveRivalFigures,
  isFromBeforeLink,
  isMergeable,
  type MergeableDocument,
  splitPartIn,
} from './record-parts';
import { goodsOnBoth, haveSameGoods } from './same-goods';
import type { Terms } from './terms';

/** What "same" does with two records. */
export interface MergePlan {
  /** The record that stands in both books. The other gives up what the two have in common. */
  kept: PairSide;
  /** Whether the partner must say "same" too, as nobody changes an agreed balance alone. */
  needsPartner: boolean;
}

/** `right` is the record whose amounts the user vouches for, where the two differ. */
export function planMerge(pair: RecordPair, right: PairSide): MergePlan {
  const kept = keptSide(pair, right);
  const dropped = pair[otherSide(kept)];
  if (pair[kept].linkState === 'accepted') return { kept, needsPartner: isAgreed(dropped) };
  const replacesAgreed = isAgreed(dropped) && haveRivalFigures(pair.own, pair.theirs);
  return { kept, needsPartner: kept === 'own' || replacesAgreed };
}

export function otherSide(side: PairSide): PairSide {
  return side === 'own' ? 'theirs' : 'own';
}

function keptSide(pair: RecordPair, right: PairSide): PairSide {
  const { own, theirs } = pair;
  if (own.kind !== theirs.kind) {
    const withGoods = own.kind === 'entry' ? 'theirs' : 'own';
    // Such a bill gives up its payment: it then stays private, or stops counting the cash twice.
    const yieldsPayment =
      isFromBeforeLink(pair[withGoods]) ||
      (withGoods === 'own' && own.linkState === 'waiting' && theirs.linkState === 'accepted');
    const isPayment = !commonParts(own, theirs).includes('goods');
    return isPayment && yieldsPayment ? otherSide(withGoods) : withGoods;
  }
  if (haveRivalFigures(own, theirs)) return right;
  return standing(own) > standing(theirs) ? 'own' : 'theirs';
}

/** Ranks a record by how much its removal would change the books. The higher one survives a merge. */
function standing(document: MergeableDocument): number {
  if (document.linkState === 'accepted') return paymentIn(document).paidPaisa > 0 ? 3 : 2;
  return isFromBeforeLink(document) ? 0 : 1;
}

/** A partner's record that the user has not accepted, as the user's books would hold it. */
export function asReceived(
  terms: Terms,
  matches: readonly LineMatch[],
  fields: Pick<MergeableDocument, 'id' | 'linkState'>,
): MergeableDocument | undefined {
  const [previewed] = previewDocuments(terms, { matches, products: new Map() });
  return isMergeable(previewed?.document) ? { ...previewed.document, ...fields } : undefined;
}

/** The survivor of a merge, paid in the way that the user's own record says. */
export function withOwnPayment(
  survivor: MergeableDocument,
  own: MergeableDocument,
): MergeableDocument {
  if (splitPartIn(own, survivor) ?? splitPartIn(survivor, own)) return survivor;
  const [agreed, way] = [paymentIn(survivor), paymentIn(own)];
  if (survivor.kind === 'entry') return entryPaidAs(survivor, way);
  if (agreed.paidPaisa === 0 || way.paidPaisa === 0) return survivor;
  return { ...survivor, ...paidLike(way, agreed.paidPaisa) };
}

/** The survivor of a merge with the lines of the user's own bill, at the agreed prices. */
export function withOwnLines(survivor: Bill, own: Bill): Bill {
  const movesStock = own.items.some((item) => item.productId ?? item.partnerItem);
  const isMiscounted =
    own.totalPaisa !== survivor.totalPaisa &&
    survivor.items.every((item) => item.productId) &&
    !haveSameGoods(own, survivor);
  if (!movesStock || isMiscounted) return survivor;
  const { items, discountPaisa, occurredAt } = atPricesOf(survivor, own);
  const agreed = new Map(survivor.items.map((item) => [item.productId, item]));
  const dated = items.map((item) => withSellersDate(item, agreed.get(item.productId)));
  return { ...survivor, items: dated, discountPaisa, occurredAt, hasOwnLines: true };
}

/** Each line takes the right price of its goods. Lines that do not pair share the right total. */
function atPricesOf(right: Bill, own: Bill): Bill {
  if (right.totalPaisa === own.totalPaisa) return own;
  const items: BillItem[] = [];
  for (const goods of goodsOnBoth(own, right)) {
    const [[item], [line]] = [goods.own, goods.theirs];
    if (!item || !line || goods.own.length + goods.theirs.length > 2)
      return scaledTo(own, right.totalPaisa);
    items.push(item.totalPaisa === line.totalPaisa ? item : pricedAt(item, line.totalPaisa));
  }
  return { ...own, items, discountPaisa: right.discountPaisa };
}

/** The survivor of a merge with the bill, goods and reasons of the user's own return. */
export function withOwnGoods(survivor: GoodsReturn, own: GoodsReturn): GoodsReturn {
  const { items, correctsId, occurredAt, deliveredAt } = withTotalOf(survivor, own);
  return { ...survivor, items, correctsId, occurredAt, deliveredAt };
}
