import type { CopiedValues } from './copied-values';
import type { RowChanges } from './lines';
import { MAX_VALUE_CHARS } from './pages';

/** JSON by key. Empty text stands for a removal. */
export type TableRows = Pick<ReadonlyMap<string, string>, 'keys' | 'get'>;

/** By table. */
export type Rows = ReadonlyMap<string, TableRows>;

/** The rows of consecutive commits, by table and key. */
export type JournalLayer = Map<string, Map<string, string>>;

export const emptyLayer = (): JournalLayer => new Map();

const END = 'end';

/** A little more than a journal usually holds. */
const VALUES_PER_READ = 100;

export function journalKey(prefix: string, seq: number): string {
  return `${prefix}journal/${seq}`;
}

export function journalKeys(prefix: string, afterSeq: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => journalKey(prefix, afterSeq + 1 + index));
}

/** 0 for any other key. */
export function journalSeqOf(prefix: string, key: string): number {
  const start = `${prefix}journal/`;
  return key.startsWith(start) ? Number(key.slice(start.length)) : 0;
}

/** Serialises a commit with one line per row. Undefined if it is too long for one stored value. */
export function journalText(rows: Rows): string | undefined {
  let text = '';
  for (const [table, changed] of rows) {
    for (const key of changed.keys()) {
      text += `${table}\t${key}\t${changed.get(key)}\n`;
      if (text.length + END.length > MAX_VALUE_CHARS) return undefined;
    }
  }
  return text + END;
}

/**
 * The commits after a number, in order, if they are whole and nothing is stored beyond them.
 * Otherwise undefined, and `searchJournal` is needed.
 */
export async function readJournal(
  { storage, files }: CopiedValues,
  prefix: string,
  afterSeq: number,
): Promise<string[] | undefined> {
  const texts: (string | undefined)[] = [];
  // One missing value could be a lost commit, so only two in a row mark the journal's end.
  do {
    const keys = journalKeys(prefix, afterSeq + texts.length, VALUES_PER_READ);
    texts.push(...(await storage.getMany(keys)));
  } while ((texts.at(-1) ?? texts.at(-2)) !== undefined);

  const commits = texts.filter((text) => text !== undefined);
  const hasGap = texts.indexOf(undefined) < commits.length;
  const [nextCopy] = await files.getMany([journalKey(prefix, afterSeq + commits.length + 1)]);
  return hasGap || !commits.every(ifWhole) || ifWhole(nextCopy) ? undefined : commits;
}

/** The commits under these keys, by rising number. Undefined stands for one that is lost. */
export async function searchJournal(
  values: CopiedValues,
  prefix: string,
  keys: readonly string[],
  afterSeq: number,
): Promise<Map<number, string | undefined>> {
  const commits = new Map<number, string | undefined>();
  for (const seq of keys.map((key) => journalSeqOf(prefix, key)).sort((a, b) => a - b))
    if (seq > afterSeq) commits.set(seq, await values.read([journalKey(prefix, seq)], ifWhole));
  return commits;
}

function ifWhole(text: string | undefined): string | undefined {
  return text?.endsWith(`\n${END}`) ? text : undefined;
}

export function replayCommit(text: string, layer: JournalLayer): void {
  for (const line of text.split('\n').slice(0, -1)) {
    const [table = '', key = '', json = ''] = line.split('\t');
    layer.set(table, (layer.get(table) ?? new Map<string, string>()).set(key, json));
  }
}

/** Reads one table through several layers. A later layer wins. */
export function latestIn(
  layers: readonly Rows[],
  table: string,
): (key: string) => string | undefined {
  const ofTable = layers.flatMap((layer) => layer.get(table) ?? []);
  return (key) =>
    ofTable.reduceRight<string | undefined>((json, rows) => json ?? rows.get(key), undefined);
}

export function journalChanges(
  layers: readonly Rows[],
  table: string,
  isWanted: (key: string) => boolean = () => true,
): RowChanges {
  let keys: string[] = [];
  for (const rows of layers.flatMap((layer) => layer.get(table) ?? [])) {
    keys = keys.filter((key) => rows.get(key) === undefined).concat([...rows.keys()]);
  }
  const latest = latestIn(layers, table);
  return { keys: keys.filter(isWanted).sort(), jsonAt: (key) => latest(key) ?? '' };
}
