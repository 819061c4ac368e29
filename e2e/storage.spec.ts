import { MID_DAY } from '../test/stored-data/mid-day';
import { enter } from '../test/support/phones';
import type { Handset } from './support/handset';
import { expect, LOOKS, shopWithKarim, test } from './support/test';

/** Closes the app and cuts off its server. Then it puts values into the phone's store and deletes the pages with some text. */
async function changeStore({ page }: Handset, change: { put?: string[][]; lose?: string }) {
  await page.route(`${process.env.E2E_API}/**`, (route) => route.abort());
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    ({ put = [], lose }) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('jorakhata 1');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const values = opening.result.transaction('values', 'readwrite').objectStore('values');
          for (const [key, value] of put) values.put(value, key);
          values.openCursor().onsuccess = ({ target: { result: row } }) => {
            if (lose && row?.key.includes('/page/') && row.value.includes(lose)) row.delete();
            row?.continue();
          };
          values.transaction.oncomplete = () => resolve(opening.result.close());
        };
      }),
    change,
  );
}

/** Runs in the page. Holds up the store once the documents are written, until `window.carryOn`. */
function pauseHalfway() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    const hold = () => window.carryOn || (this.count().onsuccess = hold);
    if (value.includes('changePaisa')) hold();
    return put.call(this, value, key);
  };
}

for (const look of LOOKS) {
  test(`with no server, old books are upgraded, once the phone has room (${look.language})`, async ({
    open,
  }) => {
    const app = await open(undefined, { ...look, path: 'about:blank' });
    const { page, t, money } = app;
    await changeStore(app, { put: MID_DAY.store });
    const session = {
      token: '',
      userId: MID_DAY.userId,
      phone: MID_DAY.shopNumber,
      seat: 1,
      serverTime: 0,
    };
    await page.evaluate((stored) => {
      localStorage.setItem('session 1', stored);
      sessionStorage.setItem('switches', '{"state":{"isStorageFull":true},"version":0}');
    }, JSON.stringify(session));

    await page.goto('/');
    await app.sees(t('account.welcome.rebuilding.noRoom'));
    await app.shot('upgrade-no-room');
    await page.evaluate(pauseHalfway);
    await app.setSwitches({ isStorageFull: false });
    await app.tap(t('kit.retry'));
    const progress = app.find('progressbar', t('account.welcome.rebuilding.upgrade'));
    await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await app.shot('upgrade');
    await page.evaluate(() => (window.carryOn = true));
    await app.seesFigure(`${t('ledger.youWillGet')} ${money(1750)}`);
    await app.misses(t('sync.damage.repaired'));
  });

  test(`with no server, damaged books keep their sums and say what happened (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim } = await shopWithKarim();
    // Enough to be stored in pages, rather than in the journal.
    for (let count = 0; count < 300; count++) await enter(shop, karim, 'gave', 5, { note: 'Tea' });
    await shop.sync.once();
    const app = await open(shop, look);
    const { page, t, money } = app;
    const seesBooks = () => app.seesFigure(`${t('ledger.youWillGet')} ${money(1500)}`);
    await seesBooks();

    await changeStore(app, { lose: 'changePaisa' });
    await page.goto('/');
    await app.tap(/Karim/);
    await app.sees(/Tea/);
    await app.back();
    await app.sees(t('sync.damage.repaired'));
    await app.shot('damage-repaired');
    await app.tap(new RegExp(`${t('sync.damage.dismiss')}$`));
    await app.misses(t('sync.damage.repaired'));

    await changeStore(app, { lose: '"archived"' });
    await page.goto('/');
    await app.sees(t('sync.damage.fetching'));
    await seesBooks();
    await app.misses(t('ledger.empty.title'));
    await app.shot('damage-records');
    await app.tab(t('kit.tabs.products'));
    await app.sees(t('sync.damage.fetching'));
    await app.misses(t('stock.empty.title'));
    await app.shot('damage-products');

    // Every page has a line break.
    await changeStore(app, { lose: '\n' });
    await page.goto('/');
    await app.sees(t('account.welcome.restorePaused'));
    await app.sees(t('sync.damage.fetching'));
    await app.shot('damage-everything');
  });
}
