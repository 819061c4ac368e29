import { isAmountOnly } from '../counter/line';
import { isInEffect } from '../documents/base';
import type { Bill } from '../documents/bill';
import type { Correction, EntryOrBill } from '../documents/correction';
import { isBill, isLinked, isReturn, type PartyDocument } from '../documents/document';
import {
  type GoodsReturn,
  portionOf,
  returnablePortions,
  type ReturnItem,
} from '../documents/goods-return';
import { balanceChangeOf, postedChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import { compareText } from '../text/order';
import { linePlaces } from './line-places';

/** A document as it is stored, and as a correction leaves it. */
export interface Rewrite {
  from: PartyDocument;
  to: PartyDocument;
}

/**
 * All that a correction changes in one side's books, given the documents there that point to the
 * original. Undefined if more has been returned than the right version holds.
 */
export function rewritesFor(
  { id, before, after }: Pick<Correction, 'id' | 'before' | 'after'>,
  followers: readonly PartyDocument[],
): Rewrite[] | undefined {
  const returns = followers.filter(isInEffect).filter(isReturn);
  const repriced = isBill(before) && isBill(after) ? repriceReturns(before, after, returns) : [];
  if (!repriced) return undefined;

  // Whatever the right version says, it stays the same record, in the same ledger.
  const { contactId = '', linkId, linkState, recordedBy, reversedById, deleted } = before;
  const identity = {
    id: before.id,
    contactId,
    linkId,
    linkState,
    recordedBy,
    reversedById,
    deleted,
    ...(isBill(before) && before.orderId && { orderId: before.orderId }),
  };
  const to: EntryOrBill = { ...after, ...identity, correctedById: id };
  return [{ from: before, to }, ...repriced, ...replaceDifferences(id, followers)];
}

/** A Gave or Got for a bare difference is replaced by the right version, which says it all. */
export function replaceDifferences(id: string, followers: readonly PartyDocument[]): Rewrite[] {
  return followers
    .filter((each) => each.kind === 'entry' && isInEffect(each))
    .map((from) => ({
      from,
      to: isLinked(from) ? { ...from, reversedById: id } : { ...from, deleted: true },
    }));
}

/** An agreed document keeps its ledger line, as the correction posts the difference. */
export function rewritten({ from, to }: Rewrite): PartyDocument {
  const isAltered = to.correctedById !== undefined || balanceChangeOf(to) !== balanceChangeOf(from);
  return isLinked(from) && isAltered ? { ...to, postedPaisa: postedChangeOf(from) } : to;
}

/** What the correction posts to the ledger. */
export function differenceOf(
  rewrites: readonly Rewrite[],
  countedIds: readonly string[] = [],
): Paisa {
  const counted = (each: PartyDocument): Paisa => (isInEffect(each) ? balanceChangeOf(each) : 0);
  const posted = rewrites.filter(({ from }) => isLinked(from) && !countedIds.includes(from.id));
  return sumOf(posted, ({ from, to }) => counted(to) - counted(from));
}

/** Earlier returns as they would have been from the right bill. What was refunded stays as paid. */
export function repriceReturns(
  before: Bill,
  after: Bill,
  returns: readonly GoodsReturn[],
): Rewrite[] | undefined {
  if (returns.length === 0) return [];
  const places = linePlaces(before.items, after.items, (item) => item.productId ?? item.name);
  const left = returnablePortions(after, []);

  function reprice(item: ReturnItem): ReturnItem | undefined {
    // A partner's return that matched no line has no price here to follow.
    if (item.itemIndex >= places.length) return item;
    const itemIndex = places[item.itemIndex] ?? -1;
    const [line, rest] = [after.items[itemIndex], left[itemIndex]];
    if (!line || !rest?.qty || item.qty > rest.qty) return undefined;
    const isByAmount = isAmountOnly(line) && item.qty < rest.qty;
    const { totalPaisa } = isByAmount ? item : portionOf(rest, item.qty);
    rest.qty -= item.qty;
    rest.totalPaisa -= totalPaisa;
    return rest.totalPaisa < 0 ? undefined : { ...item, itemIndex, totalPaisa };
  }

  const rewrites: Rewrite[] = [];
  let leftPaisa = after.totalPaisa;
  for (const from of [...returns].sort((a, b) => compareText(a.id, b.id))) {
    const items = from.items.flatMap((item) => reprice(item) ?? []);
    const totalPaisa = sumOf(items, (item) => item.totalPaisa);
    leftPaisa -= totalPaisa;
    if (items.length < from.items.length || leftPaisa < 0) return undefined;
    rewrites.push({ from, to: { ...from, items, totalPaisa, deliveredAt: after.occurredAt } });
  }
  return rewrites;
}
