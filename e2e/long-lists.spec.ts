import { shiftDay } from '@jorakhata/domain/calendar';
import { newProduct } from '../test/counter/counter';
import { enter } from '../test/support/phones';
import { expect, LOOKS, newShop, shopWithKarim, test } from './support/test';

const nameOf = (number: number) => `Soap ${String(number).padStart(3, '0')}`;

const scrollTo = (app, text: string, step: number) =>
  expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(app.text(text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

for (const look of LOOKS) {
  test(`a long list scrolls to its last row, and a search starts from the top (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    for (let number = 1; number <= 230; number++)
      await newProduct(shop, nameOf(number), { price: 60 });
    await shop.sync.once();
    const app = await open(shop, look);
    const { t } = app;

    await app.tab(t('kit.tabs.products'));
    await app.text(nameOf(1)).hover();
    await app.shot('long-list');
    await scrollTo(app, nameOf(230), 4000);
    await app.shot('long-list-end');

    await app.fill(t('stock.search'), 'soap');
    await expect(app.text(nameOf(1))).toBeInViewport();
  });
}

test('a ledger reads older entries as it is scrolled, and scrolls back to its newest', async ({
  open,
}) => {
  const { shop, karim } = await shopWithKarim();
  for (let number = 1; number <= 90; number++)
    await enter(shop, karim, 'gave', 5, { note: nameOf(number) });
  await shop.sync.once();
  const app = await open(shop, { path: `/contact/${karim}` });

  await app.text(nameOf(90)).hover();
  await scrollTo(app, nameOf(1), 1000);
  await scrollTo(app, nameOf(90), -1000);
});

test('rows neither jump nor are moved while days scroll away above them', async ({ open }) => {
  const { shop, karim } = await shopWithKarim();
  for (let number = 1; number <= 18; number++) {
    const date = shiftDay(shop.clock.today(), -number);
    await enter(shop, karim, 'gave', 5, { note: nameOf(number), date });
  }
  await shop.sync.once();
  const app = await open(shop, { path: `/contact/${karim}` });

  const seen = await app.text(nameOf(1)).evaluate(async (note) => {
    let list = note;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    // A phone does not make up for a jump, as a browser does.
    list.style.overflowAnchor = 'none';
    const places = new Map();
    for (let offset = 0; offset <= 900; offset += 50) {
      list.scrollTop = offset;
      await new Promise((resolve) => setTimeout(resolve, 50));
      for (const row of list.querySelectorAll('[role=button]')) {
        const place = Math.round(row.getBoundingClientRect().top + list.scrollTop);
        places.set(row, (places.get(row) ?? new Set()).add(place));
      }
    }
    return [...places.values()].map(({ size }) => size);
  });
  expect(Math.max(...seen)).toBe(1);
  expect(seen.length).toBeGreaterThan(10);
});
