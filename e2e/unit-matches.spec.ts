import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { addContact } from '@/services/ledger/contacts';
import { changeProduct } from '@/services/stock/products';
import { acceptAsNewContact, openInvitations } from '@/services/trade/invitations';
import { saveMapping } from '@/services/trade/mappings';
import { DOUBLE_TAP_MS } from '@/theme/touch';
import { stockOf } from '../test/counter/counter';
import { enter, stateOf, syncAll, units } from '../test/support/phones';
import { linkedPair, order, recordBill } from '../test/trade/bazar';
import { partners } from '../test/trade/pair';
import { starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a match is typed from the larger unit, kept, previewed and cleared (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, kilos, sacks } = await partners({ shop: newShop });
    const id = await recordBill(shop, 'purchase', supplierId, [kilos, 'kg', 600], 60);
    await syncAll(shop, supplier);
    const app = await open(supplier, { ...look, path: `/order/${id}` });
    const { t, format } = app;
    const inSacks = (count: number) => format.quantity(units(count), 'sack');
    const yours = (count: number) => t('trade.line.yours', { qty: inSacks(count), name: 'Rice' });
    const [kg, sack] = [{ unit: format.unit('kg') }, { unit: format.unit('sack') }];

    await app.tap(starting(`${t('trade.line.match')} Rice`));
    await app.find('checkbox', /^Rice/).click();
    await app.fill(t('trade.match.ownFactor', sack), '60');
    await app.sees(inSacks(10));
    await app.shot('match-from-own-unit');
    await app.tap(t('kit.save'));
    await app.sees(yours(10));
    await expectSynced(supplier, () => [...stateOf(supplier).mapping.values()]).toMatchObject([
      { factor: units(1), factorPer: units(60) },
    ]);
    await app.tap(t('trade.accept'));
    await app.sees(t('trade.status.accepted'));

    await app.tap(`${t('kit.change')} Rice: ${yours(10)}`);
    await app.choose(t('trade.match.theirUnit', kg));
    await app.sees(inSacks(-35_970));
    await app.shot('match-previewed');
    await app.tap(t('kit.save'));
    await app.tap(t('kit.doubts.no'));
    await app.choose(t('trade.match.ownUnit', sack));
    await app.fill(t('trade.match.ownFactor', sack), '30');
    await app.tap(t('kit.save'));
    await expectSynced(supplier, () => stockOf(supplier, sacks)).toBe(10);

    await app.page.goto(`/contact/${shopId}/products`);
    await app.sees(`${format.quantity(units(30), 'kg')} = ${yours(1)}`);
    await app.page.goto(`/order/${id}`);
    await app.tap(`${t('kit.change')} Rice: ${yours(20)}`);
    await app.tap(t('trade.match.clear'));
    await app.sees(t('trade.line.noStock'));
    await expectSynced(supplier, () => stockOf(supplier, sacks)).toBe(30);
  });

  test(`a corrected match takes its other unit and a waiting order with it (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, rice, biscuit, ownOil } = await linkedPair(newShop);
    for (const [unit, size] of [
      ['sack', 50],
      ['kg', 1],
    ] as const) {
      const goods = { itemKey: itemKeyOf(rice.id, unit, units(size)), name: rice.name, unit };
      await saveMapping(shop, supplierId, goods, { productId: ownOil.id, factor: units(size) });
    }
    await changeProduct(supplier, biscuit.id, { published: false });
    const id = await order(shop, supplierId, [[rice, 'kg', 7]]);
    const withdrawn = await order(shop, supplierId, [[biscuit, 'carton', 1]]);
    await syncAll(supplier, shop);
    const app = await open(shop, { ...look, path: `/contact/${supplierId}/products` });
    const { t, format } = app;
    const inKg = (count: number) => format.quantity(units(count), 'kg');

    await app.tap(new RegExp(format.unit('sack')));
    await app.tap(t('trade.match.find'));
    await app.tap(/^Rice, loose/);
    await app.fill(t('trade.match.factor', { unit: format.unit('sack') }), '50');
    await expect(
      app.find('switch', t('trade.match.otherUnits', { units: format.unit('kg') })),
    ).toBeChecked();
    await app.shot('match-other-units');
    await app.tap(t('kit.save'));
    await app.sees(`${inKg(1)} = ${t('trade.line.yours', { qty: inKg(1), name: 'Rice, loose' })}`);
    await app.page.goto(`/order/${id}`);
    await app.sees(inKg(27));
    await app.misses('Teer oil');
    await app.page.goto(`/order/${withdrawn}`);
    await app.sees(t('trade.status.withdrawn'));
    await app.shot('order-withdrawn');
  });

  test(`an inviter sees who answered, above the orders, and a shortage follows the ticks (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, rice, biscuit } = await linkedPair(newShop);
    const other = await newShop('Mina Telecom');
    const karim = await addContact(supplier, {
      name: 'Karim',
      phone: other.phone,
      type: 'customer',
    });
    await enter(supplier, karim, 'gave', 12_500);
    for (const sacks of [20, 15]) await order(shop, supplierId, [[rice, 'sack', sacks]]);
    await order(shop, supplierId, [[biscuit, 'carton', 1]]);
    await changeProduct(supplier, biscuit.id, { archived: true });
    await syncAll(shop, supplier);
    const app = await open(supplier, { ...look, path: `/contact/${karim}/link` });
    const { t, money } = app;

    await app.tap(t('trade.link.invite'));
    await app.tap(t('trade.tell'));
    await app.tap(t('ledger.sharing.bySms'));
    expect(JSON.stringify(await app.handovers())).toContain(new URL(app.page.url()).origin);
    const received = () => openInvitations(stateOf(other), 'invitee');
    await expectSynced(other, received).toHaveLength(1);
    const [{ id }] = received();
    const hajiId = await acceptAsNewContact(other, id, { name: 'Haji', type: 'supplier' });
    await other.sync.once();
    await app.sees('Mina Telecom');
    const invitee = await open(other, { ...look, path: `/contact/${hajiId}/link` });
    await invitee.sees(t('trade.link.confirming'));
    await invitee.shot('link-confirming');

    await app.page.goto('/inbox');
    await expect(app.text(t('trade.link.isIt', { name: 'Karim' }))).toBeInViewport();
    await app.shot('link-answered');
    await app.tap(t('trade.link.confirm'));
    await invitee.sees(t('trade.link.linked'));

    await app.tap(t('trade.several.title'));
    await app.sees(t('trade.several.short', { goods: 'Miniket rice' }));
    await app.sees(t('trade.concern.archived'));
    await app.shot('several-short');
    await app.find('checkbox', new RegExp(money(68_000))).click();
    await app.sees(t('trade.several.enough'));
  });
}

test('a double tap on “Review order” opens the review and sends nothing', async ({ open }) => {
  const { shop, supplierId } = await linkedPair(newShop);
  const app = await open(shop, { path: `/contact/${supplierId}`, hasTouch: true });
  const { t, page } = app;
  await app.tap(starting(t('trade.catalog.title')));
  await app.find('button', t('kit.more', { name: 'Miniket rice' })).dblclick();
  await app.sees(new RegExp(app.money(6800)));

  const review = await app.find('button', starting(t('trade.cart.review'))).boundingBox();
  const [x, y] = [review.x + review.width / 2, review.y + review.height / 2];
  // The clock is held, so that the gap between the taps does not depend on the machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(DOUBLE_TAP_MS / 2);
  const send = await app.find('button', t('trade.cart.send')).boundingBox();
  expect(y > send.y && y < send.y + send.height).toBe(true);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await app.shot('double-tap');
  await shop.sync.once();
  expect(stateOf(shop).openProposals.size).toBe(0);

  await app.tap(t('trade.cart.send'));
  await expectSynced(shop, () => stateOf(shop).openProposals.size).toBe(1);
});
