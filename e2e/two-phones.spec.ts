import { shiftDay } from '@jorakhata/domain/calendar';
import { ledgerOf } from '@/database/history';
import { changeContact } from '@/services/ledger/contacts';
import { countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { newProduct } from '../test/counter/counter';
import { enter, stateOf, syncAll, units } from '../test/support/phones';
import { starting } from './support/handset';
import {
  anotherPhoneOf,
  expect,
  expectSynced,
  LOOKS,
  newShop,
  shopWithKarim,
  test,
} from './support/test';

/** Makes a change on the phone with no screen, and waits until the app has stored it. */
async function changeElsewhere(app, shop, change) {
  const cursors = [];
  app.page.on('request', (request) => cursors.push(Number(/since=(\d+)/.exec(request.url())?.[1])));
  await change();
  await shop.sync.once();
  await expect.poll(() => cursors).toContain(stateOf(shop).position.cursor);
}

for (const look of LOOKS) {
  test(`an open form and a change of unit lose nothing of another phone’s (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim } = await shopWithKarim();
    const id = await enter(shop, karim, 'gave', 100);
    const rice = await newProduct(shop, 'Rice', { price: 70, unit: 'kg' });
    await shop.sync.once();
    const other = await anotherPhoneOf(shop);
    await changeProduct(shop, rice.id, { unit: 'gram', salePricePaisa: 7 });
    await countProduct(other, rice.id, units(100));
    await syncAll(shop, other);

    const app = await open(shop, { ...look, path: `/entry/${id}` });
    const { t, format } = app;
    await app.fill(t('kit.description'), 'Tea');
    await changeElsewhere(app, shop, () => enter(shop, karim, 'gave', 900, { id }));
    await app.tap(t('kit.save'));
    await app.tap(new RegExp(t('sync.notice', { count: 2 })));
    await app.sees(app.money(900));
    await app.sees(t('problems.refusal.unitInUse'));
    await app.sees(format.rate(7000, 'kg'));
    await app.shot('review-two-phones');
  });

  test(`a phone that restarts offline in 2001 asks for the date (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim } = await shopWithKarim();
    const app = await open(shop, { ...look, path: `/contact/${karim}/entry/gave` });
    const { t, page } = app;
    await app.sees(t('kit.today'));
    await page.route('**/sync/**', (route) => route.abort());
    await page.clock.install({ time: new Date('2001-01-01T06:00Z') });
    await page.reload();

    await app.sees(t('sync.clock.title'));
    await app.shot('date-question');
    await app.pickDay(t('sync.clock.day'), shiftDay(shop.clock.today(), 2));
    await app.tap(t('sync.clock.confirm'));
    await app.misses(t('sync.clock.title'));
    await app.sees(t('kit.today'));
    await app.fill(t('kit.amount'), '50');
    await app.tap(t('kit.save'));
    await app.seesFigure(`${t('ledger.youWillGet')} ${app.money(50)}`);

    // The answer was two days out, and the server's time puts that right too.
    await page.unroute('**/sync/**');
    await page.reload();
    await expectSynced(shop, () => ledgerOf(shop.books, karim)).toMatchObject([
      { date: shop.clock.today() },
    ]);
  });

  test(`signing out names an unsaved stock-take and cart (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    await newProduct(shop, 'Rice', { price: 70, stock: 10 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/stock-take' });
    const { t, page } = app;
    await app.tap(starting('Rice'));
    await app.screen.getByRole('textbox').last().fill('8');
    await page.keyboard.press('Enter');
    await app.sees(t('stock.take.progress', { count: 1, total: 1 }));
    await page.goto('/bill/sale');
    await app.tap(starting('Rice'));
    await app.back();

    await page.goto('/settings');
    await app.tap(t('account.settings.signOut'));
    await app.sees(t('account.settings.drafts.stockTake'));
    await app.sees(t('account.settings.drafts.cart'));
    await app.sees(t('account.settings.keepAndSignOut'));
    await app.shot('sign-out-drafts');
  });
}

test('an open contact form keeps the number that another phone added', async ({ open }) => {
  const { shop, karim } = await shopWithKarim();
  const app = await open(shop, { path: `/contact-form?contactId=${karim}` });
  await app.fill('Name', 'Karim Mia');
  await changeElsewhere(app, shop, () => changeContact(shop, karim, { phone: '+8801700000042' }));
  await app.tap('Save');
  await expectSynced(shop, () => stateOf(shop).contact.get(karim)).toMatchObject({
    name: 'Karim Mia',
    phone: '+8801700000042',
  });
});
