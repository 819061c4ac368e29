import type { Bill } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { areRivalDeliveries } from '@jorakhata/domain/trade/deliveries/clash';
import {
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
} from '@jorakhata/domain/trade/duplicates';
import { or } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import { stores } from '../books/stores';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { findProposal } from './proposal.store';

/**
 * Two offline phones can each write the same delivery of an order. The one that arrived first
 * stands. Returns refusals for the new documents that came second, by id.
 */
export async function deliveryClashes(
  queries: Queries,
  ownerId: string,
  added: readonly BookDocument[],
): Promise<Map<string, Refusal>> {
  const bills = added.filter(isBill);
  const orderIds = [...new Set(bills.flatMap(({ orderId }) => orderId ?? []))];
  if (orderIds.length === 0) return new Map();

  const related = or(isAnyOf(documents.id, orderIds), isAnyOf(documents.orderId, orderIds));
  const rows = await stores.document.where(queries, ownerId, related);
  const stored = rows.map(({ record }) => record).filter(isBill);
  const refusal = new Refusal('alreadyDelivered', 'The order has a delivery that this one missed');
  const refusals = new Map<string, Refusal>();
  for (const bill of bills) {
    for (const rival of stored.filter((other) => areRivalDeliveries(bill, other)))
      if (!(await addsPaymentTo(queries, bill, rival))) refusals.set(bill.id, refusal);
  }
  return refusals;
}

/** Discarding such a bill would lose its payment, which "same" with the partner's bill keeps. */
async function addsPaymentTo(queries: Queries, own: Bill, theirs: Bill): Promise<boolean> {
  if (theirs.recordedBy !== 'partner' || own.paidPaisa <= theirs.paidPaisa) return false;
  const merged = mergedPartsOf([await findProposal(queries, theirs.id)]);
  return looksLikeDuplicate({ own, theirs }) && partsToMerge({ own, theirs }, merged).length > 0;
}
