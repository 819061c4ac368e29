import { DAY_MS, MINUTE_MS } from '@jorakhata/domain/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { Account } from '@/services/account/account';
import {
  answerClaim,
  approveNewPhone,
  sessionIfApproved,
  startEmptyBooks,
} from '@/services/account/claims';
import { changeNumber, fetchEarlierBooks, ownNumber } from '@/services/account/own-number';
import { fetchSignedInPhones, signOutPhone } from '@/services/account/sign-out';
import { createGroup } from '@/services/groups/groups';
import { saveMember } from '@/services/groups/members';
import { changeContact } from '@/services/ledger/contacts';
import { acceptProposal } from '@/services/trade/answers';
import { acceptInvitation, invite, openInvitations, unlink } from '@/services/trade/invitations';
import { codeSentTo } from '../../dev/acting/new-shop';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { invitationOn } from '../groups/mess';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  freshNumber,
  inviteNumber,
  link,
  stateOf,
  syncAll,
} from '../support/phones';
import { agree } from '../support/proposals';
import { badgeOn, MATCHED } from '../trade/pair';
import { launch } from './signed-in';

let aheadMs = 0;
const market = openMarket({ now: () => Date.now() + aheadMs });
const url = () => market.server.url;

/** The given phones stay in use meanwhile. */
async function pass(days: number, ...phones) {
  for (const half of [days / 2, days / 2]) {
    aheadMs += half * DAY_MS;
    await syncAll(...phones);
  }
}

async function codeFor(phone: string) {
  await market.call(undefined, 'POST', '/auth/request-code', { phone });
  return codeSentTo(url(), phone);
}

const verify = async (phone: string, more = {}) =>
  (
    await market.call(undefined, 'POST', '/auth/verify', {
      phone,
      code: await codeFor(phone),
      ...more,
    })
  ).body;
const answer = ({ claimToken }, name: string, contactName?: string) =>
  answerClaim(url(), { claimToken, name, contactName });
const codeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'done',
    ({ code }) => code,
  );

async function phoneWith(session) {
  const phone = await openNodePhone(nodeDevice(url()), await session);
  await phone.sync.once();
  return phone;
}

const newHolderOf = async (phone: string) =>
  phoneWith(startEmptyBooks(url(), (await verify(phone)).claimToken));

/** Rahim Store, which Karim owes ৳500, in daily use but with no code typed for 180 days. */
async function unprovenShop() {
  const shop = await market.shop();
  const karim = await addCustomer(shop, 'Karim Uddin', 500);
  await pass(180, shop);
  return { shop, karim };
}

async function takeNewNumber(shop) {
  const phone = freshNumber();
  await changeNumber(shop, { phone, code: await codeFor(phone) });
  return phone;
}

async function inviteToGroup(founder, phone: string) {
  const groupId = await createGroup(founder, 'Mess', ['Friend']);
  const [, id] = stateOf(founder).group.get(groupId).memberIds;
  await saveMember(founder, { id, groupId, name: 'Friend', phone });
}

test('a code alone opens the books for 180 days from the last one', async () => {
  const shop = await market.shop();
  for (const days of [179, 179]) {
    await pass(days);
    expect((await verify(shop.phone)).userId).toBe(shop.userId);
  }
});

test('after that it gives a claim, which shows nothing, opens nothing and proves nothing', async () => {
  const { shop } = await unprovenShop();
  await verify(shop.phone);
  const claim = await verify(shop.phone);
  expect(Object.keys(claim)).toEqual(['claimToken', 'pin']);
  const stranger = { session: { token: claim.claimToken } };
  expect((await market.call(stranger, 'GET', '/sync/pull')).status).toBe(401);
  aheadMs += 30 * MINUTE_MS;
  expect(await codeOf(answer(claim, 'Rahim Store'))).toBe('claimEnded');
});

test('the shop’s name, in the other script, opens the books once', async () => {
  const { shop, karim } = await unprovenShop();
  const claim = await verify(shop.phone);
  expect(due(await phoneWith(answer(claim, 'রহিম স্টোর')), karim)).toBe(500);
  expect((await startEmptyBooks(url(), claim.claimToken)).userId).toBe(shop.userId);
  expect((await fetchSignedInPhones(shop)).phones).toHaveLength(2);
  aheadMs += 30 * MINUTE_MS;
  expect(await codeOf(startEmptyBooks(url(), claim.claimToken))).toBe('claimEnded');
  expect((await verify(shop.phone)).userId).toBe(shop.userId);
});

test.each(['a name', 'an approval', 'empty books'])(
  'if the reply to %s is lost, the next check gives that session, until it is signed out',
  async (way) => {
    const { shop } = await unprovenShop();
    const claim = await verify(shop.phone);
    const check = () => sessionIfApproved(url(), claim.claimToken);
    const { token, userId } = await {
      'a name': () => answer(claim, 'Rahim Store'),
      'an approval': () => approveNewPhone(shop, claim.pin).then(check),
      'empty books': () => startEmptyBooks(url(), claim.claimToken),
    }[way]();
    expect(userId === shop.userId).toBe(way !== 'empty books');

    const phone = await phoneWith(check());
    expect(phone.session).toMatchObject({ token, userId, phone: shop.phone });
    const { phones } = await fetchSignedInPhones(phone);
    await signOutPhone(phone, phones.find(({ isThisPhone }) => isThisPhone).id);
    expect(await codeOf(check())).toBe('claimEnded');
  },
);

test('one very common word passes only with the name of a contact', async () => {
  const { shop } = await unprovenShop();
  const claim = await verify(shop.phone);
  for (const contactName of [undefined, 'Rahim', 'Jamal'])
    expect(await codeOf(answer(claim, 'Rahim', contactName))).toBe('wrongName');
  expect((await answer(claim, 'Rahim', 'করিম উদ্দিন')).userId).toBe(shop.userId);
});

test('there are five tries a day and fifteen a quarter, in parallel and across new codes', async () => {
  const { shop } = await unprovenShop();
  for (let day = 0; day < 3; day++) {
    const claim = await verify(shop.phone);
    const guesses = await Promise.all([...'abcdefgh'].map(() => codeOf(answer(claim, 'Ma Store'))));
    expect(guesses.filter((code) => code === 'wrongName')).toHaveLength(5);
    expect(await codeOf(answer(await verify(shop.phone), 'Rahim Store'))).toBe('tooManyRequests');
    await pass(1);
  }
  const claim = await verify(shop.phone);
  expect(await codeOf(answer(claim, 'Rahim Store'))).toBe('tooManyRequests');
  expect(await codeOf(startEmptyBooks(url(), claim.claimToken))).toBe('done');
});

test('only a phone of those books, with the right pin, can approve instead', async () => {
  const { shop } = await unprovenShop();
  const { claimToken, pin } = await verify(shop.phone);
  await shop.sync.once();
  expect(stateOf(shop).position.account.claimEndsAt).toBeGreaterThan(Date.now() + aheadMs);

  expect(await codeOf(approveNewPhone(await market.shop(), pin))).toBe('wrongPin');
  expect(await codeOf(approveNewPhone(shop, pin === '0000' ? '1111' : '0000'))).toBe('wrongPin');
  expect(await sessionIfApproved(url(), claimToken)).toBeNull();
  await approveNewPhone(shop, pin);
  expect((await sessionIfApproved(url(), claimToken)).userId).toBe(shop.userId);
  await shop.sync.once();
  expect(stateOf(shop).position.account).toEqual({ phone: shop.phone, claimEndsAt: null });
});

test('the new holder starts empty, and the old phone works on and takes a new number', async () => {
  const { shop, karim } = await unprovenShop();
  const holder = await newHolderOf(shop.phone);
  expect([stateOf(holder).contact.size, stateOf(holder).profile.size]).toEqual([0, 0]);

  await enter(shop, karim, 'gave', 20);
  await shop.sync.once();
  expect(ownNumber(shop)).toBeNull();
  const phone = await takeNewNumber(shop);
  expect(due(await phoneWith(verify(phone)), karim)).toBe(520);
  expect(await fetchEarlierBooks(holder)).toEqual({ hasEarlierBooks: false });
  expect((await verify(shop.phone, { wantsEarlierBooks: true })).userId).toBe(holder.userId);
});

test('an owner who started empty can claim the old books later', async () => {
  const { shop, karim } = await unprovenShop();
  const empty = await newHolderOf(shop.phone);
  expect(await fetchEarlierBooks(empty)).toEqual({ hasEarlierBooks: true });
  const claim = await verify(shop.phone, { wantsEarlierBooks: true });
  expect(due(await phoneWith(answer(claim, 'Rahim Store')), karim)).toBe(500);
  await syncAll(shop, empty);
  expect([ownNumber(shop), ownNumber(empty)]).toEqual([shop.phone, null]);
});

test('changing the number ends a stranger’s claim', async () => {
  const { shop } = await unprovenShop();
  const claim = await verify(shop.phone);
  await takeNewNumber(shop);
  expect(await codeOf(answer(claim, 'Rahim Store'))).toBe('claimEnded');
  expect((await verify(shop.phone)).seat).toBe(1);
});

test('books that a lost phone moved twice come back to the old number, and shut the finder out', async () => {
  const { shop: lost, karim } = await unprovenShop();
  const findersNumbers = [await takeNewNumber(lost), await takeNewNumber(lost)];
  await pass(6.9);
  const claim = await verify(lost.phone);
  expect(await codeOf(answer(claim, 'Ma Store'))).toBe('wrongName');
  const owner = await phoneWith(answer(claim, 'Rahim Store'));

  expect([due(owner, karim), ownNumber(owner)]).toEqual([500, lost.phone]);
  expect((await market.call(lost, 'GET', '/sync/pull')).status).toBe(401);
  for (const phone of findersNumbers) expect((await verify(phone)).seat).toBe(1);
});

test('the old number can start other books at once, and has no way back after a week', async () => {
  const shop = await market.shop();
  const phone = await takeNewNumber(shop);
  const holder = await newHolderOf(shop.phone);
  expect(await fetchEarlierBooks(holder)).toEqual({ hasEarlierBooks: true });
  await pass(7, shop);
  expect(await fetchEarlierBooks(holder)).toEqual({ hasEarlierBooks: false });
  expect((await verify(shop.phone, { wantsEarlierBooks: true })).userId).toBe(holder.userId);
  expect(ownNumber(shop)).toBe(phone);
});

test('an owner who changes back in Settings stays signed in, and leaves no way back', async () => {
  const shop = await market.shop();
  const between = await takeNewNumber(shop);
  await changeNumber(shop, { phone: shop.phone, code: await codeFor(shop.phone) });
  expect(await fetchEarlierBooks(shop)).toEqual({ hasEarlierBooks: false });
  expect((await verify(shop.phone, { wantsEarlierBooks: true })).userId).toBe(shop.userId);
  expect((await fetchSignedInPhones(shop)).phones).toHaveLength(2);
  expect((await verify(between)).seat).toBe(1);
});

test('invitations stay with the old books if sent in their time, and else go with the number', async () => {
  const shop = await market.shop();
  const inviteAs = async (name) => {
    const inviter = await market.shop(name);
    await inviteNumber(inviter, shop.phone);
    if (name === 'Later') await inviteToGroup(inviter, shop.phone);
    await inviter.sync.once();
  };
  await inviteAs('Early');
  await pass(181, shop);
  await inviteAs('Later');
  await shop.sync.once();
  const holder = await newHolderOf(shop.phone);
  await inviteAs('Newest');
  await syncAll(shop, holder);

  const inviters = (phone) =>
    openInvitations(stateOf(phone), 'invitee')
      .map(({ partnerName }) => partnerName)
      .sort();
  expect([inviters(shop), inviters(holder)]).toEqual([['Early'], ['Later', 'Newest']]);
  expect([invitationOn(shop), invitationOn(holder)?.groupName]).toEqual([undefined, 'Mess']);
});

test.each(['its own number', 'a new number, as its own was resold'])(
  'a session unused for 180 days ends, and its outbox is sent after signing in with %s',
  async (how) => {
    const shop = await market.shop();
    const karim = await addCustomer(shop, 'Karim', 500);
    await pass(180);
    const isResold = how.includes('resold');
    if (isResold) await newHolderOf(shop.phone);

    const { account } = await launch(shop);
    await expect.poll(() => account.preferences.getState().keptUserIds).toEqual([shop.userId]);
    await expect.poll(() => account.state.getState().needsNumber === true).toBe(isResold);
    const phone = isResold ? freshNumber() : shop.phone;
    const claim = await account.verify(phone, await codeFor(phone));
    expect(claim !== undefined).toBe(isResold);
    if (claim) await account.signIn(await answer(claim, 'Rahim Store'));

    await account.state.getState().shop.sync.once();
    expect(due(await market.phoneOf({ phone }), karim)).toBe(500);
  },
);

test('a phone that was signed out cannot take books whose owner is still signed in', async () => {
  const { shop } = await unprovenShop();
  await newHolderOf(shop.phone);
  const account = new Account(nodeDevice(url()));
  onTestFinished(() => account.close());
  account.preferences.setState({ keptUserIds: [shop.userId] });
  const phone = freshNumber();
  expect(await account.verify(phone, await codeFor(phone))).toBeUndefined();
  expect(account.state.getState().shop.userId).not.toBe(shop.userId);
});

test('a new number needs its code, keeps links and groups, and is hidden from former partners', async () => {
  const { shop, supplier, supplierId, shopId, linkId } = await market.linkedShops();
  const former = await market.shop('Former');
  const ended = await link(shop, former);
  await unlink(shop, ended.linkId);
  await createGroup(shop, 'Mess', ['Friend']);
  const phone = freshNumber();
  const inviter = await market.shop('Waiting');
  await inviteNumber(inviter, phone);
  await syncAll(shop, inviter);

  expect(await codeOf(changeNumber(shop, { phone, code: '123456' }))).toBe('wrongCode');
  const proof = { phone, code: await codeFor(phone) };
  await changeNumber(shop, proof);
  await changeNumber(shop, proof);
  const id = await enter(shop, supplierId, 'got', 70);
  await syncAll(shop, supplier);
  await acceptProposal(supplier, stateOf(supplier).openProposals.get(id));
  await syncAll(supplier, shop);

  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([-70, 70]);
  expect([ownNumber(shop), stateOf(supplier).link.get(linkId).partnerPhone]).toEqual([
    phone,
    phone,
  ]);
  expect(stateOf(await market.phoneOf(former)).link.get(ended.linkId).partnerPhone).toBe(
    shop.phone,
  );
  expect([...stateOf(shop).groupMember.values()].flatMap((member) => member.phone ?? [])).toEqual([
    phone,
  ]);
  expect(openInvitations(stateOf(shop), 'invitee')).toMatchObject([{ partnerName: 'Waiting' }]);
});

test('a number that other books have is taken only when asked for, with the same code', async () => {
  const [shop, other] = [await market.shop(), await market.shop('Other')];
  const proof = { phone: other.phone, code: await codeFor(other.phone) };
  expect(await codeOf(changeNumber(shop, proof))).toBe('numberInUse');
  await changeNumber(shop, { ...proof, takesOver: true });
  await syncAll(shop, other);
  expect([ownNumber(shop), ownNumber(other)]).toEqual([other.phone, null]);
});

test('a partner’s contact loses a resold number and gains the new one, beside their offline edit', async () => {
  const { shop, supplier, shopId } = await market.linkedShops();
  const contact = () => stateOf(supplier).contact.get(shopId);
  await pass(180, shop, supplier);
  await changeContact(supplier, shopId, { name: 'Rahim bhai' });
  const holder = await newHolderOf(shop.phone);
  await supplier.sync.once();
  expect([contact().phone, stateOf(holder).link.size]).toEqual([undefined, 0]);

  const phone = await takeNewNumber(shop);
  await supplier.sync.once();
  expect(contact()).toMatchObject({ name: 'Rahim bhai', phone });

  const managers = freshNumber();
  await changeContact(supplier, shopId, { phone: managers });
  for (let changes = 0; changes < 2; changes++) {
    await takeNewNumber(shop);
    await supplier.sync.once();
    expect([contact().phone, stateOf(supplier).conflict.size]).toEqual([managers, 0]);
  }
});

test('linking again after a change of number keeps the balance, and gives the contact that number', async () => {
  const { shop, supplier, supplierId, shopId, linkId } = await market.linkedShops();
  await agree(shop, supplier, await enter(shop, supplierId, 'got', 700));
  await unlink(shop, linkId);
  await shop.sync.once();
  const phone = await takeNewNumber(shop);
  await syncAll(shop, supplier);
  expect(stateOf(supplier).contact.get(shopId).phone).toBe(shop.phone);

  await link({ ...shop, phone }, supplier, { supplierId, shopId });
  await agree(shop, supplier, await enter(shop, supplierId, 'gave', 200));
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([-500, 500]);
  expect([await badgeOn(shop), await badgeOn(supplier)]).toEqual(MATCHED);
  expect(stateOf(supplier).contact.get(shopId).phone).toBe(phone);
});

test('a former partner who invites the old number shows its new holder nothing', async () => {
  const { shop, supplier, supplierId, shopId, linkId } = await market.linkedShops();
  await agree(shop, supplier, await enter(shop, supplierId, 'got', 700));
  await unlink(shop, linkId);
  await syncAll(shop, supplier);
  await takeNewNumber(shop);
  const holder = await market.shop('Stranger', shop.phone);
  await invite(supplier, shopId);
  await syncAll(supplier, holder);

  const [{ id }] = openInvitations(stateOf(holder), 'invitee');
  const contactId = await addCustomer(holder, 'Haji');
  await acceptInvitation(holder, id, contactId);
  await syncAll(holder, supplier);
  expect(stateOf(supplier).link.get(id)).toMatchObject({
    status: 'invited',
    partnerName: 'Stranger',
  });
  expect([due(holder, contactId), stateOf(holder).openProposals.size]).toEqual([0, 0]);
});
