import { addProduct } from '@/services/stock/products';
import { packOf } from '../test/counter/counter';
import { taka } from '../test/support/phones';
import { test } from './support/camera';
import { counterOf } from './support/counter';
import type { Handset } from './support/handset';
import { enableLock, stayAway, unlock } from './support/lock';
import { BANGLA, expect, LOOKS, newShop } from './support/test';

/** What is printed on each pack, and how its product was saved. */
const PACKS = [
  { format: 'ean13', code: '5030159003930' },
  { format: 'ean8', code: '12104758' },
  { format: 'upca', code: '035017009029', saved: '0035017009029' },
  { format: 'upce', code: '04124498', saved: '041244000098' },
  { format: 'code128', code: 'Rice-25' },
  { format: 'code39', code: 'SALT-1' },
  { format: 'itf14', code: '18941100500399' },
  {
    format: 'gs1datamatrix',
    code: '(01)08941100500392(17)280630(10)AB12',
    saved: '8941100500392',
  },
];

/** Lists the previews that the page starts. While `isBusy`, none can start. */
const watchLens = ({ page }: Handset) =>
  page.evaluateHandle(() => {
    const lens = { isBusy: false, streams: [] as MediaStream[] };
    const start = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const asksPermission = wanted.video === true;
      if (asksPermission) return start(wanted);
      if (lens.isBusy) throw new DOMException('Device in use', 'NotReadableError');
      lens.streams.push(await start(wanted));
      return lens.streams.at(-1);
    };
    return lens;
  });

test('the camera reads every kind of barcode, and counts each showing once', async ({
  camera,
  open,
}) => {
  const shop = await newShop();
  for (const { format, code, saved = code } of PACKS) {
    await addProduct(shop, { name: format, salePricePaisa: taka(10), barcodes: [saved] });
  }
  await shop.sync.once();

  const app = await open(shop, { path: '/shop', width: 320, browser: camera.browser });
  await app.tap('Scan to sell');
  for (const pack of PACKS) {
    await camera.show(pack);
    await app.sees(`${pack.format} added`);
  }
  await camera.show(PACKS[0]);
  await app.sees('ean13: now 2 pieces');
  await counterOf(app).seesTotal(90);

  await app.tap('Turn the torch on');
  await expect(app.find('button', 'Turn the torch off')).toBeVisible();
  await app.tap('Type the code');
  await app.page.keyboard.type('salt-1\n');
  await counterOf(app).seesTotal(100);
  await app.shot('scanner-typing');

  await counterOf(app).payCash();
  await counterOf(app).openReceipt();
  await expect(app.page.locator('video')).toHaveCount(0);
});

test('only the scanner in front has the camera, and none has it under the lock', async ({
  camera,
  open,
}) => {
  const shop = await newShop();
  await addProduct(shop, {
    name: 'Tea',
    salePricePaisa: taka(10),
    barcodes: [PACKS[0].code, PACKS[1].code],
  });
  await shop.sync.once();
  const app = await open(shop, { browser: camera.browser });
  const counter = counterOf(app);
  const lens = await watchLens(app);
  const hasOpen = (count: number) =>
    expect
      .poll(() => lens.evaluate(({ streams }) => streams.filter(({ active }) => active).length))
      .toBe(count);
  await enableLock(app);

  await app.tab('Shop');
  await app.tap('Scan to sell');
  await camera.show(PACKS[0]);
  await counter.seesTotal(10, 1);
  await camera.show({});
  await hasOpen(1);

  await test.step('under the lock', async () => {
    await stayAway(app, 120);
    await app.sees(app.t('account.settings.locked'));
    await hasOpen(0);
    await unlock(app);
    await hasOpen(1);
  });

  await test.step('under another scanner', async () => {
    await app.page.evaluate(() => window.standIns.notifier.tap({ path: 'stock-take' }));
    await hasOpen(0);
    await app.tap(app.t('stock.scanner.title'));
    await hasOpen(1);
    await app.page.goBack();
    await camera.show(PACKS[1]);
    await counter.seesTotal(20, 1);
    await hasOpen(1);
  });
});

test('a camera that another app holds offers typing, and another try', async ({ camera, open }) => {
  const app = await open(await newShop(), { ...BANGLA, path: '/shop', browser: camera.browser });
  const { t } = app;
  const lens = await watchLens(app);
  await lens.evaluate((state) => (state.isBusy = true));
  await app.tap(t('counter.shop.scanSale'));
  await app.sees(t('stock.scanner.failed'));
  await expect(app.find('textbox', t('stock.scanner.code'))).toBeVisible();
  await app.shot('scanner-failed');

  await lens.evaluate((state) => (state.isBusy = false));
  await app.tap(new RegExp(t('kit.retry')));
  await camera.show(PACKS[0]);
  await app.sees(t('stock.scanner.unknown'));
});

for (const look of LOOKS) {
  test(`an unclear code is settled without leaving the sale (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const carton = packOf('carton', 12, 2040);
    for (const product of [
      { name: 'Lux soap', salePricePaisa: taka(60), barcodes: ['8301100201024'] },
      { name: 'Salt 1 kg', salePricePaisa: taka(42), barcodes: ['8301100201024'] },
      { name: 'Soybean oil 1 L', salePricePaisa: taka(185), unit: 'bottle', packs: [carton] },
      { name: 'Tea 200 g', salePricePaisa: taka(120), barcodes: ['5030159003931'], archived: true },
    ]) {
      await addProduct(shop, product);
    }
    await shop.sync.once();

    const app = await open(shop, { ...look, path: '/shop' });
    const { t, format } = app;
    async function enter(code: string) {
      await app.fill(t('stock.scanner.code'), format.digits(code));
      await app.tap(t('stock.scanner.useCode'));
    }
    await app.tap(t('counter.shop.scanSale'));
    await app.sees(t('stock.scanner.refused'));

    await enter('8301100201024');
    await app.sees(t('stock.scanner.whichProduct'));
    await app.shot('scanner-chooser');
    await app.tap(/^Salt/);

    await enter('5030159003931');
    await app.sees(t('stock.scanner.badCheckDigit'));
    await app.shot('scanner-unknown');
    await app.tap(/^Tea/);

    await enter('18941100500399');
    await app.tap(t('stock.scanner.addToProduct'));
    await app.tap(/^Soybean/);
    await app.sees(t('stock.scanner.whichSize'));
    await app.shot('scanner-size');
    await app.tap(new RegExp(format.unit('carton')));

    await enter('18941100500399');
    await counterOf(app).seesTotal(42 + 120 + 2 * 2040);
    await app.shot('scanner-refused');
  });
}
