import { codeKey } from './code';

export const BEAT_MS = 250;

/** A code held quite still may be reported only every 600 ms, and a shaky one drops frames. */
const BEATS_TO_LEAVE = 6;

/** The read that confirms a code comes within this many. A few codes in view take turns. */
const READS_TO_CONFIRM = 3;

interface ProposalView {
  lastBeat: number;
  lastRead: number;
  isCounted: boolean;
}

/**
 * Turns a camera's stream of reads into one count for each time that a code is shown.
 * Time passes in beats of a timer and not by the clock: a phone that freezes for two seconds
 * delivers neither reads nor beats, and so does not take the same item for a second one.
 */
export class Sightings {
  private readonly inView = new Map<string, ProposalView>();
  private beats = 0;
  private reads = 0;

  /** Whether this read counts. A first one never does, since a single frame can be misread. */
  read(code: string): boolean {
    const key = codeKey(code);
    const lastRead = ++this.reads;
    const earlier = this.inView.get(key);
    const wasCounted = earlier?.isCounted ?? false;
    const isConfirmed = earlier !== undefined && lastRead - earlier.lastRead <= READS_TO_CONFIRM;
    this.inView.set(key, { lastBeat: this.beats, lastRead, isCounted: wasCounted || isConfirmed });
    return isConfirmed && !wasCounted;
  }

  beat(): void {
    this.beats++;
    for (const [key, { lastBeat }] of this.inView) {
      if (this.beats - lastBeat >= BEATS_TO_LEAVE) this.inView.delete(key);
    }
  }
}
