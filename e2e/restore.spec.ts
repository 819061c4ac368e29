import { saveProfile } from '@/services/account/profile';
import { contactsAndProducts, pushAll, sales } from '../bench/workloads';
import { expect, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a new phone shows its progress, and carries on where it was cut off (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await saveProfile(shop, { language: look.language });
    await shop.sync.once();
    // One in five of these sales of ৳300 is on credit.
    await pushAll(shop, contactsAndProducts(10), sales(4000, 10));

    const app = await open(shop, { ...look, path: 'about:blank' });
    const { page, t, money } = app;
    const fetchedSince: string[] = [];
    let pagesUntilCut = 1;
    await page.route(/\/sync\/pull.*wait=0/, (route) => {
      if (pagesUntilCut-- <= 0) return route.abort();
      fetchedSince.push(new URL(route.request().url()).searchParams.get('since'));
      return route.continue();
    });

    const percentDone = async () =>
      Number(
        await app.find('progressbar', t('account.welcome.restoring')).getAttribute('aria-valuenow'),
      );

    await page.goto('/');
    await app.sees(t('account.welcome.restorePaused'));
    const atFirstCut = await percentDone();
    expect(atFirstCut).toBeGreaterThan(0);
    await app.shot('restore-paused');

    pagesUntilCut = 1;
    await app.tap(new RegExp(`${t('kit.retry')}$`));
    await expect.poll(percentDone).toBeGreaterThan(atFirstCut);
    await app.sees(t('account.welcome.restorePaused'));

    await page.goto('about:blank');
    pagesUntilCut = Infinity;
    await page.goto('/');
    await app.seesFigure(`${t('ledger.youWillGet')} ${money(240_000)}`);
    expect(new Set(fetchedSince.slice(0, 3)).size, 'no page is fetched twice').toBe(3);
  });
}
