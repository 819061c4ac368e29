import { DAY_MS, HOUR_MS } from '@jorakhata/domain/calendar';

const OPENS_AT = 8;
const CLOSES_AT = 21;

/** A running clock that starts some days back, and only ever moves towards the present. */
export class DemoClock {
  private behindMs: number;

  constructor(daysAgo: number) {
    this.behindMs = daysAgo * DAY_MS;
  }

  readonly now = (): number => Date.now() - this.behindMs;

  /** Moves to a point of that day's opening hours, from 0 to 1. Today's hours end now. */
  moveTo(daysAgo: number, part: number): void {
    const present = Date.now();
    const at = (hour: number): number =>
      new Date(present - daysAgo * DAY_MS).setHours(hour, 0, 0, 0);
    const closes = Math.min(at(CLOSES_AT), present);
    const opens = Math.max(at(0), Math.min(at(OPENS_AT), closes - HOUR_MS));
    const instant = Math.round(opens + (closes - opens) * part);
    this.behindMs = Math.min(this.behindMs, present - instant);
  }
}
