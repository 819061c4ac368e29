import { type Bill, billTotal } from '@jorakhata/domain/documents/bill';
import type { Dealing } from '@jorakhata/domain/documents/document';
import { portionOf, type ReturnItem } from '@jorakhata/domain/documents/goods-return';
import { profitOf } from '@jorakhata/domain/documents/totals';
import { leftToReturn } from '@jorakhata/domain/matching/corrections';
import { costOf } from '@jorakhata/domain/stock/level';
import { correctionsOf } from '@/database/history';
import { allTimeTotals, levelOf } from '@/database/selectors';
import { act, type DocumentInput } from '@/services/action';
import { saveDocument } from '@/services/documents';
import { acceptProposal } from '@/services/trade/answers';
import { type Phone, stateOf, syncAll, taka, units } from '../support/phones';

interface Stocked {
  name: string;
  unit: string;
  qty: number;
  cost?: number;
  price: number;
  carton?: [holds: number, price: number];
}

export async function stockUp(phone: Phone, { name, unit, qty, cost, price, carton }: Stocked) {
  const id = phone.clock.newId();
  const packs = carton
    ? [{ name: 'carton', factor: units(carton[0]), pricePaisa: taka(carton[1]), barcodes: [] }]
    : [];
  await act(phone, async (action) => {
    const listing = { barcodes: [], published: true, archived: false };
    await action.save('product', {
      id,
      name,
      unit,
      salePricePaisa: taka(price),
      packs,
      ...listing,
    });
    const items = [{ productId: id, qty: units(qty), unitCostPaisa: cost && taka(cost) }];
    await action.saveDocument({ ...today(phone), kind: 'count', items });
  });
  return id;
}

/** A new document's id and date. */
export const today = ({ clock }: Phone) => ({ id: clock.newId(), date: clock.today() });

/** `per` is the base units in one of those that are traded. */
type Line = [productId: string, qty: number, price: number, per?: number];

export function billOf(
  phone: Phone,
  kind: Bill['kind'],
  contactId: string | undefined,
  lines: Line[],
  paid = 0,
): DocumentInput<Bill> {
  const items = lines.map(([productId, qty, price, per = 1]) => {
    const { name, unit } = stateOf(phone).product.get(productId)!;
    const factor = units(per);
    const unitCostPaisa =
      kind === 'sale' ? costOf(levelOf(stateOf(phone), productId), factor) : undefined;
    const priced = { qty: units(qty), unitPricePaisa: taka(price), totalPaisa: taka(qty * price) };
    return { productId, name, unit: per === 1 ? unit : 'sack', factor, unitCostPaisa, ...priced };
  });
  const sum = { items, discountPaisa: 0 };
  const payment = { paidPaisa: taka(paid), mode: paid > 0 ? 'cash' : 'credit' } as const;
  return {
    ...today(phone),
    kind,
    contactId,
    receiptNo: '1',
    ...sum,
    totalPaisa: billTotal(sum),
    ...payment,
  };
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
  reason: ReturnItem['reason'] = 'returned',
) {
  const original = (await documentOn(phone, billId)) as Bill;
  const left = leftToReturn({ original, corrections: await correctionsOf(phone.books, billId) });
  const { productId, name } = original.items[itemIndex];
  const { unit } = stateOf(phone).product.get(productId!)!;
  const item = {
    itemIndex,
    productId,
    name,
    unit,
    reason,
    ...portionOf(left[itemIndex], units(qty)),
  };
  return record(phone, {
    ...today(phone),
    kind: `${original.kind}Return`,
    contactId: original.contactId,
    correctsId: billId,
    deliveredAt: original.occurredAt,
    items: [item],
    totalPaisa: item.totalPaisa,
    paidPaisa: 0,
    mode: 'credit',
  });
}

export const documentOn = async (phone: Phone, id: string) =>
  (await phone.books.read.get('document', id)) as Dealing;
export const proposalOn = async (phone: Phone, id: string) =>
  (await phone.books.read.get('proposal', id))!;

/** Delivers a proposal, accepts it, and lets both phones hear the result. */
export async function agree(author: Phone, receiver: Phone, id: string) {
  await syncAll(author, receiver);
  await acceptProposal(receiver, await proposalOn(receiver, id));
  await syncAll(receiver, author);
  return id;
}

export const stock = (phone: Phone, productId: string) =>
  levelOf(stateOf(phone), productId).stockQty / 1000;
export function cost(phone: Phone, productId: string) {
  const costPaisa = costOf(levelOf(stateOf(phone), productId));
  return costPaisa && costPaisa / 100;
}
export const profit = (phone: Phone) => profitOf(allTimeTotals(stateOf(phone))) / 100;
export const loss = (phone: Phone) => allTimeTotals(stateOf(phone)).lossPaisa / 100;
export const waiting = (phone: Phone) => [...stateOf(phone).openProposals.values()];
