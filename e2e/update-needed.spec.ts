import { FORMAT_HEADER } from '@jorakhata/domain/sync/wire';
import { due } from '../test/support/phones';
import { expect, expectSynced, LOOKS, shopWithKarim, test } from './support/test';

const SYNC = /\/sync\/(push|pull|time)/;
const asOlderApp = (route) =>
  route.continue({ headers: { ...route.request().headers(), [FORMAT_HEADER]: '1' } });

for (const look of LOOKS) {
  test(`an outdated app asks for an update, and keeps what is written until then (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim } = await shopWithKarim();
    const app = await open(shop, { ...look, path: 'about:blank' });
    const { page, t } = app;
    await page.route(SYNC, asOlderApp);
    await page.goto('/');
    await app.sees(t('problems.refusal.updateNeeded'));
    await app.shot('update-to-restore');

    await page.unroute(SYNC);
    await page.reload();
    await app.tap(/^Karim/);
    await page.route(SYNC, asOlderApp);
    await app.tap(app.language === 'bn' ? 'দিলাম' : 'Gave');
    await app.fill(t('kit.amount'), '75');
    await app.tap(t('kit.save'));
    await app.sees(t('sync.updateNeeded'));
    await app.sees(t('kit.notSynced'));
    await app.shot('update-needed');
    await shop.sync.once();
    expect(due(shop, karim)).toBe(0);

    await page.unroute(SYNC);
    await page.reload();
    await expectSynced(shop, () => due(shop, karim)).toBe(75);
    await app.misses(t('sync.updateNeeded'));
  });
}
