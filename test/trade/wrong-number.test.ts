import { expect, test } from 'vitest';
import { activeLinkOf } from '@/database/selectors';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { inboxCount } from '@/services/trade/inbox';
import {
  acceptAsNewContact,
  confirmInvitation,
  declineInvitation,
  invite,
  linkOrInvitation,
  openInvitations,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { compareEarlierEntries } from '@/services/trade/starting-balance';
import { openMarket } from '../support/market';
import { due, enter, freshNumber, refusalCodes, stateOf, syncAll } from '../support/phones';
import { agree, waiting } from '../support/proposals';

const market = openMarket();

/** A shop invites Karim, who owes ৳12,500, at the number of Mina Telecom. */
async function invited({ owes } = { owes: 12_500 }) {
  const [shop, other] = await Promise.all([market.shop(), market.shop('Mina Telecom')]);
  const karim = await addContact(shop, { name: 'Karim', phone: other.phone, type: 'customer' });
  if (owes) await enter(shop, karim, 'gave', owes);
  await invite(shop, karim);
  await syncAll(shop, other);
  const [{ id }] = openInvitations(stateOf(other), 'invitee');
  return {
    shop,
    other,
    karim,
    id,
    async answer() {
      await acceptAsNewContact(other, id, { name: 'Rahim', type: 'supplier' });
      await syncAll(other, shop);
    },
    readBalance: () => compareEarlierEntries(other, id),
  };
}

const NOT_LINKED = { code: 'notLinked' };

test.for(['corrected', 'removed'])(
  'an invitation is withdrawn when its number is %s',
  async (how) => {
    const { shop, other, karim, answer, readBalance } = await invited();
    await changeContact(shop, karim, { phone: how === 'corrected' ? freshNumber() : undefined });
    expect(linkOrInvitation(stateOf(shop), karim)).toBeUndefined();
    await shop.sync.once();
    await answer();
    expect([refusalCodes(other), inboxCount(stateOf(shop))]).toEqual([['stale'], 0]);
    await expect(readBalance()).rejects.toMatchObject(NOT_LINKED);
  },
);

test('it is withdrawn even after an answer, and from a second phone', async () => {
  const { shop, other, karim, id, answer } = await invited();
  const second = await market.phoneOf(shop);
  await answer();
  await changeContact(second, karim, { phone: freshNumber() });
  await syncAll(second, other);
  expect(stateOf(other).link.get(id).status).toBe('withdrawn');
});

test('a link that a stranger made with a new contact ends when the number is corrected', async () => {
  const { shop, other, karim, answer, readBalance } = await invited({ owes: 0 });
  await answer();
  await changeContact(shop, karim, { phone: freshNumber() });
  await enter(shop, karim, 'gave', 12_500);
  await syncAll(shop, other);
  expect([due(shop, karim), refusalCodes(shop), waiting(other)]).toEqual([12_500, [], []]);
  await expect(readBalance()).rejects.toMatchObject(NOT_LINKED);
});

test('partners who have agreed on something stay linked under another number', async () => {
  const { shop, other, karim, id, answer } = await invited({ owes: 0 });
  await answer();
  await agree(shop, other, await enter(shop, karim, 'gave', 500));
  await changeContact(shop, karim, { phone: freshNumber() });
  await shop.sync.once();
  expect(activeLinkOf(stateOf(shop), karim).id).toBe(id);
});

test('the inviter sees who answered, and the old balance crosses only after their yes', async () => {
  const { shop, other, karim, id, answer, readBalance } = await invited();
  await changeContact(shop, karim, { name: 'Karim Mia' });
  await answer();
  expect(stateOf(shop).link.get(id)).toMatchObject({
    isAnswered: true,
    partnerName: 'Mina Telecom',
  });
  expect([shop, other].map((phone) => inboxCount(stateOf(phone)))).toEqual([1, 0]);
  await expect(readBalance()).rejects.toMatchObject(NOT_LINKED);

  await confirmInvitation(other, id);
  await other.sync.once();
  expect(refusalCodes(other)).toEqual(['forbidden']);

  await confirmInvitation(shop, id);
  await confirmInvitation(shop, id);
  await syncAll(shop, other);
  expect([activeLinkOf(stateOf(shop), karim).id, refusalCodes(shop)]).toEqual([id, []]);
  expect(JSON.stringify(await readBalance())).toContain('1250000');
});

test('inviting back is an answer too, and shows no old balance', async () => {
  const { shop, other, id, readBalance } = await invited();
  await invite(
    other,
    await addContact(other, { name: 'Rahim', phone: shop.phone, type: 'supplier' }),
  );
  await syncAll(other, shop);
  expect(stateOf(shop).link.get(id).isAnswered).toBe(true);
  await expect(readBalance()).rejects.toMatchObject(NOT_LINKED);
});

test.for(['inviter', 'invitee'])('the %s can still say no after the answer', async (side) => {
  const { shop, other, id, answer, readBalance } = await invited();
  await answer();
  await (side === 'inviter' ? withdrawInvitation(shop, id) : declineInvitation(other, id));
  await syncAll(other, shop);
  expect(inboxCount(stateOf(shop))).toBe(0);
  await confirmInvitation(shop, id);
  await shop.sync.once();
  expect(refusalCodes(shop)).toEqual(['stale']);
  await expect(readBalance()).rejects.toMatchObject(NOT_LINKED);
});
