import { addContact } from '@/services/ledger/contacts';
import type { Handset } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

/** A memo at the size that a phone's camera gives. */
async function chooseMemo(app: Handset) {
  const png = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 2400 });
    const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'cornsilk' });
    pen.fillRect(0, 0, 1800, 2400);
    Object.assign(pen, { fillStyle: 'navy', font: '200px serif' }).fillText('Memo: 500', 300, 1100);
    return canvas.toDataURL().split(',')[1];
  });
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(app.t('photos.choose'));
  const file = { name: 'memo.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') };
  await (await choosing).setFiles(file);
}

for (const look of LOOKS) {
  test(`an entry's photo is shrunk, waits offline and reaches the other phone (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await addContact(shop, { name: 'Karim', type: 'customer' });
    await shop.sync.once();
    const [app, other] = await Promise.all([open(shop, look), open(shop, look)]);
    const { t } = app;
    const withPhoto = new RegExp(t('photos.title'));

    await app.tap(/^Karim/);
    await app.tap(app.language === 'bn' ? 'দিলাম' : 'Gave');
    await app.fill(t('kit.amount'), '500');
    await app.find('button', t('photos.choose')).scrollIntoViewIfNeeded();
    await app.shot('photo-empty');
    await app.setOffline(true);
    await chooseMemo(app);
    await expect(app.find('button', t('photos.view')).locator('img')).toBeVisible();
    await app.find('button', t('photos.view')).scrollIntoViewIfNeeded();
    await app.shot('photo-attached');
    await app.tap(t('kit.save'));
    await app.sees(t('kit.notSynced'));
    await app.setOffline(false);

    await other.tap(/^Karim/);
    await other.sees(t('photos.title'));
    await other.setOffline(true);
    await other.tap(withPhoto);
    await other.text(t('photos.notHere')).scrollIntoViewIfNeeded();
    await other.shot('photo-not-here');
    await other.setOffline(false);
    await other.tap(t('photos.view'));
    const photo = other.screen.getByAltText(t('photos.title'));
    await expect(photo).toHaveJSProperty('naturalHeight', 1024);
    await expect(photo).toHaveJSProperty('naturalWidth', 768);
    await other.shot('photo-open');

    await other.tap(t('kit.close'));
    await other.tap(t('photos.remove'));
    await other.tap(t('kit.save'));
    await app.misses(t('photos.title'));
  });
}
