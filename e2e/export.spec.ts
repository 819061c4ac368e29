import { shiftDay } from '@jorakhata/domain/calendar';
import { readFileSync } from 'node:fs';
import { contactsAndProducts, openingStock, pushAll, sales } from '../bench/workloads';
import { sheetsIn } from '../test/stock/import/files';
import { starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

/** Runs in the page. Holds up the export at its first pause for drawing, until `window.carryOn()`. */
function holdNextExport() {
  const { setTimeout: later } = window;
  window.setTimeout = (work, ...rest) => {
    const isExport = window.standIns.awake.held > 0 && rest.length === 0 && work.name === '';
    if (!isExport) return later(work, ...rest);
    window.setTimeout = later;
    window.carryOn = work;
  };
}

for (const look of LOOKS) {
  test(`an export takes a range of days, and goes on behind the shop’s work (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await pushAll(shop, contactsAndProducts(3), openingStock(3), sales(600, 3));
    const app = await open(shop, { ...look, path: '/settings' });
    const { page, t } = app;
    const awake = () => page.evaluate(() => window.standIns.awake);
    const downloads = [];
    page.on('download', (download) => downloads.push(download));

    await app.tap(starting(t('account.settings.export')));
    expect(await awake(), 'after the restore').toEqual({ asked: 1, held: 0 });
    await app.shot('export-all');
    await page.evaluate(holdNextExport);
    await app.tap(t('account.settings.startExport'));
    await app.tap(t('account.settings.stopExport'));
    await page.evaluate(() => window.carryOn());
    await app.misses(t('account.settings.startExport'));

    const day = shiftDay(shop.clock.today(), -2);
    await app.tap(starting(t('account.settings.export')));
    await app.find('radio', t('account.settings.period.chosen')).click();
    await app.pickDay(t('ledger.sharing.print.from'), day);
    await app.pickDay(t('ledger.sharing.print.to'), day);
    await app.shot('export-days');
    await page.evaluate(holdNextExport);
    await app.tap(t('account.settings.startExport'));
    await app.sees(t('account.settings.exportingHint'));
    await app.shot('export-running');
    await app.tap(t('account.settings.keepWorking'));
    await app.sees(t('account.settings.exporting'));
    await app.back();
    await app.sees(/Contact \d/);
    expect(await awake()).toEqual({ asked: 3, held: 1 });

    await page.evaluate(() => window.carryOn());
    await expect
      .poll(() => downloads.map((each) => each.suggestedFilename()))
      .toEqual([`jorakhata-books-${day}-to-${day}.xlsx`]);
    const sheets = sheetsIn(readFileSync(await downloads[0].path()));
    expect(sheets[t('stock.import.sheet.bills')]).toHaveLength(150);
    expect(await awake()).toEqual({ asked: 3, held: 0 });
  });
}
