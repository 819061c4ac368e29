import QuickLRU from 'quick-lru';
import { type CopiedValues, type KeyValue, parseJoined } from './copied-values';
import { DamagedStore } from './damage';
import { Page, pageText } from './page-text';
import type { SortedRows } from './sorted-rows';

/** At three bytes for a Bangla letter, this keeps every stored value under 256 KB. */
export const MAX_VALUE_CHARS = 80_000;
const CACHED_PAGES = 96;
const VALUES_PER_WRITE = 64;

/** A page is one stored value, or several consecutive ones when a single row is very long. */
export type PageRef = readonly [
  firstId: number,
  valueCount: number,
  length: number,
  isCopied?: true,
];

/** Rows that are written once and never changed, so a cached page is never out of date. */
export class Pages {
  private readonly cache = new QuickLRU<number, Page>({ maxSize: CACHED_PAGES });
  private readonly fetching = new Map<number, Promise<unknown>>();
  private unwritten: KeyValue[] = [];
  private uncopied: KeyValue[] = [];
  private writing = Promise.resolve();

  constructor(
    private readonly values: CopiedValues,
    private readonly prefix: string,
    public nextId: number,
  ) {}

  cached(ref: PageRef): Page | undefined {
    return this.cache.get(ref[0]);
  }

  /** The rows of a list ask for the same pages at once, and the first one fetches them for all. */
  async read(refs: readonly PageRef[]): Promise<Page[]> {
    const earlier = refs.flatMap(([id]) => this.fetching.get(id) ?? []);
    if (earlier.length > 0) await Promise.allSettled(earlier);
    const pages = this.peek(refs, this.cache);
    for (const [id] of refs) this.fetching.set(id, pages);
    return pages.finally(() => refs.forEach(([id]) => this.fetching.delete(id)));
  }

  /** Reads without caching, for pages that are about to be replaced or are read only once. */
  async peek(refs: readonly PageRef[], kept?: Map<number, Page>): Promise<Page[]> {
    const cached = refs.map((ref) => this.cached(ref));
    const unread = refs.filter((_, index) => !cached[index]);
    const values = unread.length > 0 ? await this.values.storage.getMany(this.keysOf(unread)) : [];

    const pages: Page[] = [];
    let taken = 0;
    for (const ref of refs) {
      let page = cached[pages.length];
      if (!page) {
        const [id, valueCount] = ref;
        const text = values.slice(taken, (taken += valueCount)).join('');
        page = pageOf(ref, text) ?? (await this.readAgain(ref));
        kept?.set(id, page);
      }
      pages.push(page);
    }
    return pages;
  }

  /** The page is safe only once `flush` has resolved. */
  async add(rows: SortedRows, isCopied: boolean): Promise<PageRef> {
    const text = pageText(rows);
    const firstId = this.nextId;
    const entries = splitIntoValues(text).map((part): KeyValue => [
      this.keyOf(this.nextId++),
      part,
    ]);
    this.unwritten.push(...entries);
    if (isCopied) this.uncopied.push(...entries);
    if (this.unwritten.length >= VALUES_PER_WRITE) await this.startWriting();
    const ref = [firstId, entries.length, text.length] as const;
    return isCopied ? [...ref, true] : ref;
  }

  async flush(): Promise<void> {
    await this.startWriting();
    await this.writing;
  }

  /** Gives back the space of pages that were added and then not committed. */
  async abandonFrom(firstId: number): Promise<void> {
    await Promise.allSettled([this.writing]);
    [this.unwritten, this.uncopied, this.writing] = [[], [], Promise.resolve()];
    await this.remove([[firstId, this.nextId - firstId, 0, true]]);
  }

  async remove(refs: readonly PageRef[]): Promise<void> {
    for (const [id] of refs) this.cache.delete(id);
    const copies = this.keysOf(refs.filter(([, , , isCopied]) => isCopied));
    if (copies.length > 0) await this.values.files.removeMany(copies);
    const keys = this.keysOf(refs);
    if (keys.length > 0) await this.values.storage.removeMany(keys);
  }

  keysOf(refs: readonly PageRef[]): string[] {
    const keys: string[] = [];
    for (const [firstId, valueCount] of refs)
      for (let id = firstId; id < firstId + valueCount; id++) keys.push(this.keyOf(id));
    return keys;
  }

  /** Waits only for the write before, so that the next pages are made while these are stored. */
  private async startWriting(): Promise<void> {
    await this.writing;
    if (this.unwritten.length === 0) return;
    this.writing = this.values.write(this.unwritten.splice(0), this.uncopied.splice(0));
    // Whoever awaits it next gets its error.
    this.writing.catch(() => undefined);
  }

  private keyOf(id: number): string {
    return `${this.prefix}page/${id}`;
  }

  /** A phone can read a value as empty once, so even a page with no copy gets a second try. */
  private async readAgain(ref: PageRef): Promise<Page> {
    const [id, , , isCopied] = ref;
    const keys = this.keysOf([ref]);
    const parse = (text: string): Page | undefined => pageOf(ref, text);
    const rows = isCopied
      ? await this.values.read(keys, parse)
      : parseJoined(await this.values.storage.getMany(keys), parse);
    if (!rows) throw new DamagedStore(`Page ${id} is missing or cut short`);
    return rows;
  }
}

function pageOf([, , length]: PageRef, text: string): Page | undefined {
  return text.length === length ? new Page(text) : undefined;
}

/** Never cuts between the halves of an emoji, which a phone would store as two wrong characters. */
function splitIntoValues(text: string): string[] {
  if (text.length <= MAX_VALUE_CHARS) return [text];
  const splitsPair = (text.codePointAt(MAX_VALUE_CHARS - 1) ?? 0) > 0xffff;
  const end = splitsPair ? MAX_VALUE_CHARS - 1 : MAX_VALUE_CHARS;
  return [text.slice(0, end), ...splitIntoValues(text.slice(end))];
}
