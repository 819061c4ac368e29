import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Client } from 'pg';
import { StorageFailure } from '@/database/storage/row-store';
import { Unreachable } from '@/services/api';
import { Dice } from '../acting/dice';
import type { DevServer } from '../server/dev-server';
import { correcting } from './actions/correcting';
import { keepingBooks } from './actions/keeping-books';
import { trading } from './actions/trading';
import { troubles } from './actions/troubles';
import { NothingToDo } from './actions/turn';
import { auditPairs } from './audit/pairs';
import { auditPhones } from './audit/phones';
import { auditFigures } from './audit/recount';
import { auditSaves } from './audit/saves';
import { foundTown, syncOnGoodSignal, type Trader } from './town';
import type { Surroundings } from './troubled-phone';

export interface Stage extends Pick<Surroundings, 'clock'> {
  server: DevServer;
  /** The auditor's own connection. */
  database: Client;
  /** Hears each action that was carried out, and each restart. */
  count(event: string): void;
}

const START = Date.UTC(2027, 0, 4, 3);
const LONGEST_PAUSE_MS = 20 * 60_000;

const DECK = Object.entries({ ...keepingBooks, ...correcting, ...trading, ...troubles }).flatMap(
  ([name, [weight, act]]) => Array.from({ length: weight }, () => ({ name, act })),
);

/** A few days in one town. Rejects at the first thing that the auditor finds wrong. */
export async function run(stage: Stage, seed: number, actionCount: number): Promise<void> {
  const { server, database, clock } = stage;
  const dice = new Dice(seed);
  const around: Surroundings = { apiUrl: server.url, dice, clock, late: [] };
  clock.now = START;
  const traders = await foundTown(server, around);
  const userIds = traders.map(({ userId }) => userId);
  const hands = traders.flatMap(({ phones, saves }) => phones.map((phone) => ({ phone, saves })));

  for (let taken = 0; taken < actionCount;) {
    const [hand, action] = [dice.pick(hands), dice.pick(DECK)];
    if (!hand || !action) continue;
    const { khata, state } = hand.phone;
    if (!(await attempt(() => action.act({ ...around, ...hand, khata, state })))) continue;
    if (dice.percent(70)) await attempt(() => khata.sync.once());
    taken++;
    stage.count(action.name);
    if (await hand.phone.restartIfStopped()) stage.count('restart');
    await auditPairs(database, userIds);
    clock.now += dice.int(1, LONGEST_PAUSE_MS);
  }

  await calmDown(traders, around);
  await auditPairs(database, userIds);
  for (const trader of traders) {
    await auditSaves(database, trader);
    await auditFigures(database, trader);
    await auditPhones(trader);
  }
}

/** False if there was nothing to act on. A failure that the app shows its user still counts. */
async function attempt(act: () => unknown): Promise<boolean> {
  try {
    await act();
  } catch (error) {
    if (error instanceof NothingToDo) return false;
    if (![Refusal, Unreachable, StorageFailure].some((kind) => error instanceof kind)) throw error;
  }
  return true;
}

/** Every phone gets through, then the last stray requests land, and every phone hears the result. */
async function calmDown(traders: readonly Trader[], { late }: Surroundings): Promise<void> {
  const phones = traders.flatMap((trader) => trader.phones);
  for (const phone of phones) await phone.restart();
  await syncOnGoodSignal(phones);
  for (const deliver of late) await deliver();
  await syncOnGoodSignal(phones);
}
