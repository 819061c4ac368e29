import { withQty } from '@jorakhata/domain/counter/line';
import { returnableLines } from '@jorakhata/domain/counter/returning';
import { isInEffect } from '@jorakhata/domain/documents/base';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isAgreed, isBill } from '@jorakhata/domain/documents/document';
import { paymentFrom, paymentIn } from '@jorakhata/domain/documents/payment';
import { isMergeable, type MergeableDocument } from '@jorakhata/domain/trade/record-parts';
import assert from 'node:assert/strict';
import { returnsOf } from '@/services/counter/corrections';
import { voidDocument } from '@/services/documents';
import { correctDocument, reverseDocument } from '@/services/trade/corrections';
import { prepareDelivery } from '@/services/trade/deliveries/delivering';
import { readOrder } from '@/services/trade/deliveries/orders';
import { saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { Forms, type SaveWithContact } from '../truth/forms';
import { amountsIn, type Dealing, type SharedEvent } from '../truth/model/dealings';
import { isTrade, type Return, type Trade } from '../truth/model/events';
import { partOf } from '../truth/model/parts';
import { rightVersionOf, trueAnswer } from './judging';
import { type Meaning, meaningOf, recordsOn, type Sitting } from './pair';

/** Writes a new record in its usual form, or as a copy of a rejected bill. */
export async function write(
  sitting: Sitting,
  meaning: Meaning,
  typed: SharedEvent,
  copyOfId?: string,
): Promise<unknown> {
  const { pair, role, phone } = sitting;
  const save = saving(sitting, meaning);
  const forms = new Forms(pair[role].shop, phone.shop, save);
  if (isTrade(typed)) {
    const orderId = openOrderIdOf(sitting, meaning.dealing);
    if (copyOfId) return forms.copy(copyOfId, typed);
    if (orderId) return deliver(sitting, orderId, typed, save);
  }
  if (typed.kind === 'return' && !(await canReturn(sitting, meaning.dealing, typed))) {
    if (!pair.linkId) pair.returnsPutOff.push({ role, meaning, typed });
    else if (typed.purse && !(await isMoneyWritten(sitting, meaning.dealing)))
      await write(sitting, { ...meaning, part: 'money' }, partOf(typed, 'money'));
    return pair.around.count('returns that the form showed as made already');
  }
  return forms.write(typed);
}

/** Edits a record, or proposes its right version or its reversal if it is agreed. */
export async function putRight(sitting: Sitting, record: MergeableDocument): Promise<unknown> {
  const { pair, role, phone } = sitting;
  const meaning = await meaningOf(sitting, record.id);
  const right = await rightVersionOf(sitting, record.id, record);
  // A reversal needs the partner, so it waits for a link.
  if (isAgreed(record) && (!right || right.kind === 'return'))
    return pair.linkId && reverseDocument(phone.shop, record.id);
  if (
    !right ||
    (right.kind === 'return' && !(await canReturn(sitting, meaning.dealing, right, record.id)))
  )
    return voidDocument(phone.shop, record.id);

  const correct: SaveWithContact = (input) => {
    assert.ok(input.kind === 'entry' || input.kind === 'sale' || input.kind === 'purchase');
    return correctDocument(phone.shop, { ...input, correctedById: record.correctedById });
  };
  pair.around.count(isAgreed(record) ? 'records corrected' : 'records edited');
  const save = isAgreed(record) ? correct : saving(sitting, meaning);
  return new Forms(pair[role].shop, phone.shop, save).edit(record, right);
}

async function isMoneyWritten(sitting: Sitting, dealing: Dealing): Promise<boolean> {
  for (const record of (await recordsOn(sitting)).filter(isMergeable))
    if (paymentIn(record).paidPaisa && (await meaningOf(sitting, record.id)).dealing === dealing)
      return true;
  return false;
}

export async function billsOf(sitting: Sitting, delivery: Dealing | undefined): Promise<Bill[]> {
  const bills: Bill[] = [];
  for (const bill of (await recordsOn(sitting)).filter(isBill).filter(isInEffect))
    if ((await meaningOf(sitting, bill.id)).dealing === delivery) bills.push(bill);
  return bills;
}

/** Saves as the forms do, with true answers about the record's order and its doubles. */
function saving(sitting: Sitting, meaning: Meaning): SaveWithContact {
  return (input) => {
    const { pair, phone } = sitting;
    const orderId = !pair.meanings.has(input.id) && openOrderIdOf(sitting, meaning.dealing);
    const isDelivery = orderId && (input.kind === 'sale' || input.kind === 'purchase');
    pair.meanings.set(input.id, meaning);
    return saveAskingIfDuplicate(phone.shop, isDelivery ? { ...input, orderId } : input, (asked) =>
      trueAnswer(sitting, asked),
    );
  };
}

export function openOrderIdOf({ pair, phone }: Sitting, { order }: Dealing): string | undefined {
  return order && phone.state.openOrders.get(pair.orderIds.get(order) ?? '')?.order.id;
}

async function deliver(
  { phone: { shop } }: Sitting,
  orderId: string,
  trade: Trade,
  save: SaveWithContact,
): Promise<unknown> {
  const file = (await readOrder(shop.books, orderId)) ?? assert.fail('No such order');
  const items = trade.lines.map(({ product, qty, price }) => {
    const ordered = file.order.items.find(({ name }) => name === product);
    return withQty({ ...(ordered ?? assert.fail('Not ordered')), unitPricePaisa: price }, qty);
  });
  const { paid, mobile } = amountsIn(trade);
  return save(await prepareDelivery(shop, file, { items, payment: paymentFrom(paid, mobile) }));
}

/** Opens the return's bill. The form takes no more goods than its other returns have left. */
export async function canReturn(
  sitting: Sitting,
  { delivery }: Dealing,
  { trade, lines }: Return,
  editedId?: string,
): Promise<boolean> {
  const { pair, role, phone } = sitting;
  const [bill] = await billsOf(sitting, delivery);
  assert.ok(bill, `The ${role} has no bill to return goods from`);
  pair[role].shop.documentIds.set(trade, bill.id);
  const others = (await returnsOf(phone.shop.books, bill.id)).filter(({ id }) => id !== editedId);
  const offered = returnableLines(bill, others, phone.state.product);
  return lines.every(({ of, baseQty }) =>
    offered.some(({ item, left }) => item.name === of.product && left.qty >= baseQty),
  );
}
