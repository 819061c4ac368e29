import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { cash, enter, taka } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { strangers } from '../test/trade/pair';
import { starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a frozen payment is put right in the shop’s book alone (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers({
      shop: newShop,
    });
    const payment = await enter(shop, supplierId, 'gave', 10_000, { mode: 'cash' });
    await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
    await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(1000)));
    const [buyer, seller] = await Promise.all([
      open(shop, { ...look, path: `/agreed/${payment}` }),
      open(supplier, { ...look, path: `/contact/${shopId}` }),
    ]);
    const { t } = buyer;

    await buyer.tap(t('trade.matching.correct.title'));
    await buyer.tap(starting(t('trade.matching.correct.rewrite')));
    await buyer.fill(t('kit.amount'), '1000');
    await buyer.tap(t('ledger.entry.send'));
    await buyer.sees(t('trade.matching.correct.ownBook.title'));
    await buyer.shot('own-book-question');
    await buyer.tap(t('trade.matching.correct.ownBook.yes'));
    await buyer.sees(t('trade.matching.waitingFor', { name: 'Haji' }));

    await seller.tap(new RegExp(t('trade.matching.waitingForYou')));
    await seller.sees(t('trade.matching.correct.ownBook.receiver'));
    await seller.shot('own-book-received');
    await seller.tap(t('trade.accept'));
    await seller.sees(t('trade.byMe.accept'));
    await seller.shot('own-book-accepted');
    await buyer.sees(t('trade.matching.corrected'));
    await buyer.shot('own-book-corrected');

    await expectSynced(shop, () => cash(shop)).toBe(-1000);
    await sync();
    expect([debts(), cash(supplier)]).toEqual([[-1000, -1000], 1000]);
    await buyer.tap(new RegExp(`^${t('ledger.kind.correction')}(?! করুন)`));
    await buyer.sees(t('trade.matching.correct.ownBook.author'));
    await buyer.shot('own-book-author');
  });
}
