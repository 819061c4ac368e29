import { compareText } from '@jorakhata/domain/text/order';

/** Each value stays JSON, so rows are searched and merged without parsing. Empty text is a removal. */
export interface RowList {
  keys: string[];
  jsons: string[];
}

/** In key order, with each key once. */
export type SortedRows = RowList;

export const noRows = (): SortedRows => ({ keys: [], jsons: [] });

export function addRow(rows: RowList, key = '', json = ''): void {
  rows.keys.push(key);
  rows.jsons.push(json);
}

/** Of rows that share a key, the last stands. */
export function sortRows(rows: RowList): SortedRows {
  const { keys, jsons } = rows;
  if (keys.every((key, index) => index === 0 || (keys[index - 1] ?? '') < key)) return rows;
  const order = keys.map((_, index) => index);
  order.sort((a, b) => compareText(keys[a] ?? '', keys[b] ?? '') || a - b);
  const sorted = noRows();
  order.forEach((index, at) => {
    if (keys[index] !== keys[order[at + 1] ?? -1]) addRow(sorted, keys[index], jsons[index]);
  });
  return sorted;
}

export function sliceRows({ keys, jsons }: SortedRows, start: number, end?: number): SortedRows {
  return { keys: keys.slice(start, end), jsons: jsons.slice(start, end) };
}

export function joinRows(parts: readonly RowList[]): RowList {
  const { keys, jsons } = noRows();
  return {
    keys: keys.concat(...parts.map((part) => part.keys)),
    jsons: jsons.concat(...parts.map((part) => part.jsons)),
  };
}

/** The position of the first key that does not sort before this one. */
export function lowerBound(keys: readonly string[], key: string, low = 0): number {
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function mergeRows(rows: SortedRows, changes: SortedRows): SortedRows {
  const [first = ''] = changes.keys;
  const onlyAppends = (rows.keys.at(-1) ?? '') < first && !changes.jsons.includes('');
  if (onlyAppends) return joinRows([rows, changes]);

  const merged = noRows();
  let next = 0;
  changes.keys.forEach((key, index) => {
    // Neighbouring changes mostly fall between the same two rows, and then need no search.
    const end = (rows.keys[next] ?? key) < key ? lowerBound(rows.keys, key, next) : next;
    for (; next < end; next++) addRow(merged, rows.keys[next], rows.jsons[next]);
    if (rows.keys[next] === key) next++;
    if (changes.jsons[index]) addRow(merged, key, changes.jsons[index]);
  });
  return joinRows([merged, sliceRows(rows, next)]);
}
