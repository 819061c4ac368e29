import { expect, test } from 'vitest';
import { activeLinkOf } from '@/database/selectors';
import { saveProfile } from '@/services/account/profile';
import { addContact } from '@/services/ledger/contacts';
import { inboxCount } from '@/services/trade/inbox';
import {
  acceptAsNewContact,
  declineInvitation,
  invite,
  openInvitations,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { openMarket } from '../support/market';
import {
  freshNumber,
  inviteNumber,
  type Phone,
  refusalCodes,
  stateOf,
  syncAll,
} from '../support/phones';

const market = openMarket();
const received = (phone: Phone) => openInvitations(stateOf(phone), 'invitee');
const sent = (phone: Phone) => openInvitations(stateOf(phone), 'inviter');

async function inviteAgain(user: Phone, contactId: string) {
  await withdrawInvitation(user, sent(user)[0].id);
  await invite(user, contactId);
  await user.sync.once();
}

test('an invitation waits for someone who has not joined yet', async () => {
  const [shop, number] = [await market.shop(), freshNumber()];
  const supplierId = await inviteNumber(shop, number);
  await shop.sync.once();

  const supplier = await market.shop('Haji Traders', number);
  expect(received(supplier)).toMatchObject([
    { partnerName: 'Rahim Store', partnerPhone: shop.phone },
  ]);
  const shopId = await acceptAsNewContact(supplier, received(supplier)[0].id, {
    name: 'Rahim',
    type: 'customer',
  });
  expect(inboxCount(stateOf(supplier))).toBe(0);
  await syncAll(supplier, shop);
  expect(activeLinkOf(stateOf(shop), supplierId)).toMatchObject({
    id: activeLinkOf(stateOf(supplier), shopId).id,
    partnerName: 'Haji Traders',
  });
});

test('invitations that cross at the same moment make one link', async () => {
  const [a, b] = [await market.shop(), await market.shop('Haji Traders')];
  const contactIds = [await inviteNumber(a, b.phone), await inviteNumber(b, a.phone)];
  await Promise.all([a.sync.once(), b.sync.once()]);
  await syncAll(a, b);
  [a, b].forEach((phone, index) => {
    expect([...stateOf(phone).link.values()]).toMatchObject([
      { status: 'active', contactId: contactIds[index] },
    ]);
    expect(refusalCodes(phone)).toEqual([]);
  });
});

test('an inviter sees the same whether the number is unknown, silent or has declined', async () => {
  const [silent, decliner] = [await market.shop(), await market.shop()];
  const views = [];
  for (const number of [freshNumber(), silent.phone, decliner.phone]) {
    const shop = await market.shop();
    const contactId = await inviteNumber(shop, number);
    await syncAll(shop, decliner);
    for (const { id } of received(decliner)) await declineInvitation(decliner, id);
    await saveProfile(shop, { businessName: 'Renamed' });
    await syncAll(decliner, shop);
    await inviteAgain(shop, contactId);
    const { link, position } = stateOf(shop);
    views.push([
      position.cursor,
      [...link.values()].map(({ id, contactId, partnerPhone, updatedAt, ...rest }) => rest),
    ]);
  }
  expect(views).toEqual([views[0], views[0], views[0]]);

  await syncAll(silent, decliner);
  expect([received(silent).length, received(decliner).length]).toEqual([1, 0]);
});

test('someone who declined can still link by inviting', async () => {
  const [shop, supplier] = [await market.shop(), await market.shop()];
  const supplierId = await inviteNumber(shop, supplier.phone);
  await syncAll(shop, supplier);
  await declineInvitation(supplier, received(supplier)[0].id);
  await inviteNumber(supplier, shop.phone);
  await syncAll(supplier, shop);
  expect(activeLinkOf(stateOf(shop), supplierId)).toBeDefined();
});

test('an invitation that was withdrawn meanwhile cannot be accepted', async () => {
  const [shop, supplier] = [await market.shop(), await market.shop()];
  const supplierId = await inviteNumber(shop, supplier.phone);
  await syncAll(shop, supplier);
  await acceptAsNewContact(supplier, received(supplier)[0].id, { name: 'Rahim', type: 'customer' });
  await withdrawInvitation(shop, sent(shop)[0].id);
  await syncAll(shop, supplier);
  expect([activeLinkOf(stateOf(shop), supplierId), refusalCodes(supplier)]).toEqual([
    undefined,
    ['stale'],
  ]);
});

test('one number is invited again at most three times a day', async () => {
  const shop = await market.shop();
  const contactId = await inviteNumber(shop, freshNumber());
  for (let count = 0; count < 4; count++) {
    expect(refusalCodes(shop)).toEqual([]);
    await inviteAgain(shop, contactId);
  }
  expect([refusalCodes(shop), sent(shop)]).toEqual([['tooManyRequests'], []]);
});

test('a user sends at most 200 invitations a day', async () => {
  const shop = await market.shop();
  const contactIds = [];
  for (let count = 0; count < 201; count++) {
    contactIds.push(
      await addContact(shop, { name: 'Shop', phone: freshNumber(), type: 'customer' }),
    );
  }
  for (const contactId of contactIds) await invite(shop, contactId);
  await shop.sync.once();
  expect([sent(shop).length, refusalCodes(shop)]).toEqual([200, ['tooManyRequests']]);
});
