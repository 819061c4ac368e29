import { emptyCart } from '@jorakhata/domain/counter/cart';
import { billContentOf } from '@jorakhata/domain/counter/checkout';
import { returnableLines, returnContentOf, returnOfQty } from '@jorakhata/domain/counter/returning';
import { withTender } from '@jorakhata/domain/counter/settlement';
import { isInEffect } from '@jorakhata/domain/documents/base';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isReturn } from '@jorakhata/domain/documents/document';
import type { ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { Product } from '@jorakhata/domain/stock/product';
import type { DocumentInput } from '@/services/action';
import { saveDocument } from '@/services/documents';
import { correctDocument } from '@/services/trade/corrections';
import { lineOf } from '../../dev/acting/counter';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { packOf } from '../counter/counter';
import { type Phone, stateOf, taka, units } from '../support/phones';
import { correctedOn, documentOn } from '../support/proposals';

/** `per` is the base units in one of those that are traded. */
type Line = [product: Product, qty: number, price: number, per?: number];

/** A bill as the till would save it, with what was paid in cash. */
export function billOf(
  phone: Phone,
  kind: Bill['kind'],
  contactId: string | undefined,
  lines: Line[],
  paid = 0,
) {
  const items = lines.map(([product, qty, price, per]) =>
    lineOf(phone, product, {
      qty: units(qty),
      pricePaisa: taka(price),
      pack: per && packOf('sack', per),
    }),
  );
  const cart = withTender({ ...emptyCart(kind), contactId, items }, { tenderedPaisa: taka(paid) });
  const { id, date } = newIdAndDate(phone);
  return { ...billContentOf(cart, date), id, receiptNo: '1' };
}

export async function record(phone: Phone, input: DocumentInput) {
  await saveDocument(phone, input);
  return input.id;
}

/** Sends back base units of one line. Returns that still wait are not taken into account. */
export async function sendBack(
  phone: Phone,
  billId: string,
  itemIndex: number,
  qty: number,
  reason?: ReturnItem['reason'],
) {
  const { original, corrections } = await correctedOn(phone, billId);
  const lines = returnableLines(
    original,
    corrections.filter(isInEffect).filter(isReturn),
    stateOf(phone).product,
  );
  const line = lines.find((each) => each.itemIndex === itemIndex);
  const items = [returnOfQty(line, units(qty), reason)];
  return record(phone, {
    ...newIdAndDate(phone),
    ...returnContentOf(original, lines, { items, mode: 'credit' }),
  });
}

/** Sends the record with these fields put right. Gives the correction's id. */
export async function correct(phone: Phone, id: string, right: object) {
  return correctDocument(phone, { ...(await documentOn(phone, id)), note: undefined, ...right });
}

export async function correctLines(phone: Phone, id: string, lines: Line[]) {
  const { kind, contactId } = await documentOn(phone, id);
  const { items, totalPaisa } = billOf(phone, kind, contactId, lines);
  return correct(phone, id, { items, totalPaisa });
}
