import { DamagedStore, parseStored } from './damage';
import type { SortedRows } from './sorted-rows';

// A page is a JSON list with a line for each row, and then one line of keys, with tabs between them.
// Sorted keys mostly start as the one before them does, so a stored key leaves that part out. Its
// first character says how long the part is: a space for none, `!` for one, and so on up ASCII.

const BETWEEN_ROWS = ',\n';
const NONE_SHARED = ' '.charCodeAt(0);
const MAX_SHARED = '~'.charCodeAt(0) - NONE_SHARED;
/** A cut between the halves of an emoji would be stored as a wrong character. */
const FIRST_SURROGATE = 0xd800;

export function pageText({ keys, jsons }: SortedRows): string {
  let before = '';
  let shared = 0;
  const shortened = keys.map((key) => {
    const most = Math.min(key.length, before.length, MAX_SHARED);
    // Hermes is slow at each character, and a key shares about as much as the one before it did.
    shared = Math.max(shared - 2, 0);
    if (key.slice(0, shared) !== before.slice(0, shared)) shared = 0;
    for (; shared < most; shared++) {
      const code = key.charCodeAt(shared);
      if (code !== before.charCodeAt(shared) || code >= FIRST_SURROGATE) break;
    }
    before = key;
    return String.fromCharCode(NONE_SHARED + shared) + key.slice(shared);
  });
  return `[${jsons.join(BETWEEN_ROWS)}]\n${shortened.join('\t')}`;
}

export class Page implements SortedRows {
  readonly keys: string[];
  private readonly list: string;
  private lines?: string[];

  constructor(text: string) {
    const end = text.lastIndexOf('\n');
    this.list = text.slice(0, end);
    let before = '';
    this.keys = text
      .slice(end + 1)
      .split('\t')
      .map((key) => (before = before.slice(0, key.charCodeAt(0) - NONE_SHARED) + key.slice(1)));
  }

  get jsons(): string[] {
    return (this.lines ??= this.oneForEachKey(this.list.slice(1, -1).split(BETWEEN_ROWS)));
  }

  /** Every row's value, parsed in one call. */
  values(): unknown[] {
    return this.oneForEachKey(parseStored<unknown[]>(this.list));
  }

  private oneForEachKey<Row>(rows: Row[]): Row[] {
    if (rows.length !== this.keys.length) throw new DamagedStore('A page has lost rows or keys');
    return rows;
  }
}
