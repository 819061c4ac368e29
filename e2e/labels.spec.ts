import type { Browser } from '@playwright/test';
import { addProduct } from '@/services/stock/products';
import { packOf } from '../test/counter/counter';
import { taka } from '../test/support/phones';
import { lendBanglaFont } from './support/bangla-font';
import { pictureOf, test } from './support/camera';
import { counterOf } from './support/counter';
import type { Handset } from './support/handset';
import { BANGLA, expect, newShop } from './support/test';

const sack = packOf('sack', 25, 2100);
const GOODS = [
  { name: '<b>x</b>', salePricePaisa: taka(5), barcodes: ['RICE-25kg/Mini'] },
  { name: '=1+1', salePricePaisa: taka(20), barcodes: ['035017009029'] },
  { name: 'হাতে ভাজা মুড়ি', salePricePaisa: taka(90), unit: 'kg', packs: [sack] },
];

const A4_INSIDE_MARGINS = { width: 733, height: 1062 };

/** Prints a label for each product and pack, on a printer of about 300 dots to the inch. */
async function printAll(app: Handset, browser: Browser) {
  const { t } = app;
  await app.find('checkbox', t('stock.scanner.chooseAll', { count: 4 })).click();
  await app.shot('labels');
  await app.tap(t('stock.scanner.print', { count: 4 }));
  await app.misses(new RegExp(t('stock.scanner.getsCode')));
  const [printed] = await app.handovers();
  const paper = await browser.newPage({ deviceScaleFactor: 3, viewport: A4_INSIDE_MARGINS });
  await lendBanglaFont(paper);
  await paper.goto(`data:text/html,${encodeURIComponent(printed.text)}`);
  return paper;
}

async function shopWithGoods() {
  const shop = await newShop();
  for (const product of GOODS) await addProduct(shop, product);
  await shop.sync.once();
  return shop;
}

test('a label has the name as it was typed, and the price of its size', async ({
  open,
  browser,
}) => {
  const app = await open(await shopWithGoods(), { ...BANGLA, path: '/labels' });
  const paper = await printAll(app, browser);
  await expect(paper.getByRole('figure')).toContainText([
    '<b>x</b>৳৫.০০',
    '=1+1৳২০.০০',
    `${GOODS[2].name}৳৯০.০০ / কেজি`,
    `${GOODS[2].name}৳২,১০০.০০ / বস্তা`,
  ]);
  if (process.env.SHOTS) {
    await paper.locator('body').screenshot({ path: `${process.env.SHOTS}/labels-printed.png` });
  }
  await paper.close();
});

test('each printed label scans back to its product, on another phone', async ({
  camera,
  open,
  browser,
}) => {
  const shop = await shopWithGoods();
  const paper = await printAll(await open(shop, { path: '/labels' }), browser);
  const scenes = [];
  for (const label of await paper.getByRole('figure').all()) {
    scenes.push({ picture: await pictureOf(paper, await label.screenshot()) });
  }
  await paper.close();

  const app = await open(shop, { path: '/shop', browser: camera.browser });
  await app.tap('Scan to sell');
  for (const [index, scene] of scenes.entries()) {
    await camera.show(scene);
    await app.sees(app.t('counter.seeLines', { count: index + 1 }));
  }
  await counterOf(app).seesTotal(2215);
  await app.shot('labels-scanned');
});
