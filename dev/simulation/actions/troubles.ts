import { HOUR_MS } from '@jorakhata/domain/calendar';
import { ownChangeOf } from '@/database/outbox';
import { copyOf, HARMS } from '../../stand-ins/store-mishaps';
import type { Spell } from '../troubled-network';
import { syncOnGoodSignal, TroubledPhone } from '../troubled-phone';
import { type Actions, anyOf, NothingToDo, type Turn } from './turn';

const CLOCK_ERRORS_HOURS = [0, 0, 0, 1, -6, 24 * 365, -24 * 365] as const;
/** Where a phone's clock starts again after its battery was out. */
const CLOCK_RESETS = [0, Date.UTC(2001, 0)] as const;
const MOST_PHONES = 3;

const spellOf =
  (kind: Spell) =>
  ({ phone, clock, dice }: Turn): void => {
    phone.network.spell = { kind, until: clock.now + dice.int(1, 30) * HOUR_MS };
  };

/** The app is running, and finds out when it next reads the value. */
async function loseValue(turn: Turn): Promise<void> {
  const { phone, dice } = turn;
  const { storage } = phone.shop.device;
  const kind = dice.pick(['/root', '/journal/', '/page/', '/page/']);
  const keys = (await storage.keys()).filter((key) => key.includes(kind)).sort();
  anyOf(turn, Object.values(HARMS))(storage, anyOf(turn, keys));
  if (dice.percent(50)) await phone.restart();
}

async function wipeStore({ phone }: Turn): Promise<void> {
  await phone.close();
  phone.shop.device.storage.values.clear();
  await phone.open();
}

/** The store is copied to a new phone, outbox and all, and the old phone stays in use. */
async function copyToNewPhone(turn: Turn): Promise<void> {
  const { phone, trader } = turn;
  if (trader.phones.length >= MOST_PHONES) throw new NothingToDo();
  const copy = await copyOf(phone.shop.device);
  trader.phones.push(await TroubledPhone.signIn(turn, trader.card.phone, copy));
}

/** What only the phone has goes with the store that is overwritten, so its owner syncs first. */
async function putBackupBack({ phone, saves }: Turn): Promise<void> {
  if (!phone.backup) throw new NothingToDo();
  await syncOnGoodSignal([phone]);
  await phone.close();
  for (const { item } of phone.state.refused.values()) saves.release(ownChangeOf(item));
  await phone.open(await copyOf(phone.backup));
}

export const troubles: Actions = {
  sync: [30, ({ shop }) => shop.sync.once()],
  deliverLate: [8, (turn) => turn.late.splice(anyOf(turn, [...turn.late.keys()]), 1)[0]?.()],
  goOffline: [2, spellOf('offline')],
  meetMaintenance: [2, spellOf('maintenance')],
  meetBusyServer: [2, spellOf('busy')],
  meetNewerServer: [2, spellOf('outdated')],
  slowDown: [2, spellOf('slow')],
  setClock: [
    4,
    ({ phone, dice }) => (phone.clockErrorMs = dice.pick(CLOCK_ERRORS_HOURS) * HOUR_MS),
  ],
  resetClock: [
    2,
    ({ phone, clock, dice }) => (phone.clockErrorMs = dice.pick(CLOCK_RESETS) - clock.now),
  ],
  stopSoon: [10, ({ phone, dice }) => phone.stopAfter(dice.int(0, 12))],
  loseValue: [12, loseValue],
  wipeStore: [2, wipeStore],
  copyToNewPhone: [1, copyToNewPhone],
  backUp: [2, async ({ phone }) => (phone.backup = await copyOf(phone.shop.device))],
  putBackupBack: [3, putBackupBack],
};
