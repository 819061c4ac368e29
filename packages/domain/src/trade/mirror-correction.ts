import { MAX_ITEMS } from '../documents/base';
import { baseQtyOf, type BillItem } from '../documents/bill';
import { type BookDocument, isBill } from '../documents/document';
import type { Reversal } from '../documents/entry';
import { type GoodsReturn, type ReturnItem } from '../documents/goods-return';
import { paymentOf } from '../documents/payment';
import { oppositeDirection } from '../ledger/direction';
import { scale } from '../money/arithmetic';
import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import { scaleRatio } from '../stock/unit-ratio';
import type { LineMatch } from './answers';
import { type CorrectedDocument, leftToReturn } from './corrections';
import { pairByTotal } from './line-places';
import { receiverFieldsOf, type ReceiverPlacement } from './mirror';
import type { ReturnTerms, ReversalTerms } from './terms';
import { placeOnTwin, qtyOnTwin } from './twins';

export function mirrorReversal(terms: ReversalTerms, placement: ReceiverPlacement): Reversal {
  const { kind, amountPaisa, correctsId } = terms;
  const direction = oppositeDirection(terms.direction);
  return { ...receiverFieldsOf(terms, placement), kind, direction, amountPaisa, correctsId };
}

/** A line index that no bill has, for returned goods that match none of the receiver's lines. */
const NO_LINE = MAX_ITEMS;

/** The lines of a partner's return that moved the balance and no stock. */
export function offBillItems({ items }: GoodsReturn): ReturnItem[] {
  return items.filter(({ itemIndex }) => itemIndex === NO_LINE);
}

interface BothSides {
  author: CorrectedDocument;
  receiver: CorrectedDocument;
  receiverProducts: ReadonlyMap<string, Product>;
}

/**
 * The receiver's side of a return. Each side counts in its own units, so a quantity crosses as a
 * share of what is left of the line. A receiver with neither that bill nor its twin takes
 * the amounts alone.
 */
export function mirrorReturn(
  terms: ReturnTerms,
  sides: BothSides,
  placement: ReceiverPlacement,
): GoodsReturn {
  const { original } = sides.receiver;
  const authorLeft = leftToReturn(sides.author);
  const receiverLeft = leftToReturn(sides.receiver);
  const places = pairLines(sides.author.original, original);
  const bill = original && isBill(original) ? original : undefined;
  const unitOf = (line: BillItem): string =>
    sides.receiverProducts.get(line.productId ?? '')?.unit ?? line.unit;

  function onTwinBill(item: ReturnTerms['items'][number]): ReturnItem {
    const itemIndex = (bill && placeOnTwin(item, bill, receiverLeft)) ?? NO_LINE;
    const [mine, line] = [receiverLeft[itemIndex], bill?.items[itemIndex]];
    if (!mine?.qty || !line) return { ...item, itemIndex: NO_LINE };
    const qty = qtyOnTwin(item, mine, unitOf(line));
    mine.qty -= qty;
    mine.totalPaisa -= item.totalPaisa;
    return { ...item, itemIndex, productId: line.productId, unit: unitOf(line), qty };
  }

  function onSharedBill(item: ReturnTerms['items'][number]): ReturnItem {
    const itemIndex = places[item.itemIndex] ?? NO_LINE;
    const theirs = authorLeft[item.itemIndex];
    const mine = receiverLeft[itemIndex];
    const line = bill?.items[itemIndex];
    if (!theirs?.qty || !mine?.qty || !line) return { ...item, itemIndex: NO_LINE };

    // A share of the author's rounded quantity would be a little off, so their ratio is used instead.
    const ratio =
      item.qty < theirs.qty && !bill?.hasOwnLines && terms.billed?.items[item.itemIndex]?.ratio;
    const qty = ratio
      ? Math.min(
          mine.qty,
          baseQtyOf({ qty: item.qty, ...scaleRatio({ factor: ONE }, line, ratio) }),
        )
      : scale(mine.qty, item.qty, theirs.qty);
    theirs.qty -= item.qty;
    mine.qty -= qty;
    return { ...item, itemIndex, productId: line.productId, unit: unitOf(line), qty };
  }

  const isTwin = terms.privateBill && bill?.linkState !== 'accepted';
  const items = terms.items.map(isTwin ? onTwinBill : onSharedBill);
  const deliveredAt = original?.occurredAt ?? terms.occurredAt;
  const correctsId = isTwin && bill ? bill.id : terms.correctsId;
  return { ...withItems(terms, items, placement), correctsId, deliveredAt };
}

interface Matching {
  matches: readonly LineMatch[];
  products: ReadonlyMap<string, Product>;
}

/** The receiver's side of a return without a bill. */
export function mirrorReturnWithoutBill(
  terms: ReturnTerms,
  matching: Matching,
  placement: ReceiverPlacement,
): GoodsReturn {
  const items = terms.items.map((line, itemIndex): ReturnItem => {
    const { name, totalPaisa, reason } = line;
    return { itemIndex, name, totalPaisa, reason, ...matchedGoods(line, itemIndex, matching) };
  });
  return withItems(terms, items, placement);
}

/** A partner's returned line in the user's own product and unit. Unmatched, it moves no stock. */
export function matchedGoods(
  { unit, qty }: ReturnTerms['items'][number],
  itemIndex: number,
  { matches, products }: Matching,
): Pick<ReturnItem, 'productId' | 'unit' | 'qty'> {
  const match = matches.find((each) => each.itemIndex === itemIndex);
  const product = match && products.get(match.productId);
  if (!product) return { productId: undefined, unit, qty };
  return { productId: product.id, unit: product.unit, qty: baseQtyOf({ ...match, qty }) };
}

function withItems(
  terms: ReturnTerms,
  items: ReturnItem[],
  placement: ReceiverPlacement,
): GoodsReturn {
  const { totalPaisa } = terms;
  return {
    ...receiverFieldsOf(terms, placement),
    kind: terms.kind === 'saleReturn' ? 'purchaseReturn' : 'saleReturn',
    items,
    totalPaisa,
    ...paymentOf(terms),
  };
}

/** For each of the author's lines, the receiver's line for the same goods. */
function pairLines(author?: BookDocument, receiver?: BookDocument): (number | undefined)[] {
  if (!author || !receiver || !isBill(author) || !isBill(receiver)) return [];
  if (!author.hasOwnLines && !receiver.hasOwnLines) return author.items.map((_, index) => index);
  return pairByTotal(author, receiver);
}
