import { HOUR_MS } from '@jorakhata/domain/calendar';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { queueWrite, unsentCount } from '@/database/outbox';
import { voidDocument } from '@/services/documents';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  loseReply,
  lostReplies,
  refusalCodes,
  restart,
  stateOf,
  syncAll,
  taka,
} from '../support/phones';

const market = openMarket();

async function twoPhones() {
  const a = await market.shop();
  const karim = await addCustomer(a);
  await a.sync.once();
  return { a, b: await market.phoneOf(a), karim };
}

describe('bad networks', () => {
  test('a push whose reply is lost counts once when it is retried', async () => {
    const { a, b, karim } = await twoPhones();
    await enter(a, karim, 'gave', 500);
    await loseReply(a);
    expect(a.sync.status.getState().connection).toBe('offline');

    await syncAll(a, b);
    expect([due(a, karim), due(b, karim)]).toEqual([500, 500]);
    expect(await ledgerOf(a.books, karim)).toMatchObject([{ changePaisa: taka(500) }]);
    expect(stateOf(a).conflict.size).toBe(0);
  });

  test('a retried push does not undo what another phone made of it meanwhile', async () => {
    const { a, b, karim } = await twoPhones();
    const id = await enter(a, karim, 'gave', 500);
    await loseReply(a);
    await b.sync.once();
    await voidDocument(b, id);

    await syncAll(b, a);
    expect([due(a, karim), due(b, karim), stateOf(a).conflict.size]).toEqual([0, 0, 0]);
  });

  test('an edit made while its push is in flight is what the server ends with', async () => {
    const { a, b, karim } = await twoPhones();
    const id = await enter(a, karim, 'gave', 100);
    a.network = async (call, deliver) => {
      a.network = perfectNetwork;
      await enter(a, karim, 'gave', 150, { id });
      return deliver(call);
    };
    await syncAll(a, b);
    expect([due(a, karim), due(b, karim), stateOf(b).conflict.size]).toEqual([150, 150, 0]);
  });

  test('a pull never overwrites an unsent write', async () => {
    const { a, b, karim } = await twoPhones();
    const id = await enter(a, karim, 'gave', 100);
    await syncAll(a, b);
    await enter(b, karim, 'gave', 200, { id });
    await b.sync.once();

    a.network = async (call, deliver) => {
      a.network = lostReplies;
      await enter(a, karim, 'gave', 300, { id });
      return deliver(call);
    };
    await expect(a.sync.once()).rejects.toThrow();
    expect(due(a, karim)).toBe(300);
  });

  test('a write that is pushed hours late still reaches a phone that pulled in between', async () => {
    const { a, b, karim } = await twoPhones();
    b.device.now = () => Date.now() - 4 * HOUR_MS;
    await enter(b, karim, 'gave', 70);
    await enter(a, karim, 'gave', 5);
    await a.sync.once();
    await syncAll(b, a);
    expect(due(a, karim)).toBe(75);
  });

  test('one refused write goes to review, and those around it sync', async () => {
    const { a, b, karim } = await twoPhones();
    const id = await enter(a, karim, 'gave', 10);
    const bad = { ...(await a.books.read.get('document', id)), id: a.clock.newId(), note: 'a\0b' };
    await a.books.transact((transaction) =>
      queueWrite(transaction, { type: 'document', record: bad }),
    );
    await enter(a, karim, 'gave', 30);

    await loseReply(a);
    await syncAll(a, b);
    expect([due(a, karim), due(b, karim)]).toEqual([40, 40]);
    expect(refusalCodes(await restart(a))).toEqual(['invalid']);
    expect(unsentCount(stateOf(a).position)).toBe(0);
  });

  test('the largest amount syncs, and a paisa more is refused before it is saved', async () => {
    const { a, b, karim } = await twoPhones();
    await enter(a, karim, 'gave', 99_999_999);
    await expect(enter(a, karim, 'gave', 99_999_999.01)).rejects.toThrow('amountTooLarge');
    await syncAll(a, b);
    expect(due(b, karim)).toBe(99_999_999);
  });
});

describe('clocks and conflicts', () => {
  test('a correction beats an entry from a clock that is a year ahead, with no conflict', async () => {
    const { a, b, karim } = await twoPhones();
    a.device.now = () => Date.now() + 365 * 24 * HOUR_MS;
    const id = await enter(a, karim, 'gave', 500);
    await syncAll(a, b);
    await enter(b, karim, 'gave', 50, { id });
    await syncAll(b, a);
    expect([due(a, karim), due(b, karim), stateOf(a).conflict.size]).toEqual([50, 50, 0]);
    expect(Math.abs(a.clock.now() - Date.now())).toBeLessThan(HOUR_MS);
  });

  test.each(['earlier', 'later'])(
    'of two offline edits the later wins when the %s syncs first',
    async (first) => {
      const { a, b, karim } = await twoPhones();
      const id = await enter(a, karim, 'gave', 500);
      await syncAll(a, b);

      a.device.now = () => Date.now() + 2 * HOUR_MS;
      b.device.now = () => Date.now() - 2 * HOUR_MS;
      await enter(a, karim, 'gave', 550, { id });
      await setTimeout(20);
      await enter(b, karim, 'gave', 600, { id });
      await syncAll(...(first === 'earlier' ? [a, b] : [b, a]));

      for (const phone of [a, b]) {
        expect(due(phone, karim)).toBe(600);
        expect([...stateOf(phone).conflict.values()]).toMatchObject([
          { lost: { record: { amountPaisa: taka(550) } } },
        ]);
      }
    },
  );
});
