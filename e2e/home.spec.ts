import { shiftDay } from '@jorakhata/domain/calendar';
import { changeContact } from '@/services/ledger/contacts';
import { newProduct, openForm } from '../test/counter/counter';
import { sellAmount } from '../test/counter/day-book';
import { addCustomer, enter } from '../test/support/phones';
import type { Handset } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: ['Karim', 'Salma Begum', 'Jamal Uddin', 'Nasir', 'Rubel', 'Sumon'],
  bn: ['করিম', 'সালমা বেগম', 'জামাল উদ্দিন', 'নাসির', 'রুবেল', 'সুমন'],
};

const rowsOn = (app: Handset) => app.find('button', new RegExp(NAMES[app.language].join('|')));

/** The first has owed for 10 days, the next for 20, and so on. Every other one has a date. */
async function shopOwedBy(names: string[]) {
  const shop = await newShop();
  const today = shop.clock.today();
  const ids = [];
  for (const [index, name] of names.entries()) {
    const id = await addCustomer(shop, name);
    await enter(shop, id, 'gave', 21_500, { date: shiftDay(today, -10 * (index + 1)) });
    if (index % 2) await changeContact(shop, id, { collectionDate: today });
    ids.push(id);
  }
  return { shop, ids };
}

for (const look of LOOKS) {
  const names = NAMES[look.language];

  test(`five whole contacts stand clear of the buttons at 360×720 (${look.language})`, async ({
    open,
  }) => {
    const { shop } = await shopOwedBy(names);
    await sellAmount(shop, 18_000, { cost: 16_760 });
    await sellAmount(shop, 50);
    await shop.sync.once();
    const app = await open(shop, { ...look, width: 360 });
    await expect(rowsOn(app)).toHaveCount(6);
    await app.shot('home-five');
    expect(await app.screen.boundingBox()).toMatchObject({ width: 360, height: 720 });

    const fifth = await rowsOn(app).filter({ hasText: names[4] }).boundingBox();
    for (const key of ['ledger.byVoice', 'ledger.contact.add', 'counter.sale.start'] as const) {
      const button = await app.find('button', app.t(key)).boundingBox();
      expect(fifth.y + fifth.height).toBeLessThanOrEqual(button.y);
    }
    for (const name of names.slice(0, 5))
      await expect(rowsOn(app).filter({ hasText: name })).toBeInViewport({ ratio: 1 });
  });

  test(`Home sorts by the latest entry and by the oldest due (${look.language})`, async ({
    open,
  }) => {
    const { shop, ids } = await shopOwedBy(names);
    await enter(shop, ids[5], 'got', 21_500, { mode: 'cash' });
    await enter(shop, ids[5], 'gave', 70);
    await enter(shop, ids[0], 'got', 100, { mode: 'cash' });
    const form = await openForm(shop, { kind: 'sale' });
    for (const name of ['Rice', 'Oil', 'Egg', 'Salt', 'Tea'])
      form.add(await newProduct(shop, name, { price: 20, cost: 15 }));
    await form.save({ contactId: ids[2], mode: 'credit' });
    await shop.sync.once();

    const app = await open(shop, look);
    const { t } = app;
    // The list recycles its rows, so their order in the page is not the order on the screen.
    const order = () =>
      rowsOn(app).evaluateAll(
        (rows, all) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
            .map((row) => all.findIndex((name) => row.textContent.includes(name))),
        names,
      );
    await expect.poll(order).toEqual([2, 0, 5, 1, 3, 4]);

    await app.tap(t('kit.sort'));
    await app.tap(t('ledger.order.oldest'));
    await expect.poll(order).toEqual([4, 3, 2, 1, 0, 5]);
    await app.sees(t('ledger.dueFor', { count: 50 }));
    await app.shot('home-oldest');

    await app.tap(new RegExp(`${names[2]}.*${t('ledger.dueFor', { count: 30 })}`));
    await app.sees(new RegExp(t('ledger.andMore', { goods: 'Rice, Oil, Egg', count: 2 })));
    await app.shot('ledger-goods');
  });
}
