import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { areRivalDeliveries } from '@jorakhata/domain/trade/deliveries/clash';
import { or } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import { stores } from '../books/stores';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';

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
  return new Map(
    bills
      .filter((bill) => stored.some((other) => areRivalDeliveries(bill, other)))
      .map(({ id }) => [id, refusal]),
  );
}
