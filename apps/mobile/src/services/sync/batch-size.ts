import type { CoreDevice } from '@/device/device';
import { Unreachable } from '../api';

/** Long enough that latency costs little, and short enough that a dropped call loses little. */
const TARGET_MS = 15_000;
const FASTEST_GROWTH = 4;
const GROWTH_STEP = 0.25;
const SMALLEST_SHARE = 1 / 100;

/** How much one call should carry. It follows what has lately got through, and how quickly. */
export class BatchSize {
  current: number;
  /** Recovers slowly after a failure, or every other call would be too large again. */
  private maxGrowth = FASTEST_GROWTH;

  constructor(
    private readonly device: CoreDevice,
    private readonly largest: number,
  ) {
    this.current = largest;
  }

  /** Makes a call of this size, and adjusts the next size by how it went. */
  async measure<Reply>(size: number, call: () => Promise<Reply>): Promise<Reply> {
    const elapsedMs = startStopwatch(this.device);
    try {
      const reply = await call();
      const growth = Math.min(TARGET_MS / elapsedMs(), this.maxGrowth);
      this.maxGrowth = Math.min(this.maxGrowth + GROWTH_STEP, FASTEST_GROWTH);
      // A small call that went quickly says nothing against larger ones.
      this.resize(growth < 1 ? size * growth : Math.max(size * growth, this.current));
      return reply;
    } catch (error) {
      if (error instanceof Unreachable) {
        this.resize(size / 2);
        this.maxGrowth = 1;
      }
      throw error;
    }
  }

  private resize(size: number): void {
    this.current = Math.ceil(Math.min(Math.max(size, this.largest * SMALLEST_SHARE), this.largest));
  }
}

/** Gives the milliseconds since it was started, whatever is done to the phone's clock. */
export function startStopwatch(device: CoreDevice): () => number {
  const start = device.awakeMs();
  return () => device.awakeMs() - start;
}
