import { saveProfile } from '@/services/account/profile';
import { changeContact } from '@/services/ledger/contacts';
import { newProduct, newProducts, openForm, packOf, sell } from '../test/counter/counter';
import { addCustomer, due, enter, stateOf, syncAll, taka } from '../test/support/phones';
import { linkedPair, order } from '../test/trade/bazar';
import { counterOf } from './support/counter';
import { starting } from './support/handset';
import { printed } from './support/pages';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: {
    shop: 'Haji Traders',
    address: 'Shop 12, Old Bazar',
    buyer: 'Rahim Store',
    rice: 'Miniket rice',
    oil: 'Soybean oil 1 L',
  },
  bn: {
    shop: 'হাজী ট্রেডার্স',
    address: '১২ নং দোকান, পুরান বাজার',
    buyer: 'রহিম স্টোর',
    rice: 'মিনিকেট চাল',
    oil: 'তীর তেল ১ লিটার',
  },
};

async function wholesaler(names) {
  const shop = await newShop(names.shop);
  const sack = { ...packOf('sack', 50, 3600), wholesalePricePaisa: taka(3400) };
  const rice = await newProduct(shop, names.rice, { unit: 'kg', price: 75, packs: [sack] });
  const oil = await newProduct(shop, names.oil, {
    unit: 'bottle',
    price: 185,
    packs: [packOf('carton', 12, 2160)],
  });
  const contactId = await addCustomer(shop, names.buyer);
  await enter(shop, contactId, 'gave', 10_000, { date: '2026-11-01' });
  return { shop, rice, oil, contactId };
}

for (const look of LOOKS) {
  const names = NAMES[look.language];

  test(`a regular buyer's line takes two taps, at their price and within their limit (${look.language})`, async ({
    open,
  }) => {
    const { shop, rice, oil, contactId } = await wholesaler(names);
    await newProducts(shop, 20);
    await sell(shop, rice, { pack: rice.packs[0] }, { contactId });
    await sell(shop, oil, { pack: oil.packs[0] }, { contactId });
    await shop.sync.once();

    const app = await open(shop, { ...look, path: `/contact/${contactId}` });
    const { t, format, money } = app;
    const counter = counterOf(app);
    const priceOf = (unit) => t('counter.price', { unit: format.unit(unit) });
    await app.tap(t('kit.menu'));
    await app.tap(t('ledger.buyer.title'));
    await app.choose(t('ledger.buyer.wholesale'));
    await app.fill(t('ledger.buyer.limit'), '20000');
    await app.tap(t('ledger.buyer.add'));
    await app.fill(t('stock.searchProducts'), names.oil);
    await app.tap(new RegExp(names.oil));
    await app.choose(format.unit('carton'));
    await app.fill(priceOf('carton'), '2040');
    await app.shot('own-price');
    await app.tap(t('kit.done'));
    await app.sees(format.rate(taka(2040), 'carton'));
    await app.shot('buyer');
    await app.tap(t('kit.save'));
    const buyer = () => stateOf(shop).contact.get(contactId);
    await expectSynced(shop, buyer).toMatchObject({
      priceList: 'wholesale',
      ownPrices: [{ pricePaisa: taka(2040) }],
    });

    await app.page.goto(`/bill/sale?contactId=${contactId}`);
    await app.sees(new RegExp(`/${format.unit('sack')}`));
    await app.page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, true);
    });
    await counter.add(names.rice);
    await app.choose(format.quantity(3000, 'sack'));
    expect(await app.page.evaluate(() => window.taps)).toBe(2);
    await counter.seesTotal(10_200);

    await counter.openLine(names.rice);
    await app.fill(priceOf('sack'), '3350');
    await app.tap(t('kit.done'));
    await app.shot('keep-price');
    await app.tap(new RegExp(`${t('ledger.buyer.keep')}$`));
    await counter.add(names.oil);
    await counter.seesTotal(12_090);
    await counter.payOnCredit();
    const figures = { due: money(10_000), after: money(22_090), limit: money(20_000) };
    await app.sees(t('ledger.buyer.overLimit', { name: names.buyer, ...figures }));
    await app.shot('over-limit');
    await app.tap(t('kit.doubts.yes'));
    await expectSynced(shop, () => due(shop, contactId)).toBe(22_090);
    expect(buyer().ownPrices.at(-1).pricePaisa).toBe(taka(3350));
  });

  test(`a memo and a statement print with no signal (${look.language})`, async ({ open }) => {
    const { shop, rice, oil, contactId } = await wholesaler(names);
    const form = await openForm(shop, { kind: 'sale', contactId });
    form.add(rice, { pack: rice.packs[0], qty: 3, price: 3350 });
    form.add(oil, { pack: oil.packs[0], price: 2040 });
    const sale = await form.save({ tenderedPaisa: taka(5000), note: 'Slow payer' });
    await enter(shop, contactId, 'got', 90);
    await saveProfile(shop, { language: look.language });
    await shop.sync.once();

    const app = await open(shop, { ...look, path: '/settings' });
    const { t, money } = app;
    const print = (key) => t(`ledger.sharing.print.${key}`);
    await app.tap(starting(t('account.settings.names')));
    await app.fill(t('account.settings.address'), names.address);
    await app.fill(t('account.settings.shopPhone'), '01700-000002');
    await app.shot('shop-address');
    await app.tap(t('kit.save'));
    await app.misses(t('account.settings.addressHint'));
    await app.page.goto(`/contact/${contactId}`);
    await app.sees(t('ledger.sharing.shareStatement'));
    await app.setOffline(true);

    await app.tap(t('ledger.sharing.shareStatement'));
    await app.shot('statement-link');
    await app.tap(print('statement'));
    await app.pickDay(print('from'), '2026-12-01');
    await app.choose(print('a5'));
    await app.shot('print-statement');
    await app.tap(print('print'));
    const inOrder = (...amounts) => new RegExp(amounts.map((amount) => money(amount)).join('.*'));
    expect(await printed(app, 'statement-a5', 148)).toMatch(
      inOrder(10_000, 17_090, 17_000, 17_000),
    );

    await app.tap(starting(t('ledger.kind.sale')));
    await app.shot('receipt');
    for (const [paper, widthMm, way] of [
      ['a5', 148, 'print'],
      ['roll', 58, 'pdf'],
    ] as const) {
      await app.tap(print('memo'));
      await app.choose(print(paper));
      await app.tap(print(way));
      const memo = await printed(app, `memo-${paper}`, widthMm);
      expect(memo).toContain(names.address);
      expect(memo).toMatch(inOrder(12_090, 10_000, -5000, 17_090));
      expect(memo).not.toContain('Slow payer');
    }
    expect((await app.handovers()).at(-1).to).toBe(`memo-${sale.receiptNo}.pdf`);
  });

  test(`an order past a buyer's limit warns before it is accepted (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, rice } = await linkedPair(newShop);
    await changeContact(supplier, shopId, { creditLimitPaisa: taka(5000) });
    await order(shop, supplierId, [[rice, 'sack', 2]]);
    await syncAll(shop, supplier);

    const app = await open(supplier, { ...look, path: '/inbox' });
    await app.tap(new RegExp(app.t('trade.concern.credit')));
    await app.sees(new RegExp(app.money(5000)));
    await app.shot('accept-over-limit');
  });
}

test('choosing a debtor whose prices differ shows the new total before saving', async ({
  open,
}) => {
  const { shop, contactId } = await wholesaler(NAMES.en);
  await changeContact(shop, contactId, { priceList: 'wholesale' });
  await shop.sync.once();

  const app = await open(shop, { path: '/bill/sale' });
  const counter = counterOf(app);
  await counter.add('Miniket rice');
  await app.choose('1 sack');
  await counter.seesTotal(3600);
  await counter.payOnCredit();
  await app.tap(/Rahim Store/);
  await counter.seesTotal(3400);
  await counter.payOnCredit();
  await expectSynced(shop, () => due(shop, contactId)).toBe(13_400);
});
