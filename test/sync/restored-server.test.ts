import { expect, test } from 'vitest';
import { saveDocument, voidDocument } from '@/services/documents';
import { createGroup } from '@/services/groups/groups';
import { joinedGroups } from '@/services/groups/read-groups';
import { revokeLinks } from '@/services/ledger/statement-links';
import { restoreReviewItem, reviewItems } from '@/services/sync/review';
import { closeOrder, promiseOrder } from '@/services/trade/deliveries/orders';
import { shareLink } from '../../dev/acting/sharing';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { spend } from '../groups/mess';
import { backUp, restoreBackup } from '../support/database';
import { openMarket } from '../support/market';
import { addCustomer, due, enter, noNetwork, stateOf, syncAll } from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { linkedPair, order } from '../trade/bazar';
import { deliver, leftOf, onBoth } from '../trade/deliveries/round';

const market = openMarket();

/** The server forgets all that happens in `meanwhile`. */
async function lose(meanwhile) {
  const backup = await backUp(market.database.url);
  const outcome = await meanwhile();
  await restoreBackup(market.database.url, backup);
  return outcome;
}

async function shopWithKarim() {
  const shop = await market.shop();
  const karim = await addCustomer(shop);
  const entries = [await enter(shop, karim, 'gave', 500), await enter(shop, karim, 'gave', 70)];
  await shop.sync.once();
  return { shop, karim, entries };
}

test('a phone gives back what the server lost, and its unsent writes follow', async () => {
  const { shop, karim, entries } = await shopWithKarim();
  const salma = await lose(async () => {
    const id = await addCustomer(shop, 'Salma');
    await enter(shop, id, 'gave', 300);
    await enter(shop, karim, 'gave', 550, { id: entries[0] });
    await voidDocument(shop, entries[1]);
    await shop.sync.once();
    return id;
  });
  await enter(shop, salma, 'got', 100);
  await shop.sync.once();

  for (const phone of [shop, await market.phoneOf(shop)]) {
    expect([due(phone, karim), due(phone, salma)]).toEqual([550, 200]);
    expect(reviewItems(stateOf(phone))).toEqual([]);
  }
});

test('a phone notices the loss even after another has moved the server past its cursor', async () => {
  const { shop, karim } = await shopWithKarim();
  const other = await market.phoneOf(shop);
  await lose(() => enter(shop, karim, 'gave', 30).then(() => shop.sync.once()));
  for (let count = 0; count < 5; count++) await enter(other, karim, 'gave', 1);
  await other.sync.once();

  await syncAll(shop, other);
  expect([due(shop, karim), due(other, karim)]).toEqual([605, 605]);
});

test('a write that was taken and lost before any pull is kept for review', async () => {
  const { shop, karim } = await shopWithKarim();
  await enter(shop, karim, 'gave', 30);
  shop.network = (call, deliver) =>
    (call.method === 'GET' ? noNetwork : perfectNetwork)(call, deliver);
  await lose(() => shop.sync.once().catch(() => undefined));

  shop.network = perfectNetwork;
  await shop.sync.once();
  await restoreReviewItem(shop, reviewItems(stateOf(shop))[0]);
  await shop.sync.once();
  expect(due(await market.phoneOf(shop), karim)).toBe(600);
});

test('two phones that give back the same history leave it there once', async () => {
  const { shop, karim } = await shopWithKarim();
  const other = await market.phoneOf(shop);
  await lose(() => enter(shop, karim, 'gave', 30).then(() => syncAll(shop, other)));
  await syncAll(shop, other);
  expect([due(shop, karim), due(other, karim)]).toEqual([600, 600]);
  expect(reviewItems(stateOf(shop))).toEqual([]);
});

test('a lost linked payment is offered again, and the partner keeps a copy meanwhile', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const id = await lose(async () =>
    agree(shop, supplier, await enter(shop, supplierId, 'gave', 5000)),
  );

  await supplier.sync.once();
  expect(reviewItems(stateOf(supplier))).toMatchObject([
    { cause: 'cursorAhead', change: { record: { amountPaisa: 500_000 } } },
  ]);
  await agree(shop, supplier, id);
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([5000, -5000]);
});

test.for(['promise', 'order and promise'])(
  'after a lost %s, what is left is known and can be closed',
  async (what) => {
    const { shop, supplier, supplierId, shopId, rice } = await linkedPair(market.shop);
    const sync = () => syncAll(shop, supplier);
    const send = () => order(shop, supplierId, [[rice, 'sack', 4]]).finally(sync);
    const promise = async (id) =>
      promiseOrder(supplier, await proposalOn(supplier, id), supplier.clock.today());
    const keptId = what === 'promise' && (await send());
    const [id, bill] = await lose(async () => {
      const sentId = keptId || (await send());
      await promise(sentId);
      return [sentId, await agree(supplier, shop, await deliver(supplier, sentId, [3]))];
    });

    await sync();
    if (keptId) await promise(id);
    await agree(supplier, shop, bill);
    const left = () => [leftOf(shop, id), leftOf(supplier, id)];
    expect([left(), due(supplier, shopId)]).toEqual([onBoth(['1 sack']), 10_200]);
    for (const phone of [shop, supplier]) await closeOrder(phone, id);
    await sync();
    expect(left()).toEqual(onBoth([]));
  },
);

test('promising again keeps the note on the supplier’s own copy of the order', async () => {
  const { shop, supplier, supplierId, rice } = await linkedPair(market.shop);
  const sync = () => syncAll(shop, supplier);
  const id = await order(shop, supplierId, [[rice, 'sack', 4]]).finally(sync);
  const promise = async () =>
    promiseOrder(supplier, await proposalOn(supplier, id), supplier.clock.today()).then(sync);
  await lose(promise);
  await sync();
  await saveDocument(supplier, { ...(await documentOn(supplier, id)), note: 'Use the small van' });
  await sync();
  await promise();
  expect((await proposalOn(supplier, id)).status).toBe('promised');
  expect((await documentOn(supplier, id)).note).toBe('Use the small van');
  expect((await documentOn(shop, id)).note).toBeUndefined();
});

test('a lost revocation is made again', async () => {
  const { shop, karim } = await shopWithKarim();
  const { token } = await shareLink(shop, { contactId: karim });
  await shop.sync.once();
  await lose(() => revokeLinks(shop, { contactId: karim }).then(() => shop.sync.once()));
  await shop.sync.once();
  expect((await market.call(undefined, 'GET', `/s/${token}`)).text).toContain(
    'This link is no longer active',
  );
});

test('a lost group comes back with its members and expenses', async () => {
  const shop = await market.shop();
  await lose(async () => {
    await spend(shop, await createGroup(shop, 'Mess', ['Babul']), 600);
    await shop.sync.once();
  });
  await shop.sync.once();
  expect(joinedGroups(stateOf(await market.phoneOf(shop)))).toMatchObject([
    { group: { name: 'Mess' }, ownNetPaisa: 30_000 },
  ]);
});
