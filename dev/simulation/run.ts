import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Client } from 'pg';
import { StorageFailure } from '@/database/storage/row-store';
import { Unreachable } from '@/services/api';
import { correcting } from './actions/correcting';
import { duplicating } from './actions/duplicating';
import { keepingBooks } from './actions/keeping-books';
import { linking } from './actions/linking';
import { sharing } from './actions/sharing';
import { trading } from './actions/trading';
import { troubles } from './actions/troubles';
import { NothingToDo } from './actions/turn';
import { auditAgreements } from './audit/agreements';
import { auditPairs } from './audit/pairs';
import { auditPhones } from './audit/phones';
import { auditFigures } from './audit/recount';
import { auditSaves } from './audit/saves';
import { createTown, syncOnGoodSignal, type Trader } from './town';
import type { Surroundings } from './troubled-phone';

const START = Date.UTC(2027, 0, 4, 3);
const LONGEST_PAUSE_MS = 20 * 60_000;

const DECK = [keepingBooks, correcting, linking, trading, duplicating, sharing, troubles]
  .flatMap((actions) => Object.entries(actions))
  .flatMap(([name, [weight, perform]]) =>
    Array.from({ length: weight }, () => ({ name, perform })),
  );

const SUMMARY = `select
  array(select kind || ' ' || status from proposals) as endings,
  (select md5(string_agg((to_jsonb(documents) - 'version')::text, '' order by owner_id, id)) from documents) as digest`;

/** A few days in one town. Gives a digest of its books, or rejects at the auditor's first finding. */
export async function run(
  around: Surroundings,
  database: Client,
  actionCount: number,
): Promise<string | undefined> {
  const { dice, clock, count } = around;
  clock.now = START;
  const town = await createTown(around);

  for (let taken = 0; taken < actionCount;) {
    const [trader, action] = [dice.pick(town.traders), dice.pick(DECK)];
    if (!trader || !action) continue;
    const phone = dice.pick(trader.phones);
    const { shop, state } = phone;
    const turn = { ...around, town, trader, phone, shop, state, saves: trader.saves };
    if ((await attempt(() => action.perform(turn))) === 'nothingToDo') continue;
    const isSynced = dice.percent(70) && (await attempt(() => shop.sync.once())) === 'done';
    taken++;
    count(action.name);
    if (await phone.restartIfStopped()) count('restart');
    await auditPairs(database, `after action ${taken}, ${action.name}`, isSynced ? [phone] : []);
    clock.now += dice.int(1, LONGEST_PAUSE_MS);
  }

  await finishSyncing(town.traders, around);
  await auditPairs(database, 'at the end', []);
  await auditAgreements(database);
  for (const trader of town.traders) {
    await auditSaves(database, trader);
    await auditFigures(database, trader);
    await auditPhones(trader);
  }

  const [summary] = (await database.query<{ endings: string[]; digest: string }>(SUMMARY)).rows;
  for (const ending of summary?.endings ?? []) count(ending);
  return summary?.digest;
}

/** Runs an action. Only failures that the app shows its user are tolerated; others are thrown. */
async function attempt(perform: () => unknown): Promise<'done' | 'failed' | 'nothingToDo'> {
  try {
    await perform();
    return 'done';
  } catch (error) {
    if (error instanceof NothingToDo) return 'nothingToDo';
    if (![Refusal, Unreachable, StorageFailure].some((kind) => error instanceof kind)) throw error;
    return 'failed';
  }
}

/** Syncs every phone, delivers the delayed requests, and syncs every phone again. */
async function finishSyncing(traders: readonly Trader[], { late }: Surroundings): Promise<void> {
  const phones = traders.flatMap((trader) => trader.phones);
  for (const phone of phones) await phone.restart();
  await syncOnGoodSignal(phones);
  for (const deliver of late) await deliver();
  await syncOnGoodSignal(phones);
}
