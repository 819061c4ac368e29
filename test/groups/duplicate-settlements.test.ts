import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import {
  keepSettlementSeparate,
  readDuplicateSettlements,
  saveGroupExpense,
} from '@/services/groups/expenses';
import { readGroupExpenses } from '@/services/groups/read-groups';
import { openMarket } from '../support/market';
import { restart, syncAll } from '../support/phones';
import { messOf, nets, settle, spend } from './mess';

const market = openMarket();

async function settledByBoth() {
  const { a, b, groupId, ids } = await messOf(market);
  await spend(a, groupId, 300);
  for (const phone of [a, b]) await settle(phone, groupId, ids[1], ids[0], 100);
  await syncAll(a, b, a);
  return { a, b, groupId };
}

test('a settlement that both recorded counts once, even if both say that it is the same', async () => {
  const { a, b, groupId } = await settledByBoth();
  expect(nets(a, groupId)).toEqual([0, 100, -100]);
  for (const phone of [a, b]) {
    const [duplicate] = await readDuplicateSettlements(phone.books, groupId);
    await saveGroupExpense(phone, { ...duplicate, deleted: true });
  }
  await syncAll(a, b, a);
  for (const phone of [a, b]) {
    expect(nets(phone, groupId)).toEqual([100, 0, -100]);
    expect(await readGroupExpenses(phone.books, groupId)).toHaveLength(2);
  }
});

test('"separate" keeps both, and is not asked again', async () => {
  const { a, groupId } = await settledByBoth();
  await keepSettlementSeparate(a, (await readDuplicateSettlements(a.books, groupId))[0]);
  expect(await readDuplicateSettlements((await restart(a)).books, groupId)).toEqual([]);
  expect(nets(a, groupId)).toEqual([0, 100, -100]);
});

test('another payer, receiver, amount or week is not a duplicate, and nor is a repeated expense', async () => {
  const { a, groupId, ids } = await messOf(market);
  await settle(a, groupId, ids[1], ids[0], 100);
  await settle(a, groupId, ids[2], ids[0], 100);
  await settle(a, groupId, ids[1], ids[2], 100);
  await settle(a, groupId, ids[1], ids[0], 101);
  await settle(a, groupId, ids[1], ids[0], 100, { date: shiftDay(a.clock.today(), -7) });
  for (const amount of [30, 30]) await spend(a, groupId, amount);
  expect(await readDuplicateSettlements(a.books, groupId)).toEqual([]);
});
