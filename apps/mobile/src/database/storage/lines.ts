/**
 * A row is one line: its key, a tab, and its value as JSON. The tab sorts below every character of
 * a key, so lines sort as their keys do, and pages are searched and merged without being parsed.
 * A line with no value stands for a removal.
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

/** Applies sorted changes to sorted lines. */
export function merge(lines: readonly string[], changes: readonly string[]): string[] {
  const merged: string[] = [];
  let next = 0;
  for (const change of changes) {
    if (next < lines.length) {
      const head = lineOf(keyOf(change), '');
      for (const end = lowerBound(lines, head, next); next < end; next++)
        merged.push(lines[next] ?? '');
      if (lines[next]?.startsWith(head)) next++;
    }
    if (!change.endsWith('\t')) merged.push(change);
  }
  return merged.concat(lines.slice(next));
}
