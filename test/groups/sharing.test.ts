import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { restoreLostCopy, saveGroupExpense } from '@/services/groups/expenses';
import { answerMembership, createGroup, renameGroup } from '@/services/groups/groups';
import { inviteAgain, removeMember, saveMember } from '@/services/groups/members';
import { readGroupExpenses } from '@/services/groups/read-groups';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import { loseReply, noNetwork, refusalCodes, restart, syncAll } from '../support/phones';
import { groupOn, invitationOn, inviteAs, messOf, nets, spend } from './mess';

const market = openMarket();

const amounts = async (phone, groupId) =>
  (await readGroupExpenses(phone.books, groupId)).map(({ amountPaisa, lostCopyOf }) =>
    lostCopyOf ? `lost ${amountPaisa / 100}` : amountPaisa / 100,
  );

test('a group made offline survives a restart, and then reaches the user’s other phone', async () => {
  let a = await market.shop();
  a.network = noNetwork;
  const groupId = await createGroup(a, 'Family', ['Babul', 'Chandan']);
  await spend(a, groupId, 300);
  a = await restart(a);
  expect(nets(a, groupId)).toEqual([200, -100, -100]);

  a.network = perfectNetwork;
  await a.sync.once();
  expect(nets(a, groupId)).toEqual([200, -100, -100]);
  expect(nets(await market.phoneOf(a), groupId)).toEqual([200, -100, -100]);
});

test('two members add to one group offline, and both end with every change', async () => {
  const { a, b, groupId } = await messOf(market);
  a.network = b.network = noNetwork;
  await spend(a, groupId, 300);
  await renameGroup(a, groupId, 'Lake Road mess');
  await saveMember(b, { id: b.clock.newId(), groupId, name: 'Dipu' });
  await spend(b, groupId, 80);
  await expect(b.sync.once()).rejects.toThrow();
  expect(nets(b, groupId)).toEqual([-20, 60, -20, -20]);

  a.network = b.network = perfectNetwork;
  await Promise.all([a.sync.once(), b.sync.once()]);
  await syncAll(a, b);
  for (const phone of [a, b]) {
    expect(nets(phone, groupId)).toEqual([180, -40, -120, -20]);
    expect(groupOn(phone, groupId).group.name).toBe('Lake Road mess');
    expect(refusalCodes(phone)).toEqual([]);
  }
});

test('a member edits and deletes another’s expense, and a latecomer gets the whole history', async () => {
  const { a, b, groupId } = await messOf(market);
  const [rice, oil] = [await spend(a, groupId, 300), await spend(a, groupId, 60)];
  await syncAll(a, b);
  await spend(b, groupId, 600, rice.id);
  await saveGroupExpense(b, { ...oil, deleted: true });

  const c = await market.shop();
  await inviteAs(b, groupId, 'Chandan', c.phone);
  await c.sync.once();
  await answerMembership(c, invitationOn(c).id, 'accept');
  await syncAll(c, a);
  for (const phone of [a, b, c]) {
    expect(nets(phone, groupId)).toEqual([-200, 400, -200]);
    expect(await amounts(phone, groupId)).toEqual([600]);
  }
});

test.each(['earlier', 'later'])(
  'of two offline edits the later wins and the other is kept, when the %s arrives first',
  async (first) => {
    const { a, b, groupId } = await messOf(market);
    const { id } = await spend(a, groupId, 300);
    await syncAll(a, b);
    await spend(a, groupId, 330, id);
    await setTimeout(5);
    await spend(b, groupId, 360, id);
    await (first === 'earlier' ? syncAll(a, b) : syncAll(b, a));
    for (const phone of [a, b]) {
      expect(await amounts(phone, groupId)).toEqual(['lost 330', 360]);
      expect(nets(phone, groupId)).toEqual([-120, 240, -120]);
    }

    await restoreLostCopy(a, (await readGroupExpenses(a.books, groupId))[0]);
    await syncAll(a, b);
    expect(await amounts(b, groupId)).toEqual([330]);
    expect(nets(b, groupId)).toEqual([220, -110, -110]);
  },
);

test('a request repeated after a lost reply does not undo what another member did since', async () => {
  const { a, b, groupId } = await messOf(market);
  const { id } = await spend(a, groupId, 300);
  await loseReply(a);
  await b.sync.once();
  await spend(b, groupId, 90, id);
  await syncAll(b, a);
  expect([await amounts(a, groupId), await amounts(b, groupId)]).toEqual([[90], [90]]);
});

test('a removed member stays listed when an offline expense leaves them owing', async () => {
  const { a, b, groupId } = await messOf(market);
  await removeMember(a, groupOn(a, groupId).members[2]);
  await a.sync.once();
  expect(nets(a, groupId)).toEqual([0, 0]);

  await spend(b, groupId, 300);
  await syncAll(b, a);
  expect(nets(a, groupId)).toEqual([-100, 200, -100]);
  expect(groupOn(a, groupId).members[2].isRemoved).toBe(true);
});

test('someone who leaves becomes a plain name, and the group ends when its last user leaves', async () => {
  const { a, b, groupId } = await messOf(market);
  const c = await market.shop();
  await spend(a, groupId, 300);
  await inviteAs(a, groupId, 'Chandan', c.phone);
  await answerMembership(a, groupOn(a, groupId).membership.id, 'leave');
  await syncAll(a, b, c);
  expect(groupOn(a, groupId)).toBeUndefined();
  expect(groupOn(b, groupId).members[0]).toMatchObject({ status: 'named', netPaisa: 20_000 });
  expect(groupOn(b, groupId).members[0].phone).toBeUndefined();
  expect(invitationOn(c)).toBeDefined();

  await answerMembership(b, groupOn(b, groupId).membership.id, 'leave');
  await syncAll(b, c);
  expect(refusalCodes(b)).toEqual([]);
  expect(invitationOn(c)).toBeUndefined();
  expect(groupOn(await market.phoneOf(b), groupId)).toBeUndefined();
});

test('the same edit on two phones leaves no copy to review', async () => {
  const { a, b, groupId } = await messOf(market);
  const expense = await spend(a, groupId, 300);
  await syncAll(a, b);
  await saveGroupExpense(a, { ...expense, note: 'Fish' });
  await saveGroupExpense(b, { ...expense, note: 'Fish', shares: expense.shares.toReversed() });
  await syncAll(a, b);
  expect(await amounts(a, groupId)).toEqual([300]);
});

test('a declined invitation can be sent again, and one that waits is not replaced', async () => {
  const { a, groupId } = await messOf(market);
  const c = await market.shop();
  await inviteAs(a, groupId, 'Chandan', c.phone);
  await c.sync.once();
  await answerMembership(c, invitationOn(c).id, 'decline');
  await c.sync.once();

  const chandan = groupOn(a, groupId).members[2];
  await inviteAgain(a, chandan);
  await syncAll(a, c);
  expect(groupOn(a, groupId).members[2]).toEqual(chandan);
  await answerMembership(c, invitationOn(c).id, 'accept');
  await inviteAgain(a, chandan);
  await syncAll(a, c);
  expect([...refusalCodes(a), ...refusalCodes(c)]).toEqual([]);
  expect(groupOn(a, groupId).members[2].status).toBe('joined');
});

test('one name added on two offline phones is told apart alike on both', async () => {
  const { a, b, groupId } = await messOf(market);
  for (const phone of [a, b])
    await saveMember(phone, { id: phone.clock.newId(), groupId, name: 'Dulal' });
  await syncAll(a, b);
  const added = (phone) =>
    groupOn(phone, groupId)
      .members.slice(3)
      .map(({ id, name }) => ({ id, name }));
  expect(added(a)).toMatchObject([{ name: 'Dulal' }, { name: 'Dulal (2)' }]);
  expect(added(b)).toEqual(added(a));
});
