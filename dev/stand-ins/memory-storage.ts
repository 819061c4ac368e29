import type { FileStore } from '@/device/device';

const MAX_VALUE_BYTES = 256 * 1024;

/** A phone's key-value store at its worst: Android's limits, and iOS's writes, which land one by one. */
export class MemoryStorage implements FileStore {
  readonly values = new Map<string, string>();
  capacityBytes = Infinity;
  bytesStored = 0;
  bytesRead = 0;
  /** Runs before each key is set or removed. Throwing here fails the call, as a stopped app would. */
  beforeWrite?: (key: string) => void;

  async getMany(keys: readonly string[]): Promise<(string | undefined)[]> {
    await Promise.resolve();
    const values = keys.map((key) => this.values.get(key));
    for (const value of values) this.bytesRead += sizeOf(value);
    return values;
  }

  async setMany(entries: readonly (readonly [string, string])[]): Promise<void> {
    await Promise.resolve();
    for (const [key, value] of entries) {
      if (sizeOf(value) > MAX_VALUE_BYTES)
        throw new Error(`${key} is over ${MAX_VALUE_BYTES} bytes`);
      this.write(key, value.toWellFormed());
    }
  }

  /** Only files are added to, and they have no limit. */
  async append(key: string, text: string): Promise<void> {
    await Promise.resolve();
    this.write(key, (this.values.get(key) ?? '') + text.toWellFormed());
  }

  async removeMany(keys: readonly string[]): Promise<void> {
    await Promise.resolve();
    for (const key of keys) this.write(key, undefined);
  }

  keys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  private write(key: string, value: string | undefined): void {
    this.beforeWrite?.(key);
    const growth = sizeOf(value) - sizeOf(this.values.get(key));
    if (growth > 0 && this.bytesStored + growth > this.capacityBytes)
      throw new Error('database or disk is full');
    this.bytesStored += growth;
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }
}

function sizeOf(value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(value);
}
