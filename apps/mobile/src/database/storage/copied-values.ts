import type { CoreDevice, FileStore, KeyValueStore } from '@/device/device';
import { unlessDamaged } from './damage';

export type KeyValue = readonly [key: string, value: string];

/** Gives undefined, or throws `DamagedStore`, for text that is empty or cut short. */
type Parse<Value> = (text: string) => Value | undefined;

export interface CopyEvents {
  /** A copy could not be written. Its value is stored all the same. */
  onError: (error: unknown) => void;
  /** A value was lost, and its copy was used. */
  onRecovered?: () => void;
}

/** The key-value store, with a second copy of chosen values in files. */
export class CopiedValues {
  readonly storage: KeyValueStore;
  readonly files: FileStore;

  constructor(
    { storage, files }: Pick<CoreDevice, 'storage' | 'files'>,
    private readonly events: CopyEvents,
  ) {
    this.storage = storage;
    this.files = files;
  }

  /** The copies come second, so a copy with no value means a loss, and never only a stop. */
  async write(entries: readonly KeyValue[], copied = entries): Promise<void> {
    await this.storage.setMany(entries);
    if (copied.length > 0) await this.writeCopies(copied);
  }

  /** Writes a value whose copy shares a file with others. */
  async writeAndAppend(entry: KeyValue, file: string, copy: string): Promise<void> {
    await this.storage.setMany([entry]);
    await this.files.append(file, copy).catch(this.events.onError);
  }

  async writeCopies(entries: readonly KeyValue[]): Promise<void> {
    try {
      await this.files.setMany(entries);
    } catch (error) {
      this.events.onError(error);
      await this.removeCopies(entries);
    }
  }

  /** Joins and parses values. If they are damaged, it puts their copies in their place. */
  async read<Value>(keys: readonly string[], parse: Parse<Value>): Promise<Value | undefined> {
    return parseJoined(await this.storage.getMany(keys), parse) ?? this.recover(keys, parse);
  }

  /** Puts the copies in place of the values, unless they are damaged too. */
  async recover<Value>(keys: readonly string[], parse: Parse<Value>): Promise<Value | undefined> {
    const copies = await this.files.getMany(keys);
    const value = parseJoined(copies, parse);
    if (value === undefined) return undefined;
    await this.putBack(keys.map((key, index) => [key, copies[index] ?? '']));
    return value;
  }

  async putBack(copies: readonly KeyValue[]): Promise<void> {
    await this.storage.setMany(copies).catch(this.events.onError);
    this.events.onRecovered?.();
  }

  /** Every key with this prefix, of a value or of a copy. */
  async keys(prefix: string): Promise<string[]> {
    const keys = new Set([...(await this.storage.keys()), ...(await this.files.keys())]);
    return [...keys].filter((key) => key.startsWith(prefix));
  }

  private removeCopies(entries: readonly KeyValue[]): Promise<void> {
    return this.files.removeMany(entries.map(([key]) => key)).catch(this.events.onError);
  }
}

export function parseJoined<Value>(
  values: readonly (string | undefined)[],
  parse: Parse<Value>,
): Value | undefined {
  return unlessDamaged(() => parse(values.join('')));
}

export async function removeWhere(
  store: KeyValueStore,
  isUnwanted: (key: string) => boolean,
): Promise<void> {
  const keys = (await store.keys()).filter(isUnwanted);
  if (keys.length > 0) await store.removeMany(keys);
}
