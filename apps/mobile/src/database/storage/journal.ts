import { DamagedStore } from './damage';
import { lineOf } from './lines';
import { MAX_VALUE_CHARS } from './pages';

/** JSON by key, by table. Empty text stands for a removal. */
export type Rows = Map<string, Map<string, string>>;

export const noRows = (): Rows => new Map();

const END = 'end';

/** A commit as one value, a line to a row, or nothing if that would be too long. */
export function journalText(rows: Rows): string | undefined {
  let text = '';
  for (const [table, changed] of rows) {
    for (const [key, json] of changed) {
      text += `${table}\t${key}\t${json}\n`;
      if (text.length + END.length > MAX_VALUE_CHARS) return undefined;
    }
  }
  return text + END;
}

export function journalRows(text: string): Rows {
  const lines = text.split('\n');
  if (lines.pop() !== END) throw new DamagedStore('A journal value is cut short');
  const rows: Rows = new Map();
  for (const line of lines) {
    const [table = '', key = '', json = ''] = line.split('\t');
    rows.set(table, (rows.get(table) ?? new Map<string, string>()).set(key, json));
  }
  return rows;
}

/** One table's changes over several layers, as sorted lines. A later layer wins. */
export function changedLines(
  layers: readonly Rows[],
  table: string,
  isWanted?: (key: string) => boolean,
): string[] {
  const ofTable = layers.flatMap((layer) => layer.get(table) ?? []);
  const lines: string[] = [];
  ofTable.forEach((rows, index) => {
    const later = ofTable.slice(index + 1);
    rows.forEach((json, key) => {
      if ((!isWanted || isWanted(key)) && !later.some((newer) => newer.has(key)))
        lines.push(lineOf(key, json));
    });
  });
  return lines.sort();
}
