import { counterOf } from '../support/counter';
import { expect, newShop, test } from '../support/test';

test('check 5: selling 3 of 5 with a threshold of 3 leaves 2, a badge and one notification', async ({
  open,
}) => {
  const app = await open(await newShop());
  await app.tab('Products');
  await app.tap('Product');
  await app.fill('Name', 'Soap');
  await app.fill('Sale price', '40');
  await app.fill('Stock', '5');
  await app.fill('Low-stock alert at', '3');
  await app.tap('Save');
  await app.sees('5 pieces');
  await app.misses('Low stock');

  await app.tab('Shop');
  await app.tap('New sale');
  const counter = counterOf(app);
  for (let count = 0; count < 3; count++) await counter.add('Soap');
  await counter.payCash();
  await counter.seesSaved();
  await app.back();

  await app.tab('Products');
  await expect(app.find('button', /^Soap.*2 pieces Low stock$/)).toBeVisible();
  await app.shot('products-low');
  await app.tapNotification();
  await app.seesFigure('In stock 2 pieces');
  expect(await app.notifications()).toMatchObject([
    { title: 'Low stock: Soap', body: 'Only 2 pieces left.' },
  ]);
});
