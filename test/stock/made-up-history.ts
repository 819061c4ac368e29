import { DAY_MS, shiftDay } from '@jorakhata/domain/calendar';
import { storePulled } from '@/database/local-records';
import type { Dice } from '../../dev/acting/dice';
import { offlinePhone, type Phone } from '../support/phones';

const OPENED_AT = Date.UTC(2026, 0, 20);
const PER_DAY = 12;

const KINDS = Object.entries({
  sale: 12,
  purchase: 4,
  saleReturn: 3,
  purchaseReturn: 2,
  count: 1,
  cost: 1,
  writeOff: 1,
  expense: 1,
}).flatMap(([kind, weight]) => Array(weight).fill(kind));

/** Every two documents share an event time. */
export function stampOf(number: number) {
  const occurredAt = OPENED_AT + Math.floor(number / 2) * ((2 * DAY_MS) / PER_DAY);
  const date = new Date(occurredAt).toISOString().slice(0, 10);
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { id, date, occurredAt, deleted: false };
}

export function billOf(
  kind: string,
  item: { totalPaisa: number },
  paidPaisa = item.totalPaisa,
  mode = 'cash',
) {
  const money = { totalPaisa: item.totalPaisa, discountPaisa: 0, paidPaisa, mode };
  return { kind, contactId: 'karim', items: [{ factor: 1000, ...item }], ...money };
}

/**
 * A shop's documents in the order that they happened. Stock often goes below zero, goods are sold
 * before they have a cost, some come free, and some expire.
 * Short goods are reported on the day of delivery.
 */
export function madeUpHistory(dice: Dice, length: number, products = ['rice', 'oil']) {
  const left = { saleReturn: [], purchaseReturn: [] };

  function contentOf(kind: string, stamp) {
    const [productId, qty] = [dice.pick(products), dice.int(1, 20_000)];
    const paid = (item) =>
      billOf(kind, item, dice.int(0, item.totalPaisa), dice.pick(['cash', 'mobile']));
    if (kind === 'sale' || kind === 'purchase') {
      const line = {
        productId: dice.percent(95) ? productId : undefined,
        qty: kind === 'sale' ? qty : 3 * qty,
      };
      const totalPaisa = dice.percent(8) ? 0 : Math.round((line.qty * dice.int(4000, 9000)) / 1000);
      left[`${kind}Return`].push({ ...line, totalPaisa, bill: stamp });
      const expiresOn = qty % 3 === 0 ? shiftDay(stamp.date, qty % 5) : undefined;
      return paid({ ...line, totalPaisa, expiresOn });
    }
    if (kind === 'count') return { kind, items: [{ productId, qty: qty - 2000 }] };
    if (kind === 'cost')
      return { kind: 'count', items: [{ productId, unitCostPaisa: dice.int(0, 9000) }] };
    if (kind === 'writeOff') return { kind, items: [{ productId, qty }] };

    const reason = dice.pick(['returned', 'short', 'damaged']);
    const isOpen = (line) => line.qty > 0 && (reason !== 'short' || line.bill.date === stamp.date);
    const line = dice.pick((left[kind] ?? []).filter(isOpen));
    if (!line) return { kind: 'expense', amountPaisa: qty, mode: 'cash' };
    const back = dice.percent(30) ? line.qty : dice.int(1, line.qty);
    const totalPaisa = Math.round((line.totalPaisa * back) / line.qty);
    line.qty -= back;
    line.totalPaisa -= totalPaisa;
    const item = { productId: line.productId, itemIndex: 0, qty: back, totalPaisa, reason };
    return { ...paid(item), correctsId: line.bill.id, deliveredAt: line.bill.occurredAt };
  }

  return Array.from({ length }, (_, number) => {
    const stamp = stampOf(number);
    return { ...stamp, ...contentOf(dice.pick(KINDS), stamp) };
  });
}

export function pull(phone: Phone, documents: object[]) {
  const changes = documents.map((record) => ({
    type: 'document',
    record: { ...record },
    version: 1,
  }));
  return phone.books.transact((transaction) => storePulled(transaction, changes));
}

/** A phone that got all the documents at once. */
export async function rebuiltFrom(documents: object[]) {
  const phone = await offlinePhone();
  await pull(phone, documents);
  return phone;
}
