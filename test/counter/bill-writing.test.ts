import { putLine } from '@jorakhata/domain/counter/cart';
import { freeGoodsOf, freeMeasuresOf } from '@jorakhata/domain/counter/free-goods';
import { amountLine } from '@jorakhata/domain/counter/line';
import { MAX_PAISA } from '@jorakhata/domain/money/amount';
import { describe, expect, test } from 'vitest';
import { listBillsByDay } from '@/services/counter/bill-days';
import { voidDocument } from '@/services/documents';
import { changeProduct } from '@/services/stock/products';
import { offlinePhone, taka, units } from '../support/phones';
import { costPrice, newProduct, openForm, packOf, sell, stockOf } from './counter';

describe('a kept cart', () => {
  async function keptWith(line, details = {}) {
    const phone = await offlinePhone();
    const sugar = await newProduct(phone, 'Sugar', { price: 130, ...details });
    (await openForm(phone, { kind: 'sale' })).add(sugar, line);
    const reopenAfter = async (change) => {
      await changeProduct(phone, sugar.id, change);
      return openForm(phone, { kind: 'sale' });
    };
    return { sugar, reopenAfter };
  }

  test('follows its product’s new price, name and unit', async () => {
    const { sugar, reopenAfter } = await keptWith({});
    const form = await reopenAfter({ salePricePaisa: taka(140), unit: 'kg', name: 'White sugar' });
    form.add(sugar);
    expect((await form.save()).items).toMatchObject([
      { name: 'White sugar', unit: 'kg', qty: units(2), totalPaisa: taka(280) },
    ]);
  });

  test('keeps a bargained price, which a new line does not take', async () => {
    const { sugar, reopenAfter } = await keptWith({ price: 125 });
    const form = await reopenAfter({ salePricePaisa: taka(140) });
    form.add(sugar);
    expect(form.cart().items.map(({ totalPaisa }) => totalPaisa)).toEqual([taka(125), taka(140)]);
  });

  test.each([
    [
      'resized',
      [packOf('sack', 25, 3100)],
      { unit: 'sack', factor: units(25), totalPaisa: taka(3100) },
    ],
    ['removed', [], { unit: 'kg', factor: units(1), qty: units(50), totalPaisa: taka(6200) }],
  ])('follows a pack that was %s', async (_, packs, line) => {
    const pack = packOf('sack', 50, 6200);
    const { reopenAfter } = await keptWith({ pack }, { unit: 'kg', packs: [pack] });
    expect((await reopenAfter({ packs })).cart().items).toMatchObject([line]);
  });

  test('follows a change that is made while it is open', async () => {
    const { reopenAfter } = await keptWith({});
    const form = await reopenAfter({});
    const stop = form.till.watchProducts();
    await reopenAfter({ salePricePaisa: taka(140) });
    stop();
    expect(form.cart().items).toMatchObject([{ totalPaisa: taka(140) }]);
  });
});

test('a carton of 24 for ৳588 with 4 packets free is 28 packets at ৳21', async () => {
  const phone = await offlinePhone();
  const pack = packOf('carton', 24);
  const biscuits = await newProduct(phone, 'Biscuits', {
    unit: 'packet',
    price: 30,
    packs: [pack],
  });
  const form = await openForm(phone, { kind: 'purchase' });
  const line = form.add(biscuits, { pack, price: 588 });
  const free = freeGoodsOf(line, units(4), freeMeasuresOf(line, biscuits)[0]);
  const { items } = await form.save(putLine(form.cart(), { ...line, ...free }));
  expect(items).toMatchObject([{ unit: 'carton', freeQty: units(4), freeUnit: 'packet' }]);
  expect([stockOf(phone, biscuits), costPrice(phone, biscuits)]).toEqual([28, 21]);
});

test('every receipt number is in the list: a refused bill takes none, and a voided one stays', async () => {
  const phone = await offlinePhone();
  const soap = await newProduct(phone, 'Soap', { price: 60 });
  const refused = await openForm(phone, { kind: 'purchase' });
  refused.till.add(amountLine('Goods', MAX_PAISA + 1));
  await expect(refused.save()).rejects.toThrow('amountTooLarge');
  await voidDocument(phone, (await sell(phone, soap)).id);
  const twice = await openForm(phone, { kind: 'sale' });
  twice.add(soap);
  await Promise.all([twice.save(), twice.save()]);
  await sell(phone, soap);

  const search = { kind: 'sale', query: '', limit: 60, depth: 1000 } as const;
  const [{ documents, totals }] = (await listBillsByDay(phone.books, search)).days;
  expect(documents.map(({ receiptNo, deleted }) => [receiptNo.split('-')[1], deleted])).toEqual([
    ['3', false],
    ['2', false],
    ['1', true],
  ]);
  expect(totals).toMatchObject({ saleCount: 2, salesPaisa: taka(120) });
});
