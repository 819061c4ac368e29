import { saveProfile } from '@/services/account/profile';
import { addContact } from '@/services/ledger/contacts';
import { sell } from '../../test/ledger/sharing';
import { addCustomer, enter } from '../../test/support/phones';
import { expectAccessible } from '../support/accessibility';
import { lendBanglaFont } from '../support/bangla-font';
import type { Handset } from '../support/handset';
import { expect, LOOKS, newShop, test } from '../support/test';

const KARIM = { name: 'Karim', type: 'customer', phone: '+8801700000041' } as const;

/** Opens the link in the last message, as the person who got it would. */
async function followLink(app: Handset) {
  // The sheet closes once its message has been handed over.
  await app.misses(app.t('ledger.sharing.bySms'));
  const page = await app.page.context().newPage();
  await lendBanglaFont(page);
  const [address] = (await app.handovers()).at(-1).text.match(/http\S+\/s\/\w{22}$/);
  await expect.poll(async () => (await page.goto(address)).status()).toBe(200);
  async function shot(name: string) {
    await expectAccessible(page, name);
    if (!process.env.SHOTS) return;
    await page.screenshot({ path: `${process.env.SHOTS}/${name}-${app.language}.png` });
  }
  return { page, shot, body: page.locator('body') };
}

for (const look of LOOKS) {
  test(`check 8: a statement link shows one contact's entries until it is revoked (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await saveProfile(shop, { language: look.language });
    const karim = await addContact(shop, KARIM, { direction: 'gave', amountPaisa: 1_250_000_000 });
    await enter(shop, karim, 'gave', 500, { note: 'Lentils and oil' });
    await enter(shop, karim, 'got', 200);
    const sale = await sell(shop, { contactId: karim });
    await enter(shop, await addCustomer(shop, 'Salma'), 'gave', 777, {
      note: 'Sari',
    });
    await shop.sync.once();

    const app = await open(shop, { ...look, path: `/contact/${karim}` });
    const { t, format } = app;
    await app.tap(t('ledger.sharing.shareStatement'));
    await app.sees(t('ledger.sharing.byWhatsApp'));
    await app.shot('share-statement');
    await app.tap(t('ledger.sharing.byOtherApp'));
    const statement = await followLink(app);
    await expect(statement.page.getByRole('listitem')).toHaveCount(4);
    await expect(statement.body).toContainText('Lentils and oil');
    await expect(statement.body).not.toContainText(/Salma|Sari/);
    await statement.shot('page-statement');

    await app.tap(/Miniket rice/);
    await app.tap(t('ledger.sharing.sendReceipt'));
    await app.sees(t('ledger.sharing.byWhatsApp'));
    await app.shot('share-receipt');
    await app.tap(t('ledger.sharing.bySms'));
    const receipt = await followLink(app);
    expect((await app.handovers()).at(-1).text).toContain(format.money(sale.totalPaisa));
    await expect(receipt.body).toContainText('Miniket rice');
    await expect(receipt.body).toContainText(format.money(sale.totalPaisa));
    await receipt.shot('page-receipt');

    await app.page.goto('/shared-links');
    await app.tap(new RegExp(`Karim.*${t('ledger.sharing.statement')}`));
    await app.tap(t('ledger.sharing.revoke'));
    await app.tap(t('ledger.sharing.revokeYes'));
    await app.sees(t('ledger.sharing.revoked'));
    await app.misses(t('kit.notSynced'));
    await app.shot('shared-links');
    await statement.page.reload();
    await expect(statement.body).toContainText('This link is no longer active');
    await expect(statement.body).not.toContainText('Lentils and oil');
    await statement.shot('page-inactive');
  });
}

test('a reminder that is looked at and not sent leaves no link', async ({ open }) => {
  const shop = await newShop();
  const karim = await addContact(shop, KARIM, { direction: 'gave', amountPaisa: 30_000 });
  await shop.sync.once();

  const app = await open(shop, { path: `/contact/${karim}` });
  await app.tap(app.t('ledger.sharing.remind'));
  await app.tap(app.t('kit.close'));
  await app.page.goto('/shared-links');
  await app.sees(app.t('ledger.sharing.noLinks'));
});

test('a reminder goes by SMS while offline, and never to someone the user owes', async ({
  open,
}) => {
  const shop = await newShop();
  await enter(shop, await addContact(shop, KARIM), 'gave', 300);
  await enter(shop, await addContact(shop, { name: 'Haji', type: 'supplier' }), 'got', 900);
  await shop.sync.once();

  const app = await open(shop);
  await app.tap(/^Haji/);
  await expect(app.find('button', 'Share statement')).toBeVisible();
  await expect(app.find('button', 'Remind (SMS/WhatsApp)')).toHaveCount(0);
  await app.back();

  await app.tap(/^Karim/);
  await app.setOffline(true);
  await app.setSwitches({ hasWhatsApp: false });
  await app.tap('Remind (SMS/WhatsApp)');
  await app.sees('The link starts working once this phone is online.');
  await app.misses('Send by WhatsApp');
  await app.shot('remind-offline');
  await app.tap('Send by SMS');

  await app.setOffline(false);
  await app.setSwitches({ hasWhatsApp: true });
  await app.misses('Offline — will sync');
  await app.tap('Remind (SMS/WhatsApp)');
  await app.tap('Send by WhatsApp');
  const [sms, whatsApp] = await app.handovers(2);
  expect(sms).toEqual({
    via: 'sms',
    to: KARIM.phone,
    text: expect.stringMatching(/^Rahim Store: Your due is ৳300\.00\. Statement: http/),
  });
  expect(whatsApp).toEqual({ ...sms, via: 'whatsapp' });
  await expect((await followLink(app)).body).toContainText('Your due ৳300.00');
});
