import { daysBetween, shiftDay } from '@jorakhata/domain/calendar';
import { returnedGoodsOf, returnWithoutBill } from '@jorakhata/domain/counter/return-without-bill';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import type { Product } from '@jorakhata/domain/stock/product';
import { levelOf } from '@/database/selectors';
import { saveDocument } from '@/services/documents';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { type Phone, stateOf, taka, units } from '../support/phones';

export const inDays = (phone: Phone, days: number) => shiftDay(phone.clock.today(), days);

/** Units left of each date, as `[days from today, units]`. */
export const datesLeft = (phone: Phone, { id }: Product) =>
  (levelOf(stateOf(phone), id).batches ?? []).map(({ expiresOn, qty }) => [
    daysBetween(phone.clock.today(), expiresOn),
    qty / 1000,
  ]);

/** `expires` and `on` are days from today. With a contact it is on credit. */
export function buyDated(
  phone: Phone,
  product: Product,
  { qty, expires = undefined, on = 0, price = 50, contactId = undefined },
) {
  const line = lineOf(phone, product, { qty: units(qty), pricePaisa: taka(price) });
  const expiresOn = expires === undefined ? undefined : inDays(phone, expires);
  const details = { date: inDays(phone, on), contactId, mode: contactId ? 'credit' : 'cash' };
  return ringUp(phone, 'purchase', [{ ...line, expiresOn }], details);
}

export async function returnUnbilled(
  phone: Phone,
  kind: GoodsReturn['kind'],
  product: Product,
  { qty, reason = undefined, contactId = undefined },
) {
  const goods = returnedGoodsOf(
    kind,
    { product, level: levelOf(stateOf(phone), product.id) },
    units(qty),
    reason,
  );
  const content = returnWithoutBill({ kind, contactId }, [goods], {
    mode: contactId ? 'credit' : 'cash',
  });
  const document = { ...newIdAndDate(phone), ...content };
  await saveDocument(phone, document);
  return document.id;
}
