import QuickLRU from 'quick-lru';
import type { KeyValueStore } from '@/device/device';
import { DamagedStore } from './damage';

/** At three bytes for a Bangla letter, this keeps every stored value under 256 KB. */
export const MAX_VALUE_CHARS = 80_000;
const CACHED_PAGES = 96;
const VALUES_PER_WRITE = 64;

/** A page is one stored value, or several consecutive ones when a single row is very long. */
export type PageRef = readonly [firstId: number, valueCount: number, length: number];

/** Lines of text that are written once and never changed, so a cached page is never out of date. */
export class Pages {
  private readonly cache = new QuickLRU<number, readonly string[]>({ maxSize: CACHED_PAGES });
  private unwritten: [string, string][] = [];

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    public nextId: number,
  ) {}

  async read(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    const pages = await this.peek(refs);
    refs.forEach(([id], index) => this.cache.set(id, pages[index] ?? []));
    return pages;
  }

  /** Reads without caching, for pages that are about to be replaced. */
  async peek(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    const cached = refs.map(([id]) => this.cache.get(id));
    const keys = refs
      .flatMap((ref, index) => (cached[index] ? [] : valueIdsOf(ref)))
      .map((id) => this.keyOf(id));
    const values = keys.length > 0 ? await this.storage.getMany(keys) : [];

    let taken = 0;
    return refs.map(([id, valueCount, length], index) => {
      const hit = cached[index];
      if (hit) return hit;
      const text = values.slice(taken, (taken += valueCount)).join('');
      if (text.length !== length)
        throw new DamagedStore(`Page ${id} is missing or splitIntoValues short`);
      return text.split('\n');
    });
  }

  /** The page is safe only once `flush` has resolved. */
  async add(lines: readonly string[]): Promise<PageRef> {
    const text = lines.join('\n');
    const firstId = this.nextId;
    for (const part of splitIntoValues(text))
      this.unwritten.push([this.keyOf(this.nextId++), part]);
    const ref: PageRef = [firstId, this.nextId - firstId, text.length];
    if (this.unwritten.length >= VALUES_PER_WRITE) await this.flush();
    return ref;
  }

  async flush(): Promise<void> {
    const values = this.unwritten.splice(0);
    if (values.length > 0) await this.storage.setMany(values);
  }

  /** Gives back the space of pages that were added and then not committed. */
  abandonFrom(firstId: number): Promise<void> {
    this.unwritten = [];
    return this.remove(valueIdsOf([firstId, this.nextId - firstId, 0]));
  }

  async remove(ids: readonly number[]): Promise<void> {
    for (const id of ids) this.cache.delete(id);
    if (ids.length > 0) await this.storage.removeMany(ids.map((id) => this.keyOf(id)));
  }

  private keyOf(id: number): string {
    return `${this.prefix}page/${id}`;
  }
}

export function valueIdsOf([firstId, valueCount]: PageRef): number[] {
  return Array.from({ length: valueCount }, (_, index) => firstId + index);
}

/** Never cuts between the halves of an emoji, which a phone would store as two wrong characters. */
function splitIntoValues(text: string): string[] {
  if (text.length <= MAX_VALUE_CHARS) return [text];
  const splitsPair = (text.codePointAt(MAX_VALUE_CHARS - 1) ?? 0) > 0xffff;
  const end = splitsPair ? MAX_VALUE_CHARS - 1 : MAX_VALUE_CHARS;
  return [text.slice(0, end), ...splitIntoValues(text.slice(end))];
}
