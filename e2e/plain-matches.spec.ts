import { changeProduct } from '@/services/stock/products';
import { linkedPair, recordBill } from '../test/trade/bazar';
import { starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a match that says nothing new shows only when asked for (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, oil, ownOil } = await linkedPair(newShop);
    await changeProduct(shop, ownOil.id, { name: oil.name });
    await recordBill(
      shop,
      'purchase',
      supplierId,
      [{ ...ownOil, name: oil.name }, 'bottle', 6],
      172,
    );
    await shop.sync.once();

    const app = await open(supplier, { ...look, path: '/inbox' });
    const { t } = app;
    const matchRow = app.find('button', starting(`${t('kit.change')} ${oil.name}`));
    await app.tap(starting(`Rahim Store ${t('trade.says.purchase.receiver')}`));
    await expect(app.find('button', starting(oil.name))).toBeVisible();
    await expect(matchRow).toHaveCount(0);
    await app.shot('plain-match');
    await app.tap(starting(oil.name));
    await expect(matchRow).toBeVisible();

    await app.tap(t('trade.accept'));
    await app.sees(t('trade.showMatches'));
    await expect(matchRow).toHaveCount(0);
    await app.shot('plain-match-accepted');
    await app.tap(t('trade.showMatches'));
    await expect(matchRow).toBeVisible();

    await app.page.goto(`/contact/${shopId}`);
    await app.tap(t('ledger.gave'));
    await expect(app.find('radio', t('ledger.entry.goodsOnCredit'))).toBeChecked();
    await app.shot('goods-on-credit');
  });
}
