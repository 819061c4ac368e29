import { codeKey } from './code';

export const SCAN_TICK_MS = 250;

/** A code held quite still may be reported only every 600 ms, and a shaky one drops frames. */
const TICKS_TO_LEAVE = 6;

/** A second read must come within this many reads. Several codes in view are read in turn. */
const READS_TO_CONFIRM = 3;

interface SeenCode {
  lastTick: number;
  lastRead: number;
  isCounted: boolean;
}

/**
 * Turns a camera's stream of reads into one scan each time a code comes into view. Time is counted
 * in timer ticks and not by the clock: a phone that freezes for two seconds delivers neither reads
 * nor ticks, and so does not take the same item for a second one.
 */
export class ScanDebouncer {
  private readonly inView = new Map<string, SeenCode>();
  private ticks = 0;
  private reads = 0;

  /** Whether this read counts. A first one never does, since a single frame can be misread. */
  read(code: string): boolean {
    const key = codeKey(code);
    const lastRead = ++this.reads;
    const earlier = this.inView.get(key);
    const wasCounted = earlier?.isCounted ?? false;
    const isConfirmed = earlier !== undefined && lastRead - earlier.lastRead <= READS_TO_CONFIRM;
    this.inView.set(key, { lastTick: this.ticks, lastRead, isCounted: wasCounted || isConfirmed });
    return isConfirmed && !wasCounted;
  }

  tick(): void {
    this.ticks++;
    for (const [key, { lastTick }] of this.inView) {
      if (this.ticks - lastTick >= TICKS_TO_LEAVE) this.inView.delete(key);
    }
  }
}
