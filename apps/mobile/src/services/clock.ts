import { type Day, dayOf, type Instant, MINUTE_MS } from '@jorakhata/domain/calendar';
import { type ClockLog, readClock, startClockLog } from '@jorakhata/domain/sync/clock-log';
import { timeOrderedId } from '@jorakhata/domain/sync/ids';
import type { SyncPosition } from '@/database/tables';
import type { CoreDevice } from '@/device/device';

type StoredClock = Pick<SyncPosition, 'clockOffsetMs' | 'clockLog'>;

/** The books' time: the phone's, corrected by the server's, and carried on over the phone's jumps. */
export class Clock {
  private log: ClockLog;
  private readAtAwakeMs: number;
  private lastIdAt = 0;
  private lastDay?: { minute: number; day: Day };

  constructor(
    private readonly device: CoreDevice,
    { clockOffsetMs: offsetMs, clockLog }: StoredClock,
  ) {
    this.log = clockLog ? { ...clockLog, offsetMs } : startClockLog(device.now(), offsetMs);
    this.readAtAwakeMs = device.awakeMs();
  }

  now(): Instant {
    return this.read().time;
  }

  /** Working out a local day is slow on a phone, and it changes only on the minute. */
  today(): Day {
    const now = this.now();
    const minute = Math.floor(now / MINUTE_MS);
    if (minute !== this.lastDay?.minute) this.lastDay = { minute, day: dayOf(now) };
    return this.lastDay.day;
  }

  /** Ids from one phone sort in the order that they were made. */
  newId(): string {
    this.lastIdAt = Math.max(this.now(), this.lastIdAt + 1);
    return timeOrderedId(this.lastIdAt, this.device.randomUuid());
  }

  read(): ClockLog {
    const awakeMs = this.device.awakeMs();
    this.log = readClock(this.log, this.device.now(), Math.floor(awakeMs - this.readAtAwakeMs));
    this.readAtAwakeMs = awakeMs;
    return this.log;
  }

  /** Replaces the log with one for the present moment. */
  set(log: ClockLog): void {
    if (log.offsetMs !== this.log.offsetMs) this.lastIdAt = 0;
    this.log = log;
  }

  toStored(): StoredClock {
    const { offsetMs, ...clockLog } = this.read();
    return { clockOffsetMs: offsetMs, clockLog };
  }
}
