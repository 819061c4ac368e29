import { profileOf } from '@/database/selectors';
import { stateOf } from '../test/support/phones';
import { starting } from './support/handset';
import { signIn } from './support/signing-in';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a user renames the shop, exports the books and deletes the account (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const app = await open(shop, { ...look, path: '/settings' });
    const { t } = app;
    await app.sees(t('account.settings.faceLock'));
    await app.shot('settings');

    await app.tap(starting(t('account.settings.names')));
    await app.fill(t('account.welcome.name'), 'Rahim Uddin');
    await app.fill(t('account.welcome.businessName'), '');
    await app.shot('settings-names');
    await app.tap(t('kit.save'));
    await app.sees('Rahim Uddin');

    await app.tap(starting(t('ledger.sharing.links')));
    await app.sees(t('ledger.sharing.noLinks'));
    await app.shot('shared-links-empty');
    await app.back();

    const download = app.page.waitForEvent('download');
    await app.tap(starting(t('account.settings.export')));
    await app.tap(t('account.settings.startExport'));
    expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
    await app.find('button', t('account.settings.delete')).scrollIntoViewIfNeeded();
    await app.shot('settings-account');

    await app.setOffline(true);
    await app.tap(t('account.settings.delete'));
    await expect(app.find('button', t('account.settings.deleteYes'))).toBeDisabled();
    await app.find('checkbox', t('account.settings.deleteSure')).click();
    await app.shot('delete-account');
    await app.tap(t('account.settings.deleteYes'));
    await app.sees(t('account.settings.deleteUnanswered'));
    await app.setOffline(false);
    await app.tap(t('account.settings.deleteYes'));
    await app.sees(t('account.settings.deleted'));
    await app.misses(t('account.welcome.expired'));
    await expect(shop.sync.once()).rejects.toMatchObject({ code: 'signedOut' });
  });
}

test('language and catalogue reach the account, and other phones can be signed out', async ({
  open,
}) => {
  const shop = await newShop();
  const app = await open(shop);
  await app.sees('Add your first contact');
  await app.setSwitches({ biometrics: 'notEnrolled' });
  await app.tap('Settings');
  await app.sees(app.t('account.settings.notEnrolled'));
  await expect(app.find('switch', /^Face ID/)).toBeDisabled();

  await app.find('switch', /^Publish catalogue/).click();
  await expect(app.page).toHaveURL(/\/publish$/);
  await app.back();
  await app.sees('Products in the catalogue');
  await app.shot('settings-no-biometrics');
  await app.choose('বাংলা');
  await app.sees('এই ফোন');
  await expectSynced(shop, () => profileOf(stateOf(shop))).toMatchObject({
    language: 'bn',
    catalogPublished: true,
  });

  await app.choose('English');
  await app.tap(/^Signed-in phones/);
  await app.tap(/^Sign out other phones/);
  await app.sees('Sign out your other phones?');
  await app.tap('Sign out');
  await app.sees('Other phones are signed out');
  await expect(shop.sync.once()).rejects.toMatchObject({ code: 'signedOut' });
});

for (const look of LOOKS) {
  test(`a contact picked from the address book while offline survives signing out (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const app = await open(shop, { ...look, path: '/contact-form' });
    const { t } = app;
    const number = app.format.phone('+8801700000042');
    await app.sees(t('ledger.sharing.pickContact'));
    await app.setOffline(true);
    await app.setSwitches({ denied: ['contacts'] });
    await app.tap(t('ledger.sharing.pickContact'));
    await app.sees(t('ledger.sharing.contactsDenied'));
    await app.shot('address-book-denied');
    await app.setSwitches({ denied: [] });
    await app.tap(t('ledger.sharing.pickContact'));
    await app.sees(t('ledger.sharing.whichNumber'));
    await app.shot('address-book-numbers');
    await app.tap(starting(number));
    await expect(app.find('textbox', t('ledger.contact.phone'))).toHaveValue(number);
    await app.tap(t('kit.save'));
    await app.sees(t('ledger.noEntries.title'));
    await app.back();

    await app.tap(t('kit.settings'));
    await app.tap(t('account.settings.signOut'));
    await app.sees(t('account.settings.unsent', { count: 1 }));
    await app.shot('sign-out-unsent');
    await app.tap(t('account.settings.keepAndSignOut'));
    await app.sees(t('account.welcome.sendCode'));
    await app.setOffline(false);
    await app.page.goto('/');
    await signIn(app, shop.phone);
    await app.sees('Abdul Mannan');
    await expectSynced(shop, () => stateOf(shop).contact.size).toBe(1);

    await app.tap(t('kit.settings'));
    await app.tap(t('account.settings.signOut'));
    await app.sees(t('account.settings.signOutBody'));
    await app.shot('sign-out');
    await app.tap(t('account.settings.signOut'));
    await app.sees(t('account.welcome.sendCode'));
  });
}
