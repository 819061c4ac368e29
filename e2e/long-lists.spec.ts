import { newProduct } from '../test/counter/counter';
import { expect, LOOKS, newShop, test } from './support/test';

const nameOf = (number: number) => `Soap ${String(number).padStart(3, '0')}`;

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
    await expect(async () => {
      await app.page.mouse.wheel(0, 4000);
      await expect(app.text(nameOf(230))).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await app.shot('long-list-end');

    await app.fill(t('stock.search'), 'soap');
    await expect(app.text(nameOf(1))).toBeInViewport();
  });
}
