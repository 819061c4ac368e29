import { isUndone } from '../../documents/base';
import type { Bill, BillItem } from '../../documents/bill';

const goodsOf = ({ productId, name }: BillItem): string => productId ?? name;

/**
 * Whether two bills may be one delivery written twice: they bring the same goods of one order, and
 * neither phone knew of the other's. An order that was accepted whole is its own delivery.
 */
export function areRivalDeliveries(written: Bill, stored: Bill): boolean {
  const { id, orderId, knownDeliveryIds } = written;
  if (!orderId || isUndone(written) || isUndone(stored)) return false;
  if (stored.orderId !== orderId && stored.id !== orderId) return false;
  if (knownDeliveryIds?.includes(stored.id) || stored.knownDeliveryIds?.includes(id)) return false;
  const delivered = new Set(stored.items.map(goodsOf));
  return written.items.some((item) => delivered.has(goodsOf(item)));
}
