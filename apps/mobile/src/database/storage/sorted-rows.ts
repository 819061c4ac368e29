/**
 * Rows in key order. Each value stays JSON, so they are searched and merged without parsing it.
 * Among changes, empty text stands for a removal.
 */
export interface SortedRows {
  keys: string[];
  jsons: string[];
}

export const noRows = (): SortedRows => ({ keys: [], jsons: [] });

export function addRow(rows: SortedRows, key = '', json = ''): void {
  rows.keys.push(key);
  rows.jsons.push(json);
}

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

/** The rows with these changes made. */
export function mergeRows(rows: SortedRows, changes: SortedRows): SortedRows {
  const merged = overlayRows(rows, changes);
  if (!changes.jsons.includes('')) return merged;
  const { keys, jsons } = merged;
  return { keys: keys.filter((_, index) => jsons[index]), jsons: jsons.filter(Boolean) };
}

/** Both lists as one, removals included. Where they share a key, the later row stands. */
export function overlayRows(rows: SortedRows, later: SortedRows): SortedRows {
  const merged = noRows();
  let [next, taken] = [0, 0];
  for (; next < rows.keys.length && taken < later.keys.length; taken++) {
    const key = later.keys[taken] ?? '';
    // Neighbouring changes mostly fall between the same two rows, and then need no search.
    const end = (rows.keys[next] ?? key) < key ? lowerBound(rows.keys, key, next) : next;
    for (; next < end; next++) addRow(merged, rows.keys[next], rows.jsons[next]);
    if (rows.keys[next] === key) next++;
    addRow(merged, key, later.jsons[taken]);
  }
  return joinRows([merged, sliceRows(rows, next), sliceRows(later, taken)]);
}
