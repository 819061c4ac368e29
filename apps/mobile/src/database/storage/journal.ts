import { RisingRows } from './gathered-rows';
import { MAX_VALUE_CHARS } from './pages';
import type { SortedRows } from './sorted-rows';

/** What one commit writes, by table. */
export type Rows = ReadonlyMap<string, SortedRows>;

/** The rows of consecutive commits, by table and key. */
export type JournalLayer = Map<string, Map<string, string>>;

export const emptyLayer = (): JournalLayer => new Map();

/** A commit as it is stored: a table, a key and JSON for each row. */
export type Commit = readonly string[];

const FIELDS_PER_ROW = 3;
const END = '\nend';

/** Undefined if the rows are too long for one stored value. */
export function commitOf(rows: Rows): Commit | undefined {
  const commit: string[] = [];
  let length = END.length;
  for (const [table, { keys, jsons }] of rows) {
    for (let at = 0; at < keys.length; at++) {
      const key = keys[at] ?? '';
      const json = jsons[at] ?? '';
      commit.push(table, key, json);
      length += table.length + key.length + json.length + FIELDS_PER_ROW;
      if (length > MAX_VALUE_CHARS) return undefined;
    }
  }
  return commit;
}

export function journalText(commit: Commit): string {
  return commit.join('\t') + END;
}

export function parseCommit(text: string): Commit {
  return text.slice(0, -END.length).split('\t');
}

export function isWholeCommit(text: string): boolean {
  return text.endsWith(END);
}

export function addCommit(layer: JournalLayer, commit: Commit): void {
  for (let at = 0; at < commit.length; at += FIELDS_PER_ROW) {
    const table = commit[at] ?? '';
    let rows = layer.get(table);
    if (!rows) layer.set(table, (rows = new Map<string, string>()));
    rows.set(commit[at + 1] ?? '', commit[at + 2] ?? '');
  }
}

/** Reads a row through several layers. A later layer wins. */
export function latestIn(
  layers: readonly JournalLayer[],
  table: string,
  key: string,
): string | undefined {
  let json: string | undefined;
  for (let at = layers.length - 1; at >= 0 && json === undefined; at--)
    json = layers[at]?.get(table)?.get(key);
  return json;
}

export function journalChanges(
  layers: readonly JournalLayer[],
  table: string,
  isWanted: (key: string) => boolean = () => true,
): SortedRows {
  const rows = new RisingRows();
  for (const layer of layers)
    layer.get(table)?.forEach((json, key) => isWanted(key) && rows.set(key, json));
  return rows.all();
}
