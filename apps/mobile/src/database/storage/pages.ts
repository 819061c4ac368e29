import QuickLRU from 'quick-lru';
import { type CopiedValues, type KeyValue, parseJoined } from './copied-values';
import { DamagedStore } from './damage';
import { pageLines, pageText } from './page-text';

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

/** Lines of text that are written once and never changed, so a cached page is never out of date. */
export class Pages {
  private readonly cache = new QuickLRU<number, readonly string[]>({ maxSize: CACHED_PAGES });
  private unwritten: KeyValue[] = [];
  private uncopied: KeyValue[] = [];

  constructor(
    private readonly values: CopiedValues,
    private readonly prefix: string,
    public nextId: number,
  ) {}

  async read(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    const pages = await this.peek(refs);
    refs.forEach(([id], index) => this.cache.set(id, pages[index] ?? []));
    return pages;
  }

  /** Reads without caching, for pages that are about to be replaced or are read only once. */
  async peek(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    const cached = refs.map(([id]) => this.cache.get(id));
    const keys = this.keysOf(refs.filter((_, index) => !cached[index]));
    const values = keys.length > 0 ? await this.values.storage.getMany(keys) : [];

    const pages: (readonly string[])[] = [];
    let taken = 0;
    for (const [index, ref] of refs.entries()) {
      const [, valueCount] = ref;
      const page =
        cached[index] ?? linesOf(ref, values.slice(taken, (taken += valueCount)).join(''));
      pages.push(page ?? (await this.readAgain(ref)));
    }
    return pages;
  }

  /** The page is safe only once `flush` has resolved. */
  async add(lines: readonly string[], isCopied: boolean): Promise<PageRef> {
    const text = pageText(lines);
    const firstId = this.nextId;
    const entries = splitIntoValues(text).map((part): KeyValue => [
      this.keyOf(this.nextId++),
      part,
    ]);
    this.unwritten.push(...entries);
    if (isCopied) this.uncopied.push(...entries);
    if (this.unwritten.length >= VALUES_PER_WRITE) await this.flush();
    const ref = [firstId, entries.length, text.length] as const;
    return isCopied ? [...ref, true] : ref;
  }

  async flush(): Promise<void> {
    const entries = this.unwritten.splice(0);
    if (entries.length > 0) await this.values.write(entries, this.uncopied.splice(0));
  }

  /** Gives back the space of pages that were added and then not committed. */
  abandonFrom(firstId: number): Promise<void> {
    [this.unwritten, this.uncopied] = [[], []];
    return this.remove([[firstId, this.nextId - firstId, 0, true]]);
  }

  async remove(refs: readonly PageRef[]): Promise<void> {
    for (const [id] of refs) this.cache.delete(id);
    const copies = this.keysOf(refs.filter(([, , , isCopied]) => isCopied));
    if (copies.length > 0) await this.values.files.removeMany(copies);
    const keys = this.keysOf(refs);
    if (keys.length > 0) await this.values.storage.removeMany(keys);
  }

  keysOf(refs: readonly PageRef[]): string[] {
    return refs.flatMap(([firstId, valueCount]) =>
      Array.from({ length: valueCount }, (_, index) => this.keyOf(firstId + index)),
    );
  }

  private keyOf(id: number): string {
    return `${this.prefix}page/${id}`;
  }

  /** A phone can read a value as empty once, so even a page with no copy gets a second try. */
  private async readAgain(ref: PageRef): Promise<string[]> {
    const [id, , , isCopied] = ref;
    const keys = this.keysOf([ref]);
    const parse = (text: string): string[] | undefined => linesOf(ref, text);
    const lines = isCopied
      ? await this.values.read(keys, parse)
      : parseJoined(await this.values.storage.getMany(keys), parse);
    if (!lines) throw new DamagedStore(`Page ${id} is missing or cut short`);
    return lines;
  }
}

function linesOf([, , length]: PageRef, text: string): string[] | undefined {
  return text.length === length ? pageLines(text) : undefined;
}

/** Never cuts between the halves of an emoji, which a phone would store as two wrong characters. */
function splitIntoValues(text: string): string[] {
  if (text.length <= MAX_VALUE_CHARS) return [text];
  const splitsPair = (text.codePointAt(MAX_VALUE_CHARS - 1) ?? 0) > 0xffff;
  const end = splitsPair ? MAX_VALUE_CHARS - 1 : MAX_VALUE_CHARS;
  return [text.slice(0, end), ...splitIntoValues(text.slice(end))];
}
