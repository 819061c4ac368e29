import { due } from '../../test/support/phones';
import type { Handset } from '../support/handset';
import { expect, newShop, shopWithKarim, test } from '../support/test';

async function record(app: Handset, direction: 'Gave' | 'Got', amount: string) {
  await app.tap(direction);
  await app.fill('Amount', amount);
  await app.tap('Save');
}

test('check 1: a fresh account asks for a first contact, and its totals are zero', async ({
  open,
}) => {
  const app = await open(await newShop());
  await app.sees('Add your first contact');
  await app.seesFigure('You will get ৳0.00');
  await app.seesFigure('You will give ৳0.00');
  await app.shot('home-empty');
});

test('check 2: Gave ৳500 and Got ৳200 leave ৳300 to get', async ({ open }) => {
  const app = await open((await shopWithKarim()).shop);
  await app.tap(/^Karim/);
  await record(app, 'Gave', '500');
  await record(app, 'Got', '200');
  await app.seesFigure('You will get ৳300.00');
  await app.shot('ledger');
});

test('check 3: deleting the Got brings the balance back to ৳500', async ({ open }) => {
  const app = await open((await shopWithKarim()).shop);
  await app.tap(/^Karim/);
  await record(app, 'Gave', '500');
  await record(app, 'Got', '200');
  await app.tap(/৳200\.00.*Got/);
  await app.sees('Amount');
  await app.shot('entry');
  await app.tap('Delete entry');
  await app.shot('confirm');
  await app.tap('Delete');
  await app.seesFigure('You will get ৳500.00');
});

test('check 10: an offline entry shows the banner, and syncs on reconnecting', async ({ open }) => {
  const { shop, karim } = await shopWithKarim();
  const app = await open(shop);
  await app.tap(/^Karim/);
  await app.setOffline(true);
  await record(app, 'Gave', '75');
  await app.sees('Offline — will sync');
  await app.sees('Not synced');
  await app.shot('offline');

  await app.setOffline(false);
  await app.misses('Offline — will sync');
  await app.misses('Not synced');
  await shop.sync.once();
  expect(due(shop, karim)).toBe(75);
});
