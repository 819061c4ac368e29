import { addCustomer, due, enter, syncAll } from '../test/support/phones';
import { anotherPhoneOf, expect, expectSynced, LOOKS, newShop, test } from './support/test';

/** Offline, one phone edits three entries to ৳550 and another, later, to ৳600. */
async function shopWithConflicts() {
  const first = await newShop();
  const karim = await addCustomer(first);
  const ids = [];
  for (let count = 0; count < 3; count++) ids.push(await enter(first, karim, 'gave', 500));
  await first.sync.once();

  const second = await anotherPhoneOf(first);
  for (const id of ids) await enter(first, karim, 'gave', 550, { id });
  for (const id of ids) await enter(second, karim, 'gave', 600, { id });
  await syncAll(first, second);
  return { shop: first, karim };
}

for (const look of LOOKS) {
  test(`a losing copy is restored, fixed or dropped (${look.language})`, async ({ open }) => {
    const { shop, karim } = await shopWithConflicts();
    const app = await open(shop, look);
    const { t, format } = app;
    const leaves = (count) => expect(app.text(t('review.keptAside'))).toHaveCount(count);

    await app.seesFigure(`${t('ledger.youWillGet')} ${format.money(180_000)}`);
    await app.tap(new RegExp(t('review.notice', { count: 3 })));
    await app.sees(t('review.inBooks'));
    await app.shot('review');

    await app.tap(t('review.use'));
    await leaves(2);

    await app.tap(t('review.fix'));
    await app.fill(t('kit.amount'), '575');
    await app.tap(t('kit.save'));
    await leaves(1);

    await app.tap(t('review.drop'));
    await app.sees(t('review.dropTitle'));
    await app.tap(t('review.drop'));
    await app.sees(t('review.emptyTitle'));
    await app.shot('review-empty');

    await expectSynced(shop, () => due(shop, karim)).toBe(550 + 575 + 600);
  });
}
