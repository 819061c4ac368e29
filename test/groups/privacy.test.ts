import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { answerMembership, createGroup } from '@/services/groups/groups';
import { revokeMemberAccess } from '@/services/groups/members';
import { sharedExpense } from '../../dev/acting/groups';
import { openMarket } from '../support/market';
import { freshNumber, refusalCodes, stateOf, syncAll } from '../support/phones';
import { groupOn, invitationOn, inviteAs, messOf, nets, spend } from './mess';

const market = openMarket();

const post = async (user, path, body = {}) =>
  (await market.call(user, 'POST', `/groups${path}`, { editId: randomUUID(), ...body })).status;
const pull = async (user, since = 0) =>
  (await market.call(user, 'GET', `/sync/pull?since=${since}`)).body;
const saving = (expense) => ({
  deviceId: randomUUID(),
  baseVersion: 0,
  expense: { updatedAt: Date.now(), ...expense },
});
const groupTypesPulledBy = async (user) =>
  (await pull(user)).changes.map(({ type }) => type).filter((type) => type.startsWith('group'));

describe('whether a number has an account', () => {
  test('an invitation looks the same to the group either way', async () => {
    const seen = [];
    for (const number of [(await market.shop()).phone, freshNumber()]) {
      const a = await market.shop();
      const groupId = await createGroup(a, 'Mess', ['Babul']);
      await a.sync.once();
      const memberId = groupOn(a, groupId).group.memberIds[1];
      const body = { editId: randomUUID(), memberId, phone: number };
      const { status, text } = await market.call(
        a,
        'POST',
        `/groups/${groupId}/invite-member`,
        body,
      );
      const { head, changes } = await pull(a, stateOf(a).position.cursor);
      const shapes = changes.map(({ version, record }) => [
        version,
        record.status,
        Object.keys(record),
      ]);
      seen.push({ status, text, head, shapes });
    }
    expect(seen[0]).toMatchObject({
      status: 200,
      shapes: [[expect.any(Number), 'invited', expect.any(Array)]],
    });
    expect(seen[1]).toEqual(seen[0]);
  });

  test('signing up finds the invitation, and the group sees neither the sign-up nor the decline', async () => {
    const { a, groupId } = await messOf(market);
    const number = freshNumber();
    await inviteAs(a, groupId, 'Chandan', number);
    const { head, changes } = await pull(a);

    const c = await market.shop('Chandan Store', number);
    expect(invitationOn(c)).toMatchObject({ groupName: 'Green Road mess', inviterPhone: a.phone });
    await answerMembership(c, invitationOn(c).id, 'decline');
    await c.sync.once();
    expect(invitationOn(c)).toBeUndefined();
    expect(await pull(a)).toMatchObject({ head, changes });
  });
});

describe('outsiders', () => {
  test('a stranger, an invitee and a shut-out member can neither read nor write', async () => {
    const { a, b, groupId, ids } = await messOf(market);
    const [stranger, invitee] = [await market.shop(), await market.shop()];
    const expense = await spend(a, groupId, 300);
    await revokeMemberAccess(a, groupOn(a, groupId).members[1]);
    await inviteAs(a, groupId, 'Chandan', invitee.phone);
    const { head } = await pull(a);

    const body = { ...saving(expense), name: 'Mine', memberId: ids[2], phone: stranger.phone };
    const paths = [
      ...[
        'rename',
        'save-expense',
        'name-member',
        'invite-member',
        'shut-out-member',
        'remove-member',
      ].map((command) => `/${groupId}/${command}`),
      ...['accept', 'decline', 'leave'].map((answer) => `/memberships/${ids[0]}/${answer}`),
    ];
    for (const path of paths) {
      const statuses = await Promise.all(
        [stranger, invitee, b, undefined].map((user) => post(user, path, body)),
      );
      expect(statuses, path).toEqual([404, 404, 404, 401]);
    }
    expect(await post(b, `/memberships/${groupOn(b, groupId).membership.id}/accept`)).toBe(409);

    const write = { seq: 1, baseVersion: 0, type: 'groupExpense', record: body.expense };
    const pushed = await market.call(stranger, 'POST', '/sync/push', {
      deviceId: randomUUID(),
      writes: [write],
    });
    expect(pushed.body.untaken).toMatchObject([{ status: 422 }]);

    expect((await pull(a)).head).toBe(head);
    expect(await groupTypesPulledBy(stranger)).toEqual([]);
    expect(await groupTypesPulledBy(invitee)).toEqual(['groupMembership']);
    expect(await groupTypesPulledBy(b)).toEqual(['groupMembership']);
  });

  test('a group’s ids are of no use in another group', async () => {
    const { a, groupId, ids } = await messOf(market);
    const { id } = await spend(a, groupId, 300);
    const stranger = await market.shop();
    const ownId = await createGroup(stranger, 'Other', []);
    await syncAll(a, stranger);
    const own = sharedExpense(stranger, ownId, 1000);
    const founder = { id: randomUUID(), name: 'Me' };

    expect([
      await post(stranger, '', { id: groupId, name: 'Mine', founder, others: [] }),
      await post(stranger, '', {
        id: randomUUID(),
        name: 'Mine',
        founder,
        others: [{ id: ids[2], name: 'X' }],
      }),
      await post(stranger, `/${ownId}/name-member`, { memberId: ids[2], name: 'X' }),
      await post(stranger, `/${ownId}/invite-member`, { memberId: ids[2], phone: freshNumber() }),
      await post(stranger, `/${ownId}/shut-out-member`, { memberId: ids[1] }),
      await post(stranger, `/${ownId}/save-expense`, saving({ ...own, id })),
      await post(stranger, `/${ownId}/save-expense`, saving({ ...own, groupId })),
      await post(stranger, `/${ownId}/save-expense`, saving({ ...own, payerMemberId: ids[0] })),
    ]).toEqual([409, 409, 409, 404, 404, 409, 422, 422]);
    expect(nets(await market.phoneOf(a), groupId)).toEqual([200, -100, -100]);
  });

  test('a withdrawn invitation cannot be accepted', async () => {
    const { a, groupId } = await messOf(market);
    const c = await market.shop();
    await inviteAs(a, groupId, 'Chandan', c.phone);
    await c.sync.once();
    await inviteAs(a, groupId, 'Chandan', undefined);
    await answerMembership(c, invitationOn(c).id, 'accept');
    await c.sync.once();
    expect(refusalCodes(c)).toEqual(['stale']);
    expect(await groupTypesPulledBy(c)).toEqual(['groupMembership']);
  });
});

test('a member’s bad input gets a 4xx and changes nothing', async () => {
  const { a, b, groupId, ids } = await messOf(market);
  const good = sharedExpense(b, groupId, 10_000);
  const share = (memberId, amountPaisa) => ({ memberId, amountPaisa });
  const { head } = await pull(a);

  for (const fault of [
    { shares: ids.map((id) => share(id, 3333)) },
    { shares: [share(ids[0], 5000), share(ids[0], 5000)] },
    { shares: [share(ids[0], 10_001), share(ids[1], -1)] },
    { shares: [share(randomUUID(), 10_000)] },
    { shares: Array(20_000).fill(null) },
    { shares: null },
    { amountPaisa: 0, shares: [] },
    { amountPaisa: 9_999_999_901, shares: [share(ids[0], 9_999_999_901)] },
    { kind: 'settlement' },
    { date: '2027-02-30' },
    { note: 'a\0b' },
  ]) {
    expect(await post(b, `/${groupId}/save-expense`, saving({ ...good, ...fault }))).toBe(422);
  }
  expect([
    await post(b, '/not-an-id/rename', { name: 'Mess' }),
    await post(b, `/${groupId}/rename`, { name: '' }),
    await post(b, `/${groupId}/invite-member`, { memberId: ids[2], phone: '017' }),
    await post(b, `/${groupId}/invite-member`, { memberId: ids[2], phone: a.phone }),
    await post(b, `/${groupId}/invite-member`, { memberId: ids[0], phone: freshNumber() }),
    await post(b, `/${groupId}/remove-member`, { memberId: ids[0] }),
    await post(b, `/${groupId}/shut-out-member`, { memberId: ids[0] }),
  ]).toEqual([422, 422, 422, 409, 409, 409, 403]);
  expect((await pull(a)).head).toBe(head);
});

test('a group takes fifty members and no more', async () => {
  const a = await market.shop();
  const groupId = await createGroup(a, 'Hostel', Array(49).fill('Student'));
  await a.sync.once();
  expect(nets(a, groupId)).toHaveLength(50);
  expect(await post(a, `/${groupId}/name-member`, { memberId: randomUUID(), name: 'Late' })).toBe(
    422,
  );
});
