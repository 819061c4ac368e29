import { due } from '../../test/support/phones';
import type { Handset } from '../support/handset';
import { enableLock, stayAway, unlock } from '../support/lock';
import { signIn } from '../support/signing-in';
import { expect, expectSynced, LOOKS, shopWithKarim, test } from '../support/test';

async function showsOnlyTheLock(app: Handset) {
  await app.sees(app.t('account.settings.locked'));
  const layers = await app.page.locator('#root, [aria-modal]').allInnerTexts();
  expect(layers.join()).not.toMatch(/Karim|Rahim|৳/);
}

for (const look of LOOKS) {
  test(`check 11: after two minutes away, the lock comes before any data (${look.language})`, async ({
    open,
  }) => {
    const app = await open((await shopWithKarim(500)).shop, look);
    await enableLock(app);
    await stayAway(app, 30);
    await app.sees('Karim');
    await stayAway(app, 120);
    await showsOnlyTheLock(app);
    await app.shot('lock');
    await unlock(app);
    await app.sees('Karim');
  });
}

test('the lock hides links, forms, sheets and toasts, and gives them back as they were', async ({
  open,
}) => {
  const { shop, karim } = await shopWithKarim(500);
  const app = await open(shop);
  await enableLock(app);
  await app.page.goto(`/contact/${karim}`);
  await showsOnlyTheLock(app);
  await expect(app.screen).not.toContainText('Karim');
  await unlock(app);

  await app.tap('Remind (SMS/WhatsApp)');
  await app.sees(/: Your due is/);
  await stayAway(app, 120);
  await showsOnlyTheLock(app);
  await app.shot('lock-over-sheet');
  await app.page.keyboard.press('Escape');
  await unlock(app);
  await app.sees(/: Your due is/);
  await app.tap('Close');

  await app.tap('Got');
  await app.fill('Amount', '500');
  await stayAway(app, 120);
  await showsOnlyTheLock(app);
  await app.page.keyboard.type('9');
  await unlock(app);
  await expect(app.find('textbox', 'Amount')).toHaveValue('500');
  await app.tap('Save');

  await app.seesFigure('Settled ৳0.00');
  await app.tap('Set collection date');
  await app.sees('Karim owes you nothing now.');
  await stayAway(app, 120);
  await showsOnlyTheLock(app);
  await app.page.evaluate(
    (path) => window.standIns.notifier.tap({ path }),
    `contact/${karim}/entry/gave`,
  );
  await showsOnlyTheLock(app);
  await unlock(app);
  await app.sees('Amount');
});

test('a phone that lost its screen lock opens by code, and keeps what was unsent', async ({
  open,
}) => {
  const { shop, karim } = await shopWithKarim(500);
  const app = await open(shop);
  await enableLock(app);
  await app.tap(/^Karim/);
  await app.setOffline(true);
  await app.tap('Got');
  await app.fill('Amount', '200');
  await app.tap('Save');
  await app.seesFigure('You will get ৳300.00');

  await app.setSwitches({ unlocking: 'impossible' });
  await stayAway(app, 120);
  await app.sees('Sign in with a code');
  await app.shot('lock-stuck');
  await app.tap('Sign in with a code');
  await app.sees('Send code');
  await app.setOffline(false);
  await signIn(app, shop.phone);
  await app.sees('Karim');
  await expectSynced(shop, () => due(shop, karim)).toBe(300);
});
