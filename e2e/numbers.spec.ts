import { codeSentTo } from '../dev/acting/new-shop';
import { freshNumber } from '../test/support/phones';
import { type Handset, starting } from './support/handset';
import { giveNames, signIn } from './support/signing-in';
import { LOOKS, shopWithKarim, test } from './support/test';

const forgetProof = ({ api, phone }) =>
  api({ method: 'POST', path: '/dev/forget-proof', body: { phone } });

async function proveNumber(app: Handset, phone: string) {
  await app.tap(app.t('account.welcome.sendCode'));
  await app.find('textbox', app.t('account.welcome.code')).waitFor();
  await app.fill(app.t('account.welcome.code'), await codeSentTo(process.env.E2E_API, phone));
}

for (const look of LOOKS) {
  test(`a signed-in phone lets in a new one, lists it and signs it out (${look.language})`, async ({
    open,
  }) => {
    const { shop } = await shopWithKarim(500);
    const [old, fresh] = [await open(shop, look), await open(undefined, look)];
    const { t } = old;
    await old.sees('Karim');
    await forgetProof(shop);
    await signIn(fresh, shop.phone);
    const pin = await fresh.text(/^[\d০-৯]{4}$/).innerText();
    await fresh.shot('claim');

    await old.tap(new RegExp(t('account.access.approve.notice')));
    await old.fill(t('account.access.approve.pin'), pin);
    await old.shot('approve-phone');
    await old.tap(t('account.access.approve.yes'));
    await fresh.sees('Karim');
    await old.misses(t('account.access.approve.notice'));

    await old.tap(t('kit.settings'));
    await old.tap(starting(t('account.access.phones.title')));
    await old.sees(t('account.access.phones.unused'));
    await old.shot('signed-in-phones');
    await old.tap(t('account.access.phones.signOut', { name: t('account.access.phones.unnamed') }));
    await old.tap(t('account.settings.signOut'));
    await fresh.sees(t('account.welcome.expired'));
  });

  test(`an owner who started empty books opens the old ones by name (${look.language})`, async ({
    open,
  }) => {
    const { shop } = await shopWithKarim(500);
    await forgetProof(shop);
    const app = await open(undefined, look);
    const { t } = app;
    await signIn(app, shop.phone);
    await app.fill(t('account.access.claim.name'), 'Karim Store');
    await app.tap(t('account.access.claim.open'));
    await app.sees(t('problems.refusal.wrongName'));
    await app.tap(t('account.access.claim.startEmpty'));
    await app.shot('start-empty');
    await app.tap(t('account.access.claim.startEmptyYes'));
    await giveNames(app, 'Rahim Uddin', 'New Store');

    await app.tap(t('kit.settings'));
    await app.tap(starting(t('account.access.earlier.title')));
    await app.shot('earlier-books');
    await proveNumber(app, shop.phone);
    await app.fill(t('account.access.claim.name'), 'রহিম');
    await app.tap(t('account.access.claim.open'));
    await app.fill(t('account.access.claim.contactName'), 'করিম');
    await app.shot('claim-common-name');
    await app.tap(t('account.access.claim.open'));
    // A browser opens the other books at the same address.
    await app.sees(t('account.access.earlier.body'));
    await app.back();
    await app.sees('Karim');
  });

  test(`a phone whose number was resold asks for a new one (${look.language})`, async ({
    open,
  }) => {
    const { shop } = await shopWithKarim(500);
    const [app, stranger] = [await open(shop, look), await open(undefined, look)];
    const { t } = app;
    await app.sees('Karim');
    await forgetProof(shop);
    await signIn(stranger, shop.phone);
    await stranger.tap(t('account.access.claim.startEmpty'));
    await stranger.tap(t('account.access.claim.startEmptyYes'));
    await app.sees(t('account.access.lost'));
    await app.shot('number-lost');

    const phone = freshNumber();
    await app.tap(new RegExp(t('account.access.lost')));
    await app.fill(t('account.access.change.phone'), shop.phone);
    await proveNumber(app, shop.phone);
    await app.sees(t('account.access.change.inUseBody'));
    await app.shot('number-in-use');
    await app.tap(t('kit.cancel'));
    await app.fill(t('account.access.change.phone'), phone);
    await app.misses(t('account.access.change.wayBack'));
    await app.shot('change-number');
    await proveNumber(app, phone);
    await app.sees('Karim');
    await app.misses(t('account.access.lost'));
    await app.tap(t('kit.settings'));
    await app.sees(app.format.phone(phone));
    await app.find('button', t('account.settings.delete')).scrollIntoViewIfNeeded();
    await app.shot('number-changed');
    await app.tap(starting(t('account.access.change.title')));
    await app.sees(t('account.access.change.wayBack'));
    await app.shot('change-number-again');
  });
}
