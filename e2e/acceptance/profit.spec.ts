import { newProduct } from '../../test/counter/counter';
import { counterOf } from '../support/counter';
import { expect, newShop, test } from '../support/test';

test('check 6: two sold at ৳100 that cost ৳70, less a ৳20 expense, make ৳40', async ({ open }) => {
  const shop = await newShop();
  await newProduct(shop, 'Soap', { price: 100, cost: 70, stock: 10 });
  await shop.sync.once();

  const app = await open(shop);
  await app.tab('Shop');
  await app.tap('New sale');
  const counter = counterOf(app);
  await counter.add('Soap');
  await counter.add('Soap');
  await counter.payCash();
  await counter.seesSaved();
  await app.back();
  await app.seesFigure('Today’s profit ৳60.00');

  await app.tap(/^Expenses/);
  await app.tap('Expense');
  await app.fill('Amount', '20');
  await app.tap('Save');
  await app.seesFigure('Today ৳20.00');
  await app.back();
  await app.seesFigure('Today’s profit ৳40.00');
  await app.seesFigure('Cash in hand ৳180.00');

  await app.tab('Home');
  await expect(app.find('button', 'Today’s profit ৳40.00')).toBeVisible();
  await app.shot('home-profit');
});
