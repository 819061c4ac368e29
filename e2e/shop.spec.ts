import { lastInstantOf } from '@jorakhata/domain/calendar';
import { writeOff } from '@/services/stock/counts';
import { newProduct, sell } from '../test/counter/counter';
import { sellAmount, spend } from '../test/counter/day-book';
import { units } from '../test/support/phones';
import { type Handset, starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

const shows = (app: Handset, label: string, amount: number) =>
  app.seesFigure(`${label} ${app.money(amount)}`);
const tapRow = (app: Handset, title: string) => app.tap(starting(title));

/** Today it has made ৳1,240, and its box holds ৳85,150. */
async function busyShop() {
  const shop = await newShop();
  for (const [index, amount] of [11_900, 14_200, 0, 12_600, 11_000, 16_100].entries()) {
    if (amount) await sellAmount(shop, amount, { daysAgo: index + 1, cost: amount * 0.9 });
  }
  await sellAmount(shop, 18_000, { cost: 16_760 });
  await sell(shop, await newProduct(shop, 'Ghee', { price: 1300 }));
  await sellAmount(shop, 50);
  await spend(shop, 950, 'electricity', { daysAgo: 1, mode: 'mobile' });
  const eggs = await newProduct(shop, 'Egg', {
    price: 13,
    cost: 11,
    stock: 20,
    lowStockAt: units(24),
  });
  await writeOff(shop, eggs.id, units(6), 'damaged');
  await shop.sync.once();
  return shop;
}

for (const look of LOOKS) {
  test(`the dashboard, expenses and the cashbox agree (${look.language})`, async ({ open }) => {
    const app = await open(await busyShop(), look);
    const { t, format, money } = app;

    await test.step('the dashboard', async () => {
      await tapRow(app, t('ledger.todaysProfit'));
      await shows(app, t('ledger.todaysProfit'), 1240);
      await shows(app, t('counter.shop.cashInHand'), 85_150);
      await app.sees(t('counter.shop.uncosted', { amount: money(1350) }));
      await app.sees(t('counter.shop.stockLoss'));
      await app.sees(money(66));
      await app.sees(t('stock.needRestocking', { count: 1 }));
      await app.shot('shop');
      await app.choose(new RegExp(money(14_200)));
      await app.text(t('counter.shop.dayProfit', { amount: money(1420) })).scrollIntoViewIfNeeded();
      await app.shot('shop-week');
    });

    await test.step('an expense is added, edited and deleted', async () => {
      await tapRow(app, t('counter.shop.expenses'));
      await app.tap(t('counter.shop.addExpense'));
      await app.tap(t('kit.save'));
      await app.sees(t('problems.field.required'));
      await app.fill(t('kit.amount'), format.digits(120));
      await app.shot('expense-form');
      await app.choose(t('counter.shop.categories.transport'));
      await app.tap(t('kit.save'));
      await shows(app, t('kit.today'), 120);
      await app.sees(t('counter.shop.categories.transport'));
      await app.shot('expenses');

      await tapRow(app, t('counter.shop.categories.transport'));
      await app.fill(t('kit.amount'), '150');
      await app.tap(t('kit.save'));
      await shows(app, t('kit.today'), 150);

      await tapRow(app, t('counter.shop.categories.electricity'));
      await app.tap(t('counter.shop.deleteExpense'));
      await app.tap(t('kit.delete'));
      await shows(app, t('counter.shop.thisMonth'), 150);
      await app.misses(t('counter.shop.categories.electricity'));
      await app.back();
    });

    await test.step('the cashbox takes an opening balance and an adjustment', async () => {
      await app.tap(t('counter.shop.cashbox'));
      await tapRow(app, t('counter.shop.opening'));
      await app.fill(t('kit.amount'), '5,000');
      await app.shot('cash-opening');
      await app.tap(t('kit.save'));
      await shows(app, t('counter.shop.cashInHand'), 90_000);

      await app.tap(t('counter.shop.adjust'));
      await app.fill(t('kit.amount'), '70000');
      await app.tap(t('kit.save'));
      await app.sees(t('problems.field.required'));
      await app.fill(t('counter.shop.reason'), 'Sonali Bank');
      await app.shot('cash-adjustment');
      await app.tap(t('kit.save'));
      await shows(app, t('counter.shop.cashInHand'), 20_000);
      await app.sees(t('counter.shop.out', { amount: money(70_150) }));
      await app.shot('cashbox');

      await tapRow(app, `${t('kit.today')} `);
      await shows(app, t('counter.shop.dayStart'), 70_800);
      await app.sees(/Sonali Bank/);
      await app.shot('cash-day');
      await app.back();
      await app.sees(t('counter.shop.byDay'));
      await app.back();
    });

    await shows(app, t('ledger.todaysProfit'), 1090);
    await shows(app, t('counter.shop.cashInHand'), 20_000);
    await app.tap(new RegExp(t('stock.reorder.title')));
    await expect(app.page).toHaveURL(/\/reorder/);
    await app.back();

    await test.step('a cost that is filled in joins today’s profit', async () => {
      await app.tap(new RegExp(t('counter.shop.addCosts')));
      await tapRow(app, 'Ghee');
      await app.fill(t('stock.form.cost'), '1200');
      await app.tap(t('kit.save'));
      await app.tab(t('kit.tabs.shop'));
      await shows(app, t('ledger.todaysProfit'), 1190);
      await app.sees(t('counter.shop.uncosted', { amount: money(50) }));
      await app.misses(t('counter.shop.addCosts'));
      await app.shot('shop-costed');
    });
  });
}

test('an empty cashbox asks for its opening balance, once', async ({ open }) => {
  const app = await open(await newShop(), { path: '/shop' });
  await app.tap(/^How much cash did you start with/);
  await app.fill('Amount', '5000');
  await app.tap('Save');
  await shows(app, 'Cash in hand', 5000);
  await app.misses(/^How much cash/);
});

test('a new shop is told what will show, and today rolls over at midnight', async ({ open }) => {
  const shop = await newShop();
  const app = await open(shop, { path: '/shop' });
  await shows(app, 'Cash in hand', 0);
  await app.page.clock.install();
  await app.page.reload();
  await app.tap('Cashbox');
  await app.sees('No money has moved');
  await app.shot('cashbox-empty');
  await app.back();
  await tapRow(app, 'Expenses');
  await app.sees('No expenses yet');
  await app.shot('expenses-empty');
  await app.back();

  await sellAmount(shop, 500, { cost: 400 });
  await shop.sync.once();
  await shows(app, 'Today’s profit', 100);

  // Online, the server would put the clock back.
  await app.setOffline(true);
  await app.page.clock.pauseAt(lastInstantOf(shop.clock.today()) - 2000);
  await shows(app, 'Today’s profit', 100);
  await app.page.clock.resume();
  await shows(app, 'Today’s profit', 0);
  await shows(app, 'Cash in hand', 500);
  await expect(app.screen.getByRole('radio').nth(5)).toHaveAccessibleName(/৳500\.00/);
  await app.shot('shop-new-day');
  await app.tab('Home');
  await expect(app.find('button', /^Today’s profit.*৳0\.00/)).toBeVisible();
});
