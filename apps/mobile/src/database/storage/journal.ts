import { DamagedStore } from './damage';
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

export function journalKey(prefix: string, seq: number): string {
  return `${prefix}journal/${seq}`;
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

/** Adds the whole of a journal value to a layer, or none of it. */
export function replayCommit(text: string, layer: JournalLayer): JournalLayer {
  const lines = text.split('\n');
  if (lines.pop() !== END) throw new DamagedStore('A journal value is cut short');
  for (const line of lines) {
    const [table = '', key = '', json = ''] = line.split('\t');
    layer.set(table, (layer.get(table) ?? new Map<string, string>()).set(key, json));
  }
  return layer;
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

export function changesIn(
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
