import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { ledgerOf } from '@/database/history';
import { runAction } from '@/services/action';
import { acceptProposal } from '@/services/trade/answers';
import { unlink } from '@/services/trade/invitations';
import { checkMatches } from '@/services/trade/match-checks';
import { watchMatches } from '@/services/trade/watch-matches';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { newProduct, stockOf } from '../counter/counter';
import { query } from '../support/database';
import { openMarket } from '../support/market';
import {
  cash,
  due,
  enter,
  type Phone,
  refusalCodes,
  restart,
  stateOf,
  taka,
} from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { billOf, record } from './bills';
import { MATCHED, partners, strangers } from './pair';

const logged: string[] = [];
const market = openMarket({
  log: pino({ level: 'error' }, { write: (line) => logged.push(line) }),
});

/** Advances the phone's cursor but drops the pulled records. */
async function syncDroppingChanges(phone: Phone) {
  phone.network = async (call, deliver) => ({ ...(await deliver(call)), changes: [] });
  await phone.sync.once();
  phone.network = perfectNetwork;
}

async function missingAnAcceptance() {
  const pair = await partners(market);
  const id = await record(pair.shop, pair.purchase(800));
  await pair.sync();
  await acceptProposal(pair.supplier, await proposalOn(pair.supplier, id));
  await pair.supplier.sync.once();
  await syncDroppingChanges(pair.shop);
  expect(pair.debts()).toEqual([0, 6000]);
  return pair;
}

test('a phone that missed an acceptance repairs itself, and counts nothing twice', async () => {
  const { shop, supplierId, linkId, kilos, debts, badges } = await missingAnAcceptance();
  expect((await checkMatches(shop)).get(linkId)).toBe('repaired');
  expect([debts(), stockOf(shop, kilos), cash(shop), waiting(shop)]).toEqual([
    [6000, 6000],
    120,
    -800,
    [],
  ]);
  expect(await badges()).toEqual(MATCHED);
  expect(due(await restart(shop), supplierId)).toBe(-6000);
});

/** The shop's other phone does something that this one never hears of. */
async function missing(work: (pair: Awaited<ReturnType<typeof partners>>) => Promise<unknown>) {
  const pair = await partners(market);
  const deaf = await market.phoneOf(pair.shop);
  await work(pair);
  await syncDroppingChanges(deaf);
  expect((await checkMatches(deaf)).get(pair.linkId)).toBe('repaired');
  expect((await checkMatches(deaf)).get(pair.linkId)).toBe('confirmed');
  return deaf;
}

test('two missed entries that cancel out are found, and the cash is put right', async () => {
  const repaired = await missing(async ({ shop, supplier, supplierId }) => {
    await agree(shop, supplier, await enter(shop, supplierId, 'got', 500));
    await agree(shop, supplier, await enter(shop, supplierId, 'gave', 500, { mode: 'cash' }));
  });
  expect(cash(repaired)).toBe(-500);
});

test('a missed delivery that was paid in full is found, with the product that it made', async () => {
  const repaired = await missing(async ({ shop, supplier, shopId }) => {
    const salt = await newProduct(supplier, 'Salt', { unit: 'bag', stock: 9, price: 900 });
    const sale = billOf(supplier, 'sale', shopId, [[salt, 2, 900]], 1800);
    await agree(supplier, shop, await record(supplier, sale));
  });
  const salt = [...stateOf(repaired).product.values()].find(({ name }) => name === 'Salt')!;
  expect([stockOf(repaired, salt), cash(repaired)]).toEqual([2, -1800]);
  expect([...stateOf(repaired).mapping.values()]).toMatchObject([{ productId: salt.id }]);
});

test('a missed revision of a waiting entry is found', async () => {
  const { shop, supplier, shopId, sync } = await partners(market);
  const id = await enter(supplier, shopId, 'gave', 500);
  await sync();
  await enter(supplier, shopId, 'gave', 50, { id });
  await supplier.sync.once();
  await syncDroppingChanges(shop);
  await checkMatches(shop);
  expect(waiting(shop)).toMatchObject([{ terms: { amountPaisa: taka(50) } }]);
});

test('a phone that missed an unlink stops showing the link', async () => {
  const { shop, supplier, linkId } = await partners(market);
  await unlink(supplier, linkId);
  await supplier.sync.once();
  await syncDroppingChanges(shop);
  expect((await checkMatches(shop)).get(linkId)).toBe('repaired');
  expect(stateOf(shop).link.get(linkId)?.status).toBe('ended');
});

test('the watcher repairs after a sync, and then asks nothing until the link changes', async () => {
  const { shop, supplierId, debts } = await missingAnAcceptance();
  const report = vi.spyOn(shop.device.crashes, 'report').mockImplementation(() => undefined);
  const stop = watchMatches(shop);
  await shop.sync.once();
  await vi.waitFor(() => expect(report).toHaveBeenCalledOnce(), 10_000);
  expect(debts()).toEqual([6000, 6000]);

  const network = (shop.network = vi.fn(perfectNetwork));
  const checkCount = () =>
    network.mock.calls.filter(([{ path }]) => path === '/links/checks').length;
  await record(shop, {
    ...newIdAndDate(shop),
    kind: 'expense',
    category: 'rent',
    amountPaisa: 100,
    mode: 'cash',
  });
  await shop.sync.once();
  expect(checkCount()).toBe(0);
  await enter(shop, supplierId, 'gave', 5);
  await shop.sync.once();
  expect(checkCount()).toBe(1);
  stop();
});

test('a wrong summary is summed afresh, and writes made during the repair are kept and sent', async () => {
  const { shop, supplier, supplierId, link, sync } = await strangers(market);
  const old = await enter(shop, supplierId, 'got', 1000);
  const linkId = await link();
  await shop.books.transact((transaction, { balances }) =>
    transaction.set('balances', supplierId, { ...balances.get(supplierId)!, balancePaisa: 1 }),
  );
  shop.network = async (call, deliver) => {
    if (call.path.includes('/records')) {
      await enter(shop, supplierId, 'got', 1500, { id: old });
      await enter(shop, supplierId, 'gave', 300, { mode: 'cash' });
    }
    return deliver(call);
  };

  expect((await checkMatches(shop)).get(linkId)).toBe('repaired');
  expect([due(shop, supplierId), cash(shop)]).toEqual([-1500, -300]);
  await sync();
  expect(due(await market.phoneOf(shop), supplierId)).toBe(-1500);
  expect(waiting(supplier)).toMatchObject([{ terms: { amountPaisa: taka(300) } }]);
  expect((await checkMatches(shop)).get(linkId)).toBe('confirmed');
});

test('a record that only the phone has leaves the balance and is put up for review', async () => {
  const { shop, supplier, supplierId, debts } = await partners(market);
  const real = await documentOn(
    shop,
    await agree(shop, supplier, await enter(shop, supplierId, 'got', 70)),
  );
  const id = shop.clock.newId();
  await shop.books.transact((transaction) =>
    transaction.set('document', id, { ...real, id, version: 1 }),
  );
  expect(debts()).toEqual([140, 70]);
  await checkMatches(shop);
  expect([debts(), refusalCodes(shop)]).toEqual([[70, 70], ['notFound']]);
});

test('a ledger longer than a page is repaired whole', async () => {
  const { shop, supplierId: contactId, link } = await strangers(market);
  const entry = { kind: 'entry', source: 'manual', direction: 'got', mode: 'none' } as const;
  await runAction(shop, async (action) => {
    for (let count = 0; count < 1100; count++) {
      await action.saveDocument({ ...newIdAndDate(shop), ...entry, contactId, amountPaisa: 100 });
    }
  });
  await link();
  const ledger = await ledgerOf(shop.books, contactId);
  await shop.books.transact((transaction) => transaction.set('balances', contactId, undefined));
  await checkMatches(shop);
  expect([due(shop, contactId), refusalCodes(shop)]).toEqual([-1100, []]);
  expect(await ledgerOf(shop.books, contactId)).toEqual(ledger);
});

test('a phone that is merely behind, or ahead, is neither confirmed nor repaired', async () => {
  const { shop, supplier, supplierId } = await partners(market);
  await enter(shop, supplierId, 'gave', 10);
  expect((await checkMatches(shop)).size).toBe(0);
  await shop.sync.once();
  expect((await checkMatches(supplier)).size).toBe(0);
});

test('one paisa between the two books on the server takes the badge from both phones', async () => {
  const { shop, supplier, supplierId, linkId, badges } = await partners(market);
  await agree(shop, supplier, await enter(shop, supplierId, 'got', 70));
  expect(await badges()).toEqual(MATCHED);

  await query(
    market.database.url,
    'update documents set ledger_paisa = 7001, amount_paisa = 7001 where owner_id = $1 and link_id = $2',
    [supplier.userId, linkId],
  );
  await checkMatches(supplier);
  expect(await badges()).toEqual(['notAgreed', 'notAgreed']);
  expect(logged.at(-1)).toContain(linkId);
});

test('a stranger can neither check a link nor fetch its records', async () => {
  const { linkId } = await partners(market);
  const stranger = await market.shop();
  const checked = await market.call(stranger, 'POST', '/links/checks', { linkIds: [linkId] });
  const fetched = await market.call(stranger, 'GET', `/links/${linkId}/records`);
  expect([checked.body.links, fetched.status]).toEqual([[], 404]);
});
