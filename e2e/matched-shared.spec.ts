import { TEXTS } from '@jorakhata/domain/ledger/pages/texts';
import { saveProfile } from '@/services/account/profile';
import { unlink } from '@/services/trade/invitations';
import { agree } from '../test/support/proposals';
import { record, sendBack } from '../test/trade/bills';
import { partners } from '../test/trade/pair';
import { expectAccessible } from './support/accessibility';
import { lendBanglaFont } from './support/bangla-font';
import { expect, LOOKS, newShop, test } from './support/test';

const linkedShops = () => partners({ shop: newShop });

for (const look of LOOKS) {
  test(`a public receipt lists its returns, and takes off the accepted one (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, purchase, sync } = await linkedShops();
    await saveProfile(supplier, { language: look.language });
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await agree(supplier, shop, await sendBack(supplier, bill, 0, 0.5));
    await sendBack(supplier, bill, 0, 1);
    await sync();
    const app = await open(supplier, { ...look, path: `/receipt/${bill}` });
    const { t, money } = app;

    await app.tap(t('ledger.sharing.sendReceipt'));
    await app.tap(t('ledger.sharing.bySms'));
    const [address] = (await app.handovers()).at(-1).text.match(/http\S+$/);
    const page = await app.page.context().newPage();
    await lendBanglaFont(page);
    await expect.poll(async () => (await page.goto(address)).status()).toBe(200);

    const texts = TEXTS[look.language];
    const returns = page.getByRole('list').filter({ hasText: texts.saleReturn });
    await expect(page.getByRole('banner')).toContainText(`${texts.sale} ${money(6800)}`);
    await expect(returns.filter({ hasNotText: texts.waiting })).toContainText(money(1700));
    await expect(returns.filter({ hasText: texts.waiting })).toContainText(
      `${texts.total} ${money(3400)}`,
    );
    await expect(page.getByText(`${texts.afterReturns} ${money(5100)}`)).toBeVisible();
    await expectAccessible(page, 'page-receipt-returns');
    if (!process.env.SHOTS) return;
    const path = `${process.env.SHOTS}/page-receipt-returns-${look.language}.png`;
    await page.screenshot({ path, fullPage: true });
  });

  test(`a new business name reaches a partner, and not an ex-partner (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, linkId } = await linkedShops();
    const path = `/contact/${supplierId}/link`;
    const app = await open(shop, { ...look, path });
    const { t, page } = app;
    const rename = (businessName) =>
      saveProfile(supplier, { businessName }).then(() => supplier.sync.once());

    await app.sees(t('trade.link.active', { name: 'Haji Traders' }));
    await rename('Haji and Sons');
    await app.sees(t('trade.link.active', { name: 'Haji and Sons' }));

    // With the app closed, the phone fetches the ended link only after the name has changed.
    await page.goto('about:blank');
    await unlink(supplier, linkId);
    await supplier.sync.once();
    await rename('Notun Traders');
    const [pull] = await Promise.all([page.waitForResponse(/\/sync\/pull/), page.goto(path)]);
    const received = await pull.text();
    expect(received).toContain(linkId);
    expect(received).not.toContain('Notun Traders');
    await app.sees(t('trade.link.invite'));
    await app.misses(/Notun Traders/);
    await app.shot('ex-partner');
  });
}
