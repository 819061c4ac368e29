import { publishCatalog } from '@/services/trade/catalogs';
import { enter } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { record, sendBack } from '../test/trade/bills';
import { strangers } from '../test/trade/pair';
import { LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a return says that it moves no stock, and one that no longer fits says why (${look.language})`, async ({
    open,
  }) => {
    const pair = await strangers({ shop: newShop });
    const { shop, supplier, shopId, purchase, sync } = pair;
    const earlier = await record(shop, purchase());
    await enter(supplier, shopId, 'gave', 6800, { mode: 'none' });
    await publishCatalog(shop, true);
    await pair.link();
    const shared = await agree(shop, supplier, await record(shop, purchase()));
    await sendBack(supplier, shared, 0, 1.5);
    await agree(shop, supplier, await sendBack(shop, shared, 0, 100));
    await sendBack(shop, earlier, 0, 50);
    await sync();

    const app = await open(supplier, { ...look, width: 320, path: `/contact/${shopId}` });
    const { t } = app;
    await app.sees(t('trade.matching.waitingForYou'));
    await app.shot('ledger-four-actions');
    await app.tap(new RegExp(t('trade.matching.waitingFor', { name: 'Rahim' })));
    await app.sees(
      t('trade.matching.blocked.author', { why: t('trade.matching.blocked.overReturned') }),
    );
    await app.shot('return-blocked');
    await app.back();

    await app.tap(new RegExp(t('trade.matching.waitingForYou')));
    await app.sees(t('trade.matching.offBill.waiting', { goods: 'Rice' }));
    await app.shot('return-off-bill');
    await app.tap(t('trade.accept'));
    await app.sees(t('trade.byMe.accept'));
    await app.tap(t('trade.openRecord'));
    await app.sees(t('trade.matching.offBill.accepted', { goods: 'Rice' }));
    await app.shot('return-off-bill-accepted');
  });

  test(`a return from a bill that both wrote before linking shows the stock that it moves (${look.language})`, async ({
    open,
  }) => {
    const pair = await strangers({ shop: newShop });
    const { shop, supplier, shopId, purchase, sale, sync } = pair;
    const earlier = await record(shop, purchase());
    await record(supplier, sale());
    await pair.link();
    await sendBack(shop, earlier, 0, 50);
    await sync();

    const app = await open(supplier, { ...look, path: `/contact/${shopId}` });
    const { t } = app;
    await app.tap(new RegExp(t('trade.matching.waitingForYou')));
    await app.sees(look.language === 'bn' ? /২৯\sবস্তা/ : /29\ssacks/);
    await app.shot('return-on-own-bill');
    await app.tap(t('trade.accept'));
    await app.sees(t('trade.byMe.accept'));
  });
}
