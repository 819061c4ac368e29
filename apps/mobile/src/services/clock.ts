import { type Day, dayOf, type Instant } from '@jorakhata/domain/calendar';
import { timeOrderedId } from '@jorakhata/domain/sync/ids';
import type { CoreDevice } from '@/device/device';

/** A smaller difference from the server's time is treated as network delay. */
const TOLERANCE_MS = 1000;

/** The phone's time, corrected by the server's. */
export class Clock {
  private lastIdAt = 0;

  constructor(
    private readonly device: CoreDevice,
    public offsetMs: number,
  ) {}

  now(): Instant {
    return Math.max(0, this.device.now() + this.offsetMs);
  }

  today(): Day {
    return dayOf(this.now());
  }

  /** Ids from one phone sort in the order that they were made. */
  newId(): string {
    this.lastIdAt = Math.max(this.now(), this.lastIdAt + 1);
    return timeOrderedId(this.lastIdAt, this.device.randomUuid());
  }

  correct(serverTime: Instant): void {
    const offsetMs = serverTime - this.device.now();
    if (Math.abs(offsetMs - this.offsetMs) <= TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    this.lastIdAt = 0;
  }
}
