import { checkDigitOf } from '@jorakhata/domain/stock/barcode/gtin';
import { newProduct, stockOf } from '../test/counter/counter';
import { cash } from '../test/support/phones';
import { test } from './support/camera';
import { counterOf } from './support/counter';
import { expect, expectSynced, LOOKS, newShop } from './support/test';

const [SOAP, OIL] = ['5030159003930', '8941100500392'];
const label = (digits: string) => digits + checkDigitOf(digits);

async function grocery() {
  const shop = await newShop();
  await newProduct(shop, 'Soap', { price: 60, barcodes: [SOAP] });
  await newProduct(shop, 'Oil', { price: 185, barcodes: [OIL] });
  await newProduct(shop, '555', { price: 18 });
  await newProduct(shop, 'Pen', { price: 5, barcodes: [label('210012000999')] });
  const sugar = await newProduct(shop, 'Sugar', { unit: 'kg', price: 130, stock: 20 });
  const lentils = await newProduct(shop, 'Lentils', { unit: 'kg', price: 140, stock: 20 });
  await shop.sync.once();
  return { shop, sugar, lentils };
}

test('a code outside the finder is not billed', async ({ camera, open }) => {
  const { shop } = await grocery();
  const app = await open(shop, { path: '/bill/sale?scan=true', browser: camera.browser });
  await camera.show({ code: SOAP });
  await app.sees('Soap added');
  await camera.show({ code: OIL, isOutOfSight: true });
  await app.page.waitForTimeout(4000);
  await camera.show({ code: SOAP });
  await counterOf(app).seesTotal(120, 1);
});

test('a hardware scan counts once, whatever is in the field or on the screen', async ({ open }) => {
  const app = await open((await grocery()).shop, { path: '/bill/sale' });
  const counter = counterOf(app);
  await app.fill('Item or amount', 'sab');
  await counter.scan(SOAP);
  await counter.seesTotal(60);
  await counter.scan(SOAP + OIL);
  await counter.seesTotal(305, 2);
  await counter.scan('555');
  await counter.seesTotal(323, 3);
  await counter.scan('10234');
  await app.sees('New barcode');
  await app.shot('scanner-or-amount');
  await app.tap('Close');
  await counter.seesTotal(323, 3);

  await counter.payCash();
  await counter.scan(OIL);
  await counter.seesTotal(185, 1);
  await app.tap('Type the quantity');
  await app.fill('Quantity', '3');
  await counter.scan(SOAP);
  await counter.seesTotal(615, 2);

  await counter.payCash();
  await counter.openReceipt();
  await expect(app.find('textbox', 'Barcode number')).toBeFocused();
  await counter.scan(SOAP);
  await counter.seesTotal(60, 1);
});

for (const look of LOOKS) {
  test(`a scale’s labels are learnt from one sample (${look.language})`, async ({ open }) => {
    const { shop, sugar, lentils } = await grocery();
    const app = await open(shop, { ...look, path: '/bill/sale' });
    const { t } = app;
    const counter = counterOf(app);
    async function scanLabel(digits: string, product?: RegExp) {
      await expect(app.find('textbox', t('counter.search'))).toBeFocused();
      await counter.scan(label(digits));
      if (!product) return;
      await app.tap(t('stock.scanner.scale.title'));
      await app.sees(t('stock.scanner.scale.which'));
      await app.tap(product);
    }

    await scanLabel('210012000750', /^Sugar/);
    await app.fill(t('stock.scanner.scale.item'), '120');
    await app.fill(t('stock.scanner.scale.weight'), '0.57');
    await app.tap(t('kit.save'));
    await app.sees(t('stock.scanner.scale.noFit', { code: label('210012000750') }));
    await app.shot('scale-sample');
    await app.fill(t('stock.scanner.scale.weight'), '0.75');
    await app.tap(t('kit.save'));
    await counter.seesTotal(97.5);

    await scanLabel('210012001250');
    await counter.seesTotal(260);
    await scanLabel('210000700500', /^Lentils/);
    await counter.seesTotal(330);
    await test.step('a saved barcode wins', () => scanLabel('210012000999'));
    await counter.seesTotal(335);

    await scanLabel('220000702000', /^Lentils/);
    await app.fill(t('stock.scanner.scale.item'), '7');
    await app.fill(t('stock.scanner.scale.price'), '20');
    await app.tap(t('kit.save'));
    await counter.seesTotal(355);
    await counter.payCash();
    await expectSynced(shop, () => [
      cash(shop),
      stockOf(shop, sugar),
      stockOf(shop, lentils),
    ]).toEqual([355, 18, 19.357]);
  });
}
