import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import { setTimeout } from 'node:timers/promises';
import { skipDamaged } from '@/database/storage/damage';
import { correcting } from './actions/correcting';
import { delivering } from './actions/delivering';
import { duplicating } from './actions/duplicating';
import { keepingBooks } from './actions/keeping-books';
import { linking } from './actions/linking';
import { sharing } from './actions/sharing';
import { trading } from './actions/trading';
import { troubles } from './actions/troubles';
import { NothingToDo, type Turn } from './actions/turn';
import { twoPhones } from './actions/two-phones';
import { attempt } from './attempt';
import { auditAgreements } from './audit/agreements';
import { auditPairs } from './audit/pairs';
import { auditPhones } from './audit/phones';
import { auditFigures } from './audit/recount';
import { auditSaves } from './audit/saves';
import { auditTroubles } from './audit/troubles';
import type { Surroundings } from './surroundings';
import { createTown, type Town, type Trader } from './town';
import { syncOnGoodSignal, type TroubledPhone } from './troubled-phone';

const START = Date.UTC(2027, 0, 4, 3);
const LONGEST_PAUSE_MS = 20 * 60_000;
/** Real time between live turns, in which a sync gets about halfway. */
const LONGEST_LIVE_PAUSE_MS = 80;

const DECK = [
  keepingBooks,
  correcting,
  linking,
  trading,
  delivering,
  duplicating,
  sharing,
  twoPhones,
  troubles,
]
  .flatMap((actions) => Object.entries(actions))
  .flatMap(([name, [weight, perform]]) =>
    Array.from({ length: weight }, () => ({ name, perform })),
  );

const ENDINGS = `select kind || ' ' || status as ending from proposals`;

/** A few troubled days in one town. Rejects at the auditor's first finding. */
export async function runFaults(around: Surroundings, actionCount: number): Promise<void> {
  const { database, dice, clock, isLive } = around;
  clock.now = START;
  const town = await createTown(around);
  try {
    for (let taken = 0; taken < actionCount;) {
      const traders = dice.some(town.traders, isLive ? town.traders.length : 1);
      const turns = await Promise.all(traders.map((trader) => takeTurn(around, town, trader)));
      taken += turns.length;
      const when = `after action ${taken}, ${turns.map(({ name }) => name).join(' and ')}`;
      await auditPairs(
        database,
        when,
        turns.flatMap(({ syncedPhone }) => syncedPhone ?? []),
      );
      if (isLive) await setTimeout(dice.int(0, LONGEST_LIVE_PAUSE_MS));
      clock.now += dice.int(1, LONGEST_PAUSE_MS);
    }
    await finishSyncing(phonesIn(town), around);
    await audit(around, town);
  } finally {
    await Promise.all(phonesIn(town).map((phone) => phone.close()));
  }
}

const phonesIn = ({ traders }: Town): TroubledPhone[] => traders.flatMap(({ phones }) => phones);

async function takeTurn(
  around: Surroundings,
  town: Town,
  trader: Trader,
): Promise<{ name: string; syncedPhone?: TroubledPhone }> {
  const { dice, count, isLive } = around;
  const phone = dice.pick(trader.phones);
  const name = await act({ ...around, town, trader, phone, saves: trader.saves });
  count(name);

  // A live phone syncs by itself. A change of network only cuts short its wait after a failure.
  if (isLive && phone.isOffline) phone.shop.sync.retryNow();
  const isSynced = !isLive && dice.percent(70) && (await attempt(() => phone.shop.sync.once()));
  await phone.shop.books.idle();
  if (phone.isStopped && trader.phones.includes(phone)) {
    count('restart');
    await phone.restart();
  }
  return { name, syncedPhone: isSynced && phone.isUsable ? phone : undefined };
}

/** Draws actions until one can be tried, and gives its name. */
async function act(turn: Omit<Turn, 'shop' | 'state'>): Promise<string> {
  const { phone, dice } = turn;
  if (!phone.isUsable || !(await attempt(() => phone.answerDateQuestion()))) return 'wait';
  for (;;) {
    const action = dice.pick(DECK);
    if (!action) continue;
    try {
      await attempt(() => action.perform({ ...turn, shop: phone.shop, state: phone.state }));
      return action.name;
    } catch (error) {
      if (!(error instanceof NothingToDo)) throw error;
    }
  }
}

/** Syncs every phone, delivers the delayed requests, and syncs every phone again. */
async function finishSyncing(phones: TroubledPhone[], { late }: Surroundings): Promise<void> {
  for (const phone of phones) {
    phone.network.hasGoodSignal = true;
    await phone.restart();
    // A lost page is noticed only when it is read.
    for (const type of RECORD_TYPES) await phone.shop.books.read.range(type).catch(skipDamaged);
  }
  await syncOnGoodSignal(phones);
  for (const deliver of late) await deliver();
  await syncOnGoodSignal(phones);
}

async function audit(around: Surroundings, town: Town): Promise<void> {
  const { database, count } = around;
  await auditPairs(database, 'at the end', []);
  await auditAgreements(database);
  await auditTroubles(around, START, phonesIn(town));
  for (const trader of town.traders) {
    await auditSaves(database, trader);
    await auditFigures(database, trader);
    await auditPhones(trader);
  }
  for (const { ending } of (await database.query<{ ending: string }>(ENDINGS)).rows) count(ending);
}
