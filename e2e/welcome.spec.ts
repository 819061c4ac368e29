import { freshNumber } from '../test/support/phones';
import { askForCode, giveNames } from './support/signing-in';
import { expect, LOOKS, test } from './support/test';

for (const look of LOOKS) {
  test(`a newcomer signs in and keeps a first account (${look.language})`, async ({ open }) => {
    const app = await open(undefined, look);
    const { t, format } = app;
    await app.sees(t('account.welcome.promise'));
    await app.shot('sign-in');

    await app.fill(t('account.welcome.phone'), '01712');
    await app.tap(t('account.welcome.sendCode'));
    await app.sees(t('problems.field.badPhone'));

    const code = await askForCode(app, freshNumber());
    await app.fill(t('account.welcome.code'), code === '000000' ? '111111' : '000000');
    await app.sees(t('problems.refusal.wrongCode'));
    await app.shot('code');
    await app.fill(t('account.welcome.code'), format.digits(code));
    await giveNames(app, 'রহিম', 'মেসার্স রহিম জেনারেল স্টোর');

    await app.tap(t('ledger.contact.add'));
    await app.fill(t('ledger.contact.name'), 'Mohammad Abdul Karim Chowdhury (North Para)');
    await app.fill(t('ledger.contact.opening'), '৯,৯৯,৯৯,৯৯৯.০১');
    await app.tap(t('kit.save'));
    await app.sees(t('problems.field.amountTooLarge'));
    await app.shot('contact-form');
    await app.fill(t('ledger.contact.opening'), '৯,৯৯,৯৯,৯৯৯');
    await app.tap(t('kit.save'));

    await app.tap(t('ledger.got'));
    await app.fill(t('kit.amount'), '200');
    await app.shot('entry-form');
    await app.find('button', t('kit.save')).evaluate((save) => [save.click(), save.click()]);
    const owed = `${t('ledger.youWillGet')} ${format.money(9_999_979_900)}`;
    await app.seesFigure(owed);
    await app.shot('contact-ledger');

    await app.back();
    await app.page.reload();
    await app.seesFigure(owed);
    await app.shot('home');
  });
}

test('the first screen switches language, and says that it needs internet', async ({ open }) => {
  const app = await open(undefined, { language: 'bn' });
  await app.choose('English');
  await app.setOffline(true);
  await app.sees('Sign-in needs internet');
  await app.setOffline(false);
  await app.page.reload();
  await expect(app.find('button', 'Send code')).toBeVisible();
});
