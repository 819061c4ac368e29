import { addContact } from '@/services/ledger/contacts';
import { invite } from '@/services/trade/invitations';
import { cancelProposal, takeRequestedEdits } from '@/services/trade/revisions';
import { cash, due, enter, syncAll, taka, units } from '../test/support/phones';
import { linkedPair, order, proposalOn, recordBill, stockOf } from '../test/trade/bazar';
import { expect, LOOKS, newShop, test } from './support/test';

const starting = (text: string) => new RegExp(`^${text}`);

for (const look of LOOKS) {
  test(`a supplier clears the inbox, offline for a while (${look.language})`, async ({ open }) => {
    const { shop, supplier, supplierId, shopId, rice, oil, biscuit, ownOil } =
      await linkedPair(newShop);
    const newcomer = await newShop('নিউ বাজার মার্ট');
    await addContact(supplier, { name: 'New Bazar Mart', phone: newcomer.phone, type: 'customer' });
    await invite(
      newcomer,
      await addContact(newcomer, { name: 'Haji', phone: supplier.phone, type: 'supplier' }),
    );
    await order(shop, supplierId, [[rice, 'sack', 4000]]);
    await order(shop, supplierId, [[oil, 'carton', 1]]);
    const regretted = await order(shop, supplierId, [[biscuit, 'carton', 3]]);
    await enter(shop, supplierId, 'gave', 5000, { mode: 'mobile', reference: '8N7A6D5C' });
    await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 10], 170, 700);
    await syncAll(shop, newcomer, supplier);

    const seller = await open(supplier, { ...look, path: '/inbox' });
    const { t, format } = seller;
    const row = (amount: number) => new RegExp(`^Rahim Store.*${format.money(taka(amount))}`);
    await seller.sees(t('trade.concern.short'));
    await seller.shot('inbox');
    await seller.tap(row(13_600_000));
    await seller.sees(t('trade.line.short', { qty: format.quantity(units(1500), 'kg') }));
    await seller.shot('order-short');
    await seller.tap(t('trade.reject'));
    await seller.choose(t('trade.rejecting.noStock'));
    await seller.shot('reject');
    await seller.tap(t('trade.reject'));
    await seller.sees(t('trade.status.rejected'));
    await seller.tap(t('trade.next', { count: 4 }));
    await seller.sees(t('trade.line.ownPrice', { price: format.money(taka(172)) }));
    await seller.shot('purchase-received');
    await seller.tap(t('trade.accept'));
    await seller.sees(t('trade.status.accepted'));
    await seller.back();

    await seller.setOffline(true);
    await seller.tap(t('trade.several.title'));
    await seller.sees(t('trade.several.ready'));
    await seller.shot('accept-several');
    await seller.tap(t('trade.several.accept', { count: 3 }));
    await seller.choose(starting(t('trade.inbox.tray.sent')));
    await expect(seller.text(t('trade.status.answerQueued'))).toHaveCount(3);
    await seller.shot('inbox-queued');

    await cancelProposal(shop, { id: regretted });
    await shop.sync.once();
    await seller.setOffline(false);
    await seller.choose(starting(t('trade.inbox.tray.forYou')));
    const why = t('trade.byThem.cancel', { name: 'Rahim Store' });
    await seller.sees(new RegExp(`^${t('trade.step.accept')}.*${why}`));
    await seller.shot('inbox-too-late');
    await seller.tap(new RegExp(`${t('trade.understood')}$`));
    await seller.choose(t('trade.inbox.tray.done'));
    await expect(seller.text(t('trade.status.accepted'))).toHaveCount(3);
    await seller.shot('inbox-done');

    await syncAll(shop, supplier);
    expect([due(supplier, shopId), due(shop, supplierId), cash(supplier)]).toEqual([
      -1960, 1960, 700,
    ]);
  });
}

test('a wrong match is put right later, a payment is edited, and the link is ended', async ({
  open,
}) => {
  const { shop, supplier, supplierId, shopId, rice, ownRice } = await linkedPair(newShop);
  await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
  const paid = await enter(supplier, shopId, 'got', 400, { mode: 'cash' });
  await supplier.sync.once();

  const buyer = await open(shop, { path: `/order/${paid}` });
  await buyer.tap('Request edit');
  await buyer.fill('Amount', '৪৫০');
  await buyer.tap('Send request');
  await buyer.sees('You asked for an edit');
  await buyer.shot('entry-edit-asked');
  await supplier.sync.once();
  await takeRequestedEdits(supplier, await proposalOn(supplier, paid));

  await buyer.tap('Next to answer (1)');
  await buyer.tap('Accept');
  await buyer.tap('Change Miniket rice: 50 kg of your Miniket rice');
  await buyer.tap('Find another product');
  await buyer.tap(/^Rice, loose/);
  await buyer.tap('Save');
  await buyer.sees('50 kg of your Rice, loose');
  await supplier.sync.once();
  await buyer.tap('Next to answer (1)');
  await buyer.seesFigure('৳450.00');
  await buyer.shot('entry-received');
  await buyer.tap('Accept');
  await buyer.sees('Accepted');

  await buyer.page.goto(`/contact/${supplierId}/link`);
  await buyer.tap(/^Matched products/);
  await buyer.tap(/^Miniket rice/);
  await buyer.fill('How much is in their 1 sack?', '49.5');
  await buyer.tap('Save');
  await buyer.sees('1 sack = 49.5 kg of your Rice, loose');
  await buyer.back();
  await buyer.tap('Unlink');
  await buyer.sees('Unlink from Haji Traders?');
  await buyer.shot('unlink');
  await buyer.tap('Unlink');
  await buyer.tap('Send invitation');
  await buyer.tap('Withdraw invitation');
  await buyer.sees('Send invitation');
  await shop.sync.once();
  expect([stockOf(shop, ownRice), due(shop, supplierId)]).toEqual([70, -2950]);
});
