/**
 * A row is one line: its key, a tab, and its value as JSON. The tab sorts below every character of
 * a key, so lines sort as their keys do, and pages are searched and merged without being parsed.
 */
export function lineOf(key: string, json: string): string {
  return `${key}\t${json}`;
}

export function keyOf(line: string): string {
  return line.slice(0, line.indexOf('\t'));
}

export function jsonOf(line: string): string {
  return line.slice(line.indexOf('\t') + 1);
}

export function hasKey(line: string | undefined, key: string): line is string {
  return line?.[key.length] === '\t' && line.slice(0, key.length) === key;
}

/** The position of the first line that does not sort before the text. */
export function lowerBound(lines: readonly string[], text: string, low = 0): number {
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((lines[middle] ?? '') < text) low = middle + 1;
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

export function mergeLines(lines: readonly string[], { keys, jsonAt }: RowChanges): string[] {
  const merged: string[] = [];
  let next = 0;
  for (const key of keys) {
    // Neighbouring changes mostly fall between the same two lines, and then need no search.
    const end = (lines[next] ?? key) < key ? lowerBound(lines, key, next) : next;
    while (next < end) merged.push(lines[next++] ?? '');
    if (hasKey(lines[next], key)) next++;
    const json = jsonAt(key);
    if (json) merged.push(lineOf(key, json));
  }
  return merged.concat(lines.slice(next));
}
