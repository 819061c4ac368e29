import { HOUR_MS } from '@jorakhata/domain/calendar';
import { type Actions, anyOf } from './turn';

const CLOCK_ERRORS_HOURS = [0, 0, 1, -6, 24 * 365, -24 * 365] as const;

export const troubles: Actions = {
  sync: [30, ({ shop }) => shop.sync.once()],
  goOffline: [
    2,
    ({ phone, clock, dice }) => (phone.offlineUntil = clock.now + dice.int(1, 30) * HOUR_MS),
  ],
  setClock: [
    4,
    ({ phone, dice }) => (phone.clockErrorMs = dice.pick(CLOCK_ERRORS_HOURS) * HOUR_MS),
  ],
  stopSoon: [10, ({ phone, dice }) => phone.stopAfter(dice.int(0, 12))],
  deliverLate: [8, (turn) => turn.late.splice(anyOf(turn, [...turn.late.keys()]), 1)[0]?.()],
};
