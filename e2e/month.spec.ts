import { firstDayOf, monthOf, shiftDay } from '@jorakhata/domain/calendar';
import { voidDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import { writeOff } from '@/services/stock/counts';
import { newProduct, returnGoods, sell } from '../test/counter/counter';
import { spend } from '../test/counter/day-book';
import { addCustomer, enter, taka, units } from '../test/support/phones';
import { starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

/** Rice earns ৳7 a kg, and soap ৳8 a piece. */
async function twoMonths() {
  const shop = await newShop();
  const today = shop.clock.today();
  const first = firstDayOf(monthOf(today));
  const lastMonth = shiftDay(first, -1);
  const rice = await newProduct(shop, 'Rice', { price: 75, cost: 68, stock: 5000, unit: 'kg' });
  const soap = await newProduct(shop, 'Soap', { price: 60, cost: 52, stock: 200 });
  const karim = await addCustomer(shop, 'Karim', 900);
  const onCredit = { contactId: karim, mode: 'credit' } as const;

  await sell(shop, rice, { qty: 2000 }, { date: lastMonth });
  await sell(shop, soap, { qty: 5 }, { date: lastMonth, ...onCredit });
  await spend(shop, 3000, 'rent', { daysAgo: Number(today.slice(-2)) });

  await sell(shop, rice, { qty: 40 }, { date: first, contactId: karim, tenderedPaisa: taka(1000) });
  const soaps = await sell(shop, soap, { qty: 100 }, onCredit);
  await returnGoods(shop, soaps.id, { qty: 10, mode: 'credit' });
  await enter(shop, karim, 'gave', 250);
  await enter(shop, karim, 'got', 1200, { mode: 'mobile' });
  await spend(shop, 120, 'transport');
  await spend(shop, 100, 'Ice');
  await spend(shop, 50, 'ice');
  await writeOff(shop, soap.id, units(3), 'damaged');

  // Neither of these counts, and nor does Karim's opening balance.
  await voidDocument(shop, (await sell(shop, rice, { qty: 9 }, onCredit)).id);
  await enter(shop, await addContact(shop, { name: 'Mama', type: 'personal' }), 'gave', 5000);
  await shop.sync.once();
  return { shop, lastMonth };
}

for (const look of LOOKS) {
  test(`the month equals a sum by hand (${look.language})`, async ({ open }) => {
    const { shop, lastMonth } = await twoMonths();
    const app = await open(shop, { ...look, path: '/shop' });
    const { t, format, money } = app;

    async function shows(dayBefore: string, rows: [string, number, number][]) {
      const before = format.date(dayBefore, 'MMMM');
      const labels = () =>
        app.screen.getByRole('group').evaluateAll((all) => all.map((row) => row.ariaLabel));
      await expect
        .poll(labels)
        .toEqual(
          rows.map(([label, now, then]) => `${label} ${money(now)}, ${before} ${money(then)}`),
        );
    }

    await expect(app.find('button', starting(t('counter.shop.unbilled')))).toContainText(
      money(250),
    );
    await app.shot('shop-unbilled');
    await app.tap(t('counter.shop.month.title'));
    await shows(lastMonth, [
      // 40 × 75 + 90 × 60, and 2,000 × 75 + 5 × 60
      [t('counter.sale.list'), 8400, 150_300],
      [t('counter.shop.month.margin'), 1000, 14_040],
      [t('counter.shop.expenses'), 270, 3000],
      [t('counter.shop.month.profit'), 730, 11_040],
      // (3,000 − 1,000) + (6,000 − 600) + 250
      [t('counter.shop.month.given'), 7650, 300],
      [t('counter.shop.month.unbilled'), 250, 0],
      [t('counter.shop.month.collected'), 1200, 0],
      ['Ice', 150, 0],
      [t('counter.shop.categories.transport'), 120, 0],
      [t('counter.shop.categories.rent'), 0, 3000],
      [t('counter.shop.stockLoss'), 156, 0],
      ['Soap', 720, 40],
      ['Rice', 280, 14_000],
    ]);
    await expect(app.find('button', t('counter.shop.month.later'))).toBeDisabled();
    await app.shot('month');
    await app.text('Rice').scrollIntoViewIfNeeded();
    await app.shot('month-end');

    await app.tap(t('counter.shop.month.earlier'));
    await app.sees(format.date(lastMonth, 'MMMM y'));
    await shows(shiftDay(firstDayOf(monthOf(lastMonth)), -1), [
      [t('counter.sale.list'), 150_300, 0],
      [t('counter.shop.month.margin'), 14_040, 0],
      [t('counter.shop.expenses'), 3000, 0],
      [t('counter.shop.month.profit'), 11_040, 0],
      [t('counter.shop.month.given'), 300, 0],
      [t('counter.shop.categories.rent'), 3000, 0],
      ['Rice', 14_000, 0],
      ['Soap', 40, 0],
    ]);
  });
}
