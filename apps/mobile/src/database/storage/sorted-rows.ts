/** Rows in key order. Each value stays JSON, so pages are searched and merged without parsing it. */
export interface SortedRows {
  keys: string[];
  jsons: string[];
}

export const noRows = (): SortedRows => ({ keys: [], jsons: [] });

export function sliceRows({ keys, jsons }: SortedRows, start: number, end?: number): SortedRows {
  return { keys: keys.slice(start, end), jsons: jsons.slice(start, end) };
}

export function joinRows(parts: readonly SortedRows[]): SortedRows {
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

export interface RowChanges {
  /** Sorted. */
  keys: readonly string[];
  /** Empty text stands for a removal. */
  jsonAt: (key: string) => string;
}

export function mergeRows(rows: SortedRows, changes: RowChanges): SortedRows {
  const { keys, jsons } = noRows();
  let next = 0;
  for (const key of changes.keys) {
    // Neighbouring changes mostly fall between the same two rows, and then need no search.
    const end = (rows.keys[next] ?? key) < key ? lowerBound(rows.keys, key, next) : next;
    for (; next < end; next++) {
      keys.push(rows.keys[next] ?? '');
      jsons.push(rows.jsons[next] ?? '');
    }
    if (rows.keys[next] === key) next++;
    const json = changes.jsonAt(key);
    if (!json) continue;
    keys.push(key);
    jsons.push(json);
  }
  return joinRows([{ keys, jsons }, sliceRows(rows, next)]);
}
