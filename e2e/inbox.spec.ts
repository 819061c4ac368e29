import { addContact } from '@/services/ledger/contacts';
import { cancelProposal, rejectProposal } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { invite, openInvitations, unlink } from '@/services/trade/invitations';
import { stockOf } from '../test/counter/counter';
import { cash, due, enter, stateOf, syncAll, taka, units } from '../test/support/phones';
import { agree, proposalOn, waiting } from '../test/support/proposals';
import { linkedPair, order, recordBill } from '../test/trade/bazar';
import { sendBack } from '../test/trade/bills';
import { starting } from './support/handset';
import { BANGLA, expect, LOOKS, newShop, test } from './support/test';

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
    const { t, format, money } = seller;
    const row = (amount: number) => new RegExp(`^Rahim Store.*${money(amount)}`);
    await seller.sees(t('trade.concern.short'));
    await seller.shot('inbox');
    await seller.tap(row(13_600_000));
    await seller.sees(t('trade.line.short', { qty: format.quantity(units(30), 'sack') }));
    await seller.shot('order-short');
    await seller.tap(t('trade.reject'));
    await seller.choose(t('trade.rejecting.noStock'));
    await seller.shot('reject');
    await seller.tap(t('trade.reject'));
    await seller.sees(t('trade.status.rejected'));
    await seller.tap(t('trade.next', { count: 4 }));
    await seller.sees(t('trade.line.ownPrice', { price: money(172) }));
    await seller.shot('purchase-received');
    await seller.tap(t('trade.accept'));
    await seller.sees(t('trade.status.accepted'));
    await seller.back();

    await seller.setOffline(true);
    await seller.tap(t('trade.several.title'));
    await seller.sees(t('trade.several.ready'));
    await seller.shot('accept-several');
    await seller.find('checkbox', new RegExp(t('trade.concern.money'))).click();
    await seller.tap(t('trade.several.accept', { count: 3 }));
    // It would otherwise be fading, and so too faint, in one of the shots below.
    const toast = seller.text(t('trade.several.accepted', { count: 3 }));
    await expect(toast).toBeInViewport();
    await expect(toast).not.toBeInViewport();
    await seller.choose(starting(t('trade.inbox.tab.sent')));
    await expect(seller.text(t('trade.status.answerQueued'))).toHaveCount(3);
    await seller.shot('inbox-queued');

    await cancelProposal(shop, { id: regretted });
    await shop.sync.once();
    await seller.setOffline(false);
    await seller.choose(starting(t('trade.inbox.tab.forYou')));
    const why = t('trade.byThem.cancel', { name: 'Rahim Store' });
    await seller.sees(new RegExp(`^${t('trade.step.accept')}.*${why}`));
    await seller.shot('inbox-too-late');
    await seller.tap(new RegExp(`${t('trade.understood')}$`));
    await seller.tap(t('trade.link.decline'));
    await seller.sees(t('trade.link.declineBody'));
    await seller.shot('link-decline');
    await seller.tap(t('trade.link.decline'));
    await seller.sees(t('trade.inbox.empty.forYou'));
    await seller.choose(t('trade.inbox.tab.done'));
    await expect(seller.text(t('trade.status.accepted'))).toHaveCount(3);
    await seller.shot('inbox-done');

    await syncAll(shop, supplier);
    expect([due(supplier, shopId), due(shop, supplierId), cash(supplier)]).toEqual([
      -1960, 1960, 700,
    ]);
  });

  test(`a paid bill and its reversal show the bill's total (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, shopId, oil } = await linkedPair(newShop);
    const sold = await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040, 2040);
    await agree(supplier, shop, sold);
    const reversal = await reverseDocument(supplier, sold);
    await supplier.sync.once();

    const seller = await open(supplier, { ...look, path: `/contact/${shopId}` });
    const { t, money } = seller;
    const total = { amount: money(2040) };
    await seller.sees(new RegExp(t('ledger.paidTotal', total)));
    await seller.sees(t('ledger.undoesPaid', total));
    await seller.shot('paid-bill-reversing');
    await agree(supplier, shop, reversal);
    await seller.sees(t('trade.matching.takenBack'));
    await seller.shot('paid-bill-reversed');
    await seller.tap(new RegExp(t('ledger.undoesPaid', total)));
    await seller.sees(t('trade.matching.corrects'));
    await seller.shot('paid-bill-reversal');
  });

  test(`a reversal and returns are answered (${look.language})`, async ({ open }) => {
    const { shop, supplier, supplierId, shopId, oil } = await linkedPair(newShop);
    const sold = await recordBill(supplier, 'sale', shopId, [oil, 'carton', 2], 2040);
    await agree(supplier, shop, sold);
    const refused = await sendBack(supplier, sold, 0, 3);
    const paid = await enter(shop, supplierId, 'gave', 900, { mode: 'cash' });
    await agree(shop, supplier, paid);
    await rejectProposal(shop, await proposalOn(shop, refused), 'Still on my shelf');
    const returned = await sendBack(shop, sold, 0, 5);
    const reversal = await reverseDocument(shop, paid, 'Written by mistake');
    await shop.sync.once();

    const seller = await open(supplier, { ...look, path: `/order/${reversal}` });
    const { t, format } = seller;
    await seller.sees(t('counter.shop.cashInHand'));
    await seller.sees(t('trade.says.got.cash'));
    await seller.shot('reversal-received');
    await seller.tap(t('trade.accept'));
    await seller.tap(t('trade.next', { count: 1 }));
    await seller.sees(format.quantity(units(221), 'bottle'));
    await seller.shot('return-received');
    await seller.tap(t('trade.requestEdit'));
    await seller.fill(t('kit.quantity'), '6');
    await seller.tap(t('trade.edit.send'));
    await seller.sees(t('trade.edit.onlyFewer'));
    await seller.shot('return-edit-request');
    await seller.fill(t('kit.quantity'), '২');
    await seller.tap(t('trade.edit.send'));
    await seller.tap(t('trade.tell'));
    await seller.shot('tell');
    await seller.tap(t('ledger.sharing.byWhatsApp'));
    expect(await seller.handovers()).toMatchObject([{ via: 'whatsapp', to: shop.phone }]);
    await shop.sync.once();
    await takeRequestedEdits(shop, await proposalOn(shop, returned));
    await shop.sync.once();
    await seller.sees(t('trade.status.accepted'));

    await seller.back();
    await seller.tab(t('kit.tabs.inbox'));
    await seller.choose(t('trade.inbox.tab.done'));
    await seller.tap(new RegExp(`${t('trade.status.rejected')}$`));
    await seller.sees('Still on my shelf');
    await seller.shot('return-rejected');
    await seller.tap(t('trade.sendCopy'));
    await seller.tap(t('ledger.entry.send'));
    const heard = () => shop.sync.once().then(() => waiting(shop));
    await expect.poll(heard).toMatchObject([{ terms: { totalPaisa: taka(510) } }]);
    expect([due(shop, supplierId), cash(shop)]).toEqual([-3740, 0]);
  });
}

test('a wrong match is put right later, a payment is edited, and the link is ended', async ({
  open,
}) => {
  const { shop, supplier, supplierId, shopId, rice, ownRice } = await linkedPair(newShop);
  await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
  const paid = await enter(supplier, shopId, 'got', 400, { mode: 'cash' });
  await supplier.sync.once();

  const buyer = await open(shop, { ...BANGLA, path: `/order/${paid}` });
  const { t, format, money } = buyer;
  const yours = (kg: number, name: string) =>
    t('trade.line.yours', { qty: format.quantity(units(kg), 'kg'), name });
  await buyer.tap(t('trade.requestEdit'));
  await buyer.fill(t('kit.amount'), '৪৫০');
  await buyer.choose(t('trade.edit.ask'));
  await buyer.tap(t('trade.edit.send'));
  await buyer.sees(t('trade.byMe.requestChange'));
  await buyer.shot('entry-edit-asked');
  await supplier.sync.once();
  await takeRequestedEdits(supplier, await proposalOn(supplier, paid));

  await buyer.tap(t('trade.next', { count: 1 }));
  await buyer.tap(t('trade.accept'));
  await buyer.tap(`${t('kit.change')} Miniket rice: ${yours(50, 'Miniket rice')}`);
  await buyer.tap(t('trade.match.find'));
  await buyer.tap(/^Rice, loose/);
  await buyer.tap(t('kit.save'));
  await buyer.sees(yours(50, 'Rice, loose'));
  await supplier.sync.once();
  await buyer.tap(t('trade.next', { count: 1 }));
  await buyer.seesFigure(money(450));
  await buyer.shot('entry-received');
  await buyer.tap(t('trade.accept'));
  await buyer.sees(t('trade.status.accepted'));

  await buyer.page.goto(`/contact/${supplierId}/link`);
  await buyer.tap(starting(t('trade.match.list')));
  await buyer.tap(/^Miniket rice/);
  await buyer.fill(t('trade.match.factor', { unit: format.unit('sack') }), '49.5');
  await buyer.tap(t('kit.save'));
  await buyer.sees(`${format.quantity(units(1), 'sack')} = ${yours(49.5, 'Rice, loose')}`);
  await buyer.back();
  await buyer.tap(t('trade.link.unlink'));
  await buyer.sees(t('trade.link.unlinkTitle', { name: 'Haji Traders' }));
  await buyer.shot('unlink');
  await buyer.tap(t('trade.link.unlink'));
  await buyer.tap(t('trade.link.invite'));
  await buyer.tap(t('trade.link.withdraw'));
  await buyer.sees(t('trade.link.invite'));
  await shop.sync.once();
  expect([stockOf(shop, ownRice), due(shop, supplierId)]).toEqual([70, -2950]);
});

test('a linked supplier adds and invites one more shop from the inbox', async ({ open }) => {
  const { supplier } = await linkedPair(newShop);
  const newcomer = await newShop('New Bazar Mart');
  const seller = await open(supplier, { path: '/inbox' });
  await seller.tap('Link another shop');
  await seller.tap('A new customer');
  await seller.fill('Name', 'New Bazar');
  await seller.tap('Save');
  await seller.sees('Fill this in.');
  await seller.fill('Mobile number', newcomer.phone);
  await seller.tap('Save');
  await seller.tap('Send invitation');
  await seller.sees('Waiting for New Bazar');

  const heard = () =>
    newcomer.sync.once().then(() => openInvitations(stateOf(newcomer), 'invitee'));
  await expect.poll(heard).toMatchObject([{ partnerPhone: supplier.phone }]);
});

test('a payment that was waiting at an unlink says whose book it stayed in', async ({ open }) => {
  const { shop, supplier, supplierId, linkId, oil } = await linkedPair(newShop);
  const paid = await enter(shop, supplierId, 'gave', 500, { mode: 'cash' });
  await order(shop, supplierId, [[oil, 'carton', 1]]);
  await shop.sync.once();
  await unlink(supplier, linkId);
  await supplier.sync.once();

  const buyer = await open(shop, { path: `/order/${paid}` });
  await buyer.sees(/^It stayed in your book/);

  const seller = await open(supplier, { path: '/inbox' });
  await seller.choose('Done');
  await expect(seller.find('button', /৳2,040\.00.*Cancelled$/)).toBeVisible();
  await seller.tap(/৳500\.00.*In one book only$/);
  await seller.sees(/^It stayed in their book only/);
  await seller.shot('payment-unlinked');
});
