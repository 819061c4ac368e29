import { addContact } from '@/services/ledger/contacts';
import { newProduct, packOf, stockOf } from '../test/counter/counter';
import { addCustomer, cash, due, units } from '../test/support/phones';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: ['Sugar', 'Egg', 'Miniket rice', 'Soap', 'Teer soybean oil 1 L', 'Groceries', 'Toiletries'],
  bn: ['চিনি', 'ডিম', 'মিনিকেট চাল', 'সাবান', 'তীর সয়াবিন তেল ১ লিটার', 'মুদি', 'প্রসাধনী'],
};

async function grocery([sugar, egg, rice, soap, oil, category, toiletries] = NAMES.en) {
  const shop = await newShop();
  const karim = await addCustomer(shop);
  const loose = { unit: 'kg', stock: 100, category };
  const goods = {
    sugar: await newProduct(shop, sugar, { ...loose, price: 130 }),
    egg: await newProduct(shop, egg, { price: 12.5, stock: 96, packs: [packOf('hali', 4, 50)] }),
    rice: await newProduct(shop, rice, { ...loose, price: 75, packs: [packOf('sack', 50, 3600)] }),
    soap: await newProduct(shop, soap, { price: 60, stock: 9, category: toiletries }),
    oil: await newProduct(shop, oil, { price: 189, stock: 0, category }),
  };
  await shop.sync.once();
  return { shop, karim, ...goods };
}

/** Counts the taps that reach the page from now on. */
async function countTaps({ page }: Handset) {
  const count = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, { capture: true });
    return counted;
  });
  return () => count.evaluate(({ taps }) => taps);
}

for (const look of LOOKS) {
  test(`half a kilo of sugar, four eggs and rice on credit are 8 taps from Home (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim, sugar, egg, rice } = await grocery(NAMES[look.language]);
    const app = await open(shop, look);
    const { t, format, money } = app;
    const counter = counterOf(app);
    await app.sees('Karim');
    await app.shot('home-sell');
    const taps = await countTaps(app);

    await app.tap(t('counter.sale.start'));
    await counter.add(egg.name);
    await app.choose(format.quantity(units(1), 'hali'));
    await counter.add(sugar.name);
    const halfKilo = t('counter.portion.half', { unit: format.unit('kg') });
    await expect(app.find('radio', halfKilo)).toBeInViewport({ ratio: 0.75 });
    await app.choose(halfKilo);
    await counter.seesTotal(115, 2);
    await app.shot('counter');
    await counter.add(rice.name);
    await counter.payOnCredit();
    await app.tap(/^Karim/);
    await app.seesFigure(`${t('counter.due')} · Karim ${money(190)}`);
    expect(await taps()).toBe(8);

    await app.shot('counter-credit');
    await expectSynced(shop, () => [
      due(shop, karim),
      ...[sugar, egg, rice].map((product) => stockOf(shop, product)),
    ]).toEqual([190, 99.5, 92, 99]);
  });

  test(`a held cart waits through the next customer and a restart (${look.language})`, async ({
    open,
  }) => {
    const { shop, sugar, rice } = await grocery(NAMES[look.language]);
    const app = await open(shop, { ...look, path: '/bill/sale' });
    const { t, format, money } = app;
    const counter = counterOf(app);

    await test.step('a line with any quantity is two taps', async () => {
      const taps = await countTaps(app);
      await counter.add(rice.name);
      await app.tap(t('counter.typeQuantity'));
      await app.page.keyboard.type('37');
      await counter.seesTotal(2775);
      expect(await taps()).toBe(2);
    });
    await app.tap(t('counter.hold'));
    await counter.seesTotal(0);

    await counter.add(sugar.name);
    await app.tap(t('counter.typeQuantity'));
    await app.page.keyboard.type('350');
    await app.choose(format.unit('gram'));
    await counter.seesTotal(45.5);
    await app.shot('counter-grams');
    await app.fill(t('counter.search'), '20+35+12');
    await app.page.keyboard.press('Enter');
    await counter.payCash();
    await counter.seesSaved();
    await counter.seesTotal(0);
    const from200 = t('counter.changeFrom', { amount: `৳${format.digits(200)}` });
    await app.seesFigure(`${from200} ${money(87.5)}`);
    await app.shot('counter-sold');
    await app.tap(t('ledger.sharing.sendReceipt'));
    await app.sees(t('ledger.sharing.receiptScope'));

    await app.page.reload();
    const held = t('counter.held', { name: rice.name, amount: money(2775) });
    await app.tap(held);
    await counter.payOtherwise();
    await app.fill(t('counter.sale.tendered'), '2000');
    await app.tap(t('counter.plus'));
    await app.page.keyboard.type('1000');
    await app.sees(`= ${money(3000)}`);
    await app.shot('counter-sum');
    await app.tap(t('counter.sale.save'));
    await app.seesFigure(`${t('counter.sale.change')} ${money(225)}`);
    await expectSynced(shop, () => [cash(shop), stockOf(shop, sugar)]).toEqual([2887.5, 99.65]);
    await app.page.reload();
    await app.sees(t('counter.startHint'));
    await app.misses(held);
  });
}

test('nothing slides under a finger, and an emptied cart starts fresh', async ({ open }) => {
  const { shop, karim } = await grocery();
  const app = await open(shop, { path: '/bill/sale' });
  const counter = counterOf(app);
  const placeOf = (name: string | RegExp) => app.find('button', name).first().boundingBox();
  async function tapSpot({ x, y }: { x: number; y: number }, times: number) {
    for (let count = 0; count < times; count++) await app.page.mouse.click(x + 20, y + 20);
  }

  await counter.add('Egg');
  const soap = await placeOf(/^Soap/);
  await tapSpot(soap, 3);
  await counter.seesTotal(192.5, 2);

  await app.tap('Choose customer');
  await app.tap(/^Karim/);
  await counter.showLines();
  await app.tap('Discount');
  await app.choose('10%');
  await app.tap('Done');
  await counter.seesTotal(173.25);
  await tapSpot(await placeOf('Less Soap'), 5);
  await counter.seesTotal(11.25);
  await app.shot('counter-lines');

  await app.tap('Less Egg');
  await app.misses('Karim');
  await counter.showGoods();
  await counter.add('Soap');
  await counter.seesTotal(60);
  await app.setOffline(true);
  await tapSpot(await placeOf('Cash ৳60.00'), 2);
  await counter.seesSaved();
  await app.sees(app.t('kit.offline'));
  expect(await placeOf(/^Soap/)).toEqual(soap);
  await app.choose('Toiletries');
  await app.misses('Sugar');
  await app.shot('counter-offline');
  await app.setOffline(false);
  await expectSynced(shop, () => [cash(shop), due(shop, karim)]).toEqual([60, 0]);
});

test('selling and buying are one tap from a ledger, and buying from Home', async ({ open }) => {
  const { shop } = await grocery();
  await addContact(shop, { name: 'Haji', type: 'supplier' });
  await shop.sync.once();
  const app = await open(shop, LOOKS[1]);
  const { t } = app;
  for (const [name, kind] of [
    ['Karim', 'sale'],
    ['Haji', 'purchase'],
  ] as const) {
    await app.tap(starting(name));
    await app.sees(t('ledger.gave'));
    await app.shot(`ledger-${kind}`);
    await app.tap(t(`counter.${kind}.start`));
    await expect(app.find('button', `${t(`counter.${kind}.party`)} · ${name}`)).toBeVisible();
    await app.back();
    await app.back();
  }
  await app.tap(t('counter.purchase.start'));
  await app.sees(t('counter.purchase.new'));
});
