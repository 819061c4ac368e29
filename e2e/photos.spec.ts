import { addCustomer, due } from '../test/support/phones';
import { test } from './support/camera';
import type { Handset } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, shopWithKarim } from './support/test';

async function choose(app: Handset, buffer: Buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(app.t('kit.photos.choose'));
  await (await choosing).setFiles({ name: 'memo.png', mimeType: 'image/png', buffer });
}

/** A memo at the size that a phone's camera gives. */
async function chooseMemo(app: Handset) {
  const png = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 2400 });
    const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'cornsilk' });
    pen.fillRect(0, 0, 1800, 2400);
    Object.assign(pen, { fillStyle: 'navy', font: '200px serif' }).fillText('Memo: 500', 300, 1100);
    return canvas.toDataURL().split(',')[1];
  });
  await choose(app, Buffer.from(png, 'base64'));
}

for (const look of LOOKS) {
  test(`an entry's photo is shrunk, waits offline and reaches the other phone (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await addCustomer(shop);
    await shop.sync.once();
    const [app, other] = await Promise.all([open(shop, look), open(shop, look)]);
    const { t } = app;
    const withPhoto = new RegExp(t('kit.photos.title'));

    await app.tap(/^Karim/);
    await app.tap(app.language === 'bn' ? 'দিলাম' : 'Gave');
    await app.fill(t('kit.amount'), '500');
    await app.find('button', t('kit.photos.choose')).scrollIntoViewIfNeeded();
    await app.shot('photo-empty');
    await app.setOffline(true);
    await chooseMemo(app);
    await expect(app.find('button', t('kit.photos.view')).locator('img')).toBeVisible();
    await app.find('button', t('kit.photos.view')).scrollIntoViewIfNeeded();
    await app.shot('photo-attached');
    await app.tap(t('kit.save'));
    await app.sees(t('kit.notSynced'));
    await app.setOffline(false);

    await other.tap(/^Karim/);
    await other.sees(t('kit.photos.title'));
    await other.setOffline(true);
    await other.tap(withPhoto);
    await other.text(t('kit.photos.notHere')).scrollIntoViewIfNeeded();
    await other.shot('photo-not-here');
    await other.setOffline(false);
    await other.tap(t('kit.photos.view'));
    const photo = other.screen.getByAltText(t('kit.photos.title'));
    await expect(photo).toHaveJSProperty('naturalHeight', 1024);
    await expect(photo).toHaveJSProperty('naturalWidth', 768);
    await other.shot('photo-open');

    await other.tap(t('kit.close'));
    await other.tap(t('kit.photos.remove'));
    await other.tap(t('kit.save'));
    await app.misses(t('kit.photos.title'));
  });

  test(`a photo that is lost before its upload goes to review, without its entry (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim } = await shopWithKarim();
    const app = await open(shop, { ...look, path: `/contact/${karim}/entry/gave` });
    const { page, t } = app;
    await app.fill(t('kit.amount'), '500');
    await chooseMemo(app);
    await expect(app.find('button', t('kit.photos.view')).locator('img')).toBeVisible();
    await app.setOffline(true);
    await app.tap(t('kit.save'));
    await app.seesFigure(`${t('ledger.youWillGet')} ${app.money(500)}`);
    await page.evaluate(async () => {
      const stores = await indexedDB.databases();
      const opening = indexedDB.open(stores.find(({ name }) => name.endsWith('photos')).name);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.transaction('photos', 'readwrite').objectStore('photos').clear();
    });
    await app.setOffline(false);
    await app.tap(new RegExp(t('sync.notice', { count: 1 })));
    await app.sees(t('sync.unreadablePhoto'));
    await app.shot('photo-lost');
    await expectSynced(shop, () => due(shop, karim)).toBe(500);
  });

  test(`a picture that will not open says so, and the camera takes one in the app (${look.language})`, async ({
    camera,
    open,
  }) => {
    const shop = await newShop();
    const karimId = await addCustomer(shop);
    await shop.sync.once();
    const path = `/contact/${karimId}/entry/got`;
    const app = await open(shop, { ...look, path, browser: camera.browser });
    const { t } = app;

    await app.fill(t('kit.amount'), '500');
    await choose(app, Buffer.from('Not a picture'));
    await app.text(t('kit.photos.unreadable')).scrollIntoViewIfNeeded();
    await app.shot('photo-unreadable');

    await camera.show({ code: '8941100500392' });
    await app.tap(t('kit.photos.take'));
    await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
    await app.shot('photo-camera');
    await app.tap(t('kit.photos.shoot'));
    await expect(app.find('button', t('kit.photos.view')).locator('img')).toBeVisible();
    await app.misses(t('kit.photos.unreadable'));
    await app.tap(t('kit.save'));
    await app.tap(/^Karim/);
    await app.sees(t('kit.photos.title'));
  });
}
