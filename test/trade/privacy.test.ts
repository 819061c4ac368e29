import { expect, test } from 'vitest';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { addProduct, changeProduct } from '@/services/stock/products';
import { acceptProposal, rejectProposal } from '@/services/trade/answers';
import { publishCatalog } from '@/services/trade/catalogs';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { openMarket } from '../support/market';
import {
  enter,
  link,
  type Phone,
  refusalCodes,
  stateOf,
  syncAll,
  taka,
  units,
} from '../support/phones';
import { proposalOn } from '../support/proposals';
import { linkedPair, order, recordBill } from './bazar';
import { sendBack } from './bills';

const market = openMarket();

/** Every field that may cross between partners. A new one fails this test until it is listed. */
const CROSSING = `id linkId contactId role status revision updatedAt terms history action by at note
  kind date occurredAt reference receiptNo items discountPaisa totalPaisa paidPaisa mode direction
  amountPaisa correctsId name unit qty freeQty unitPricePaisa itemKey receiverKey baseUnit factor
  barcode itemIndex reason billed hasOwnLines partnerName partnerPhone partnerHasCatalog isStartAgreed
  mobilePaisa freeUnit freePerUnit factorPer ratio isAnswered isAccepting dueOn orderId privateBill
  fetchedAt edition productId category offers pricePaisa barcodes code message current`.split(
  /\s+/,
);

function fieldsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return [
    ...(Array.isArray(value) ? [] : Object.keys(value)),
    ...Object.values(value).flatMap(fieldsIn),
  ];
}

/** All that a user can fetch or provoke about a link: their books, each read, and each refusal. */
async function fetchAllVisible(user: Phone, linkId: string) {
  const pull = await market.call(user, 'GET', '/sync/pull?since=0');
  expect(pull.body.cursor).toBe(pull.body.head);
  const shared = pull.body.changes.filter(({ type }) => type === 'proposal' || type === 'link');
  const crossing = [await market.call(user, 'GET', `/links/${linkId}/catalog`)];
  for (const { record } of shared.filter(({ type }) => type === 'proposal')) {
    for (const route of ['accept', 'reject', 'request-change', 'cancel']) {
      crossing.push(
        await market.call(user, 'POST', `/links/orders/${record.id}/${route}`, { revision: 99 }),
      );
    }
  }
  const sums = [
    await market.call(user, 'GET', `/links/${linkId}/starting-balance`),
    await market.call(user, 'POST', '/links/checks', { linkIds: [linkId] }),
  ];
  expect(sums.map(({ status }) => status)).toEqual([200, 200]);
  return {
    bytes: [pull, ...crossing, ...sums]
      .map(({ text, headers }) => text + [...headers].join())
      .join(),
    fields: fieldsIn([shared.map(({ record }) => record), crossing.map(({ body }) => body)]),
  };
}

function tap(phone: Phone) {
  const heard: unknown[] = [];
  phone.network = async (call, deliver) => {
    const reply = await deliver(call);
    heard.push(structuredClone(reply));
    return reply;
  };
  return heard;
}

test('no byte that a partner receives holds a cost, stock, profit, unpublished product or other contact', async () => {
  const { shop, supplier, supplierId, shopId, linkId, rice, oil, ownRice, ownOil } =
    await linkedPair(market.shop);
  const heard = new Map([shop, supplier].map((phone) => [phone, tap(phone)]));
  const secrets = new Map([shop, supplier].map((phone) => [phone, new Set<string | number>()]));
  const keep = (phone: Phone, ...values) =>
    values.forEach((value) => secrets.get(phone).add(value));

  const rival = await market.shop('Rival Store');
  const rivalLink = await link(rival, supplier);
  keep(supplier, 'Rival Store', rival.phone, rival.userId, rivalLink.shopId);
  keep(supplier, await order(rival, rivalLink.supplierId, [[rice, 'sack', 7]]));
  await rival.sync.once();
  for (const [phone, contactId, mark] of [
    [shop, supplierId, 'A'],
    [supplier, shopId, 'B'],
  ] as const) {
    const hidden = await addProduct(phone, {
      name: `Hidden ${mark}`,
      salePricePaisa: 100,
      barcodes: [`CODE-${mark}`],
    });
    const other = await addContact(phone, { name: `Debtor ${mark}`, type: 'customer' });
    await enter(phone, other, 'gave', 10, { note: `Private note ${mark}` });
    await changeContact(phone, contactId, { name: `Nickname ${mark}` });
    keep(
      phone,
      hidden.id,
      hidden.name,
      `CODE-${mark}`,
      other,
      `Debtor ${mark}`,
      `Private note ${mark}`,
    );
    keep(phone, `Nickname ${mark}`, contactId, phone.userId);
  }
  await publishCatalog(shop, true);
  await changeProduct(
    supplier,
    rice.id,
    { sku: 'SKU-77', lowStockAt: 313_000 },
    { qty: 1_537_000, unitCostPaisa: 6431 },
  );
  await changeProduct(supplier, oil.id, {}, { qty: 977_000, unitCostPaisa: 15_873 });
  await changeProduct(
    shop,
    ownOil.id,
    { salePricePaisa: 19_137 },
    { qty: 419_000, unitCostPaisa: 16_651 },
  );
  keep(supplier, 'SKU-77', 313_000, 6431, 6431 * 50, 15_873, 15_873 * 12, 15_873 * 2);
  keep(shop, 19_137, 16_651, ownRice.id, ownRice.name);

  async function settle() {
    await syncAll(shop, supplier);
    for (const [phone, products] of [
      [supplier, [rice, oil]],
      [shop, [ownOil]],
    ] as const) {
      for (const { id } of products) {
        const { stockQty, costMilliPaisa } = stateOf(phone).stock.get(id);
        keep(phone, stockQty, costMilliPaisa);
      }
    }
    keep(supplier, stateOf(supplier).totals.get('all')?.marginPaisa || 'no profit yet');
  }
  async function step(phone: Phone, id: string, move) {
    await settle();
    await move(phone, await proposalOn(phone, id));
    await settle();
  }

  const ordered = await order(shop, supplierId, [
    [rice, 'sack', 4],
    [oil, 'carton', 2],
  ]);
  const items = [{ itemIndex: 0, qty: units(3), unitPricePaisa: taka(3450) }];
  await step(supplier, ordered, (phone, proposal) => requestChange(phone, proposal, { items }));
  await step(shop, ordered, takeRequestedEdits);
  await step(supplier, ordered, acceptProposal);
  await step(
    supplier,
    await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 5], 172, 100),
    acceptProposal,
  );
  await step(
    shop,
    await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400),
    rejectProposal,
  );
  await step(shop, await enter(supplier, shopId, 'got', 500, { mode: 'cash' }), acceptProposal);
  const sold = await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040);
  await step(shop, sold, acceptProposal);
  const returned = await sendBack(supplier, sold, 0, 2, 'damaged');
  await step(shop, returned, acceptProposal);

  for (const [listener, owner] of [
    [shop, supplier],
    [supplier, shop],
  ]) {
    expect(refusalCodes(listener)).toEqual([]);
    const { bytes, fields } = await fetchAllVisible(listener, linkId);
    const all = bytes + JSON.stringify(heard.get(listener));
    const isHeard = (secret: string | number) =>
      typeof secret === 'string'
        ? all.includes(secret)
        : new RegExp(`(?<![\\w-])-?${secret}(?![\\w-])`).test(all);
    expect([...secrets.get(owner)].filter(isHeard)).toEqual([]);
    expect(fields.filter((field) => !CROSSING.includes(field))).toEqual([]);
    // The same search does find a user's own secrets in their own books.
    expect([...secrets.get(listener)].filter(isHeard).length).toBeGreaterThan(10);
  }
});

test('a catalogue that is switched off lists nothing, and takes no order', async () => {
  const { shop, supplier, supplierId, linkId, rice } = await linkedPair(market.shop);
  await publishCatalog(supplier, false);
  await changeProduct(supplier, rice.id, { name: 'Renamed in private' });
  await supplier.sync.once();
  const id = await order(shop, supplierId, [[rice, 'sack', 1]]);
  await shop.sync.once();

  expect((await market.call(shop, 'GET', `/links/${linkId}/catalog`)).body.items).toEqual([]);
  expect((await proposalOn(shop, id)).history.at(-1)).toMatchObject({
    action: 'reprice',
    terms: { totalPaisa: 0 },
  });
  expect((await fetchAllVisible(shop, linkId)).bytes).not.toContain('Renamed in private');
});

test('a note from a phone that had not heard of the link stays private through an edit', async () => {
  const [shop, supplier] = [await market.shop(), await market.shop('Haji Traders')];
  const supplierId = await addContact(shop, {
    name: 'Haji',
    phone: supplier.phone,
    type: 'supplier',
  });
  await shop.sync.once();
  const unaware = await market.phoneOf(shop);
  const { linkId } = await link(shop, supplier, { supplierId });
  const id = await enter(unaware, supplierId, 'gave', 500, { note: 'He overcharges' });
  await syncAll(unaware, supplier);
  await requestChange(supplier, await proposalOn(supplier, id), { amountPaisa: taka(450) });
  await syncAll(supplier, shop);
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await syncAll(shop, supplier);

  expect(await proposalOn(supplier, id)).toMatchObject({
    revision: 2,
    terms: { amountPaisa: taka(450) },
  });
  expect((await fetchAllVisible(supplier, linkId)).bytes).not.toContain('overcharges');
});
