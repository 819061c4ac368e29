import { shiftDay } from '@jorakhata/domain/calendar';
import { changeContact } from '@/services/ledger/contacts';
import { addCustomer } from '../../test/support/phones';
import { expect, LOOKS, newShop, shopWithKarim, test } from '../support/test';

for (const look of LOOKS) {
  test(`check 12: a collection date schedules 09:00, and paying off cancels it (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await addCustomer(shop, 'Karim', 500);
    for (const [name, days] of [
      ['Salma', 0],
      ['Jamal', -3],
    ] as const) {
      await changeContact(shop, await addCustomer(shop, name, 500), {
        collectionDate: shiftDay(shop.clock.today(), days),
      });
    }
    await shop.sync.once();

    const app = await open(shop, look);
    const { t } = app;
    await expect(app.find('button', /^Salma/)).toContainText(t('ledger.sharing.dueToday'));
    await expect(app.find('button', /^Jamal/)).toContainText(t('ledger.sharing.overdue'));
    await app.shot('home-collections');

    await app.tap(/^Karim/);
    await app.tap(t('ledger.sharing.setDate'));
    await app.choose(t('kit.tomorrow'));
    await app.shot('collection-date');
    await app.tap(t('kit.save'));
    const forKarim = async () =>
      (await app.scheduled()).filter(({ title }) => title.includes('Karim'));
    const at = Date.parse(`${shiftDay(shop.clock.today(), 1)}T09:00+06:00`);
    await expect
      .poll(forKarim)
      .toMatchObject([{ at, title: t('ledger.sharing.alertTitle', { name: 'Karim' }) }]);
    await app.sees(t('ledger.sharing.collectOn', { day: t('kit.tomorrow') }));
    await app.shot('collection-set');

    await app.tap(t('ledger.got'));
    await app.fill(t('kit.amount'), '500');
    await app.tap(t('kit.save'));
    await expect.poll(forKarim).toEqual([]);
  });
}

test('with notifications refused, the date is kept and the user is told', async ({ open }) => {
  const { shop } = await shopWithKarim(500);
  const app = await open(shop, { width: 320 });
  const day = shiftDay(shop.clock.today(), 12);
  await app.tap(/^Karim/);
  await app.setSwitches({ denied: ['notifications'] });
  await app.tap('Set collection date');
  await app.pickDay('Date', day);
  await app.tap('Save');
  await app.sees(app.t('ledger.sharing.notificationsOff'));
  await app.shot('collection-denied');
  await app.tap('Done');
  await app.sees(`Collect: ${app.format.day(day, shop.clock.today())}`);
  await app.shot('collection-narrow');

  await app.tap('Set collection date');
  await app.tap('Remove date');
  await app.sees('Share statement');
  await app.misses(/^Collect:/);
});
