/** The rows of a list that are mounted. Empty space stands in for the others. */
export interface DrawnRows {
  first: number;
  /** The index after the last. */
  end: number;
  /** Of each row before `end`, as it was last measured. A row that was skipped has a guess. */
  heights: readonly number[];
  usualHeight: number;
}

interface ListLayout {
  count: number;
  drawnHeights: readonly number[];
  /** The stretch that rows must fill, in points from the top of the first row. */
  top: number;
  bottom: number;
}

/** The rows that fill a stretch of a list. They are the same rows for as long as those fill it. */
export function rowsToFill(drawn: DrawnRows, layout: ListLayout): DrawnRows {
  const { count, drawnHeights, top, bottom } = layout;
  const known = [...drawn.heights.slice(0, drawn.first), ...drawnHeights];
  const usualHeight = medianOf(drawnHeights) || drawn.usualHeight;
  const heights: number[] = [];
  let first = 0;
  for (let edge = 0; edge < bottom && heights.length < count;) {
    const height = known[heights.length] ?? usualHeight;
    if (edge <= top) first = heights.length;
    heights.push(height);
    edge += height;
  }
  const end = heights.length;
  return first >= drawn.first && end <= drawn.end ? drawn : { first, end, heights, usualHeight };
}

function medianOf(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** The mounted view that each row is drawn in, by the row's key and in the list's order. */
type Slots = ReadonlyMap<string, number>;

/**
 * A row keeps its view, and a new row takes that of one which has left. No view passes another,
 * since a view that is moved loses the keyboard.
 */
export function slotsFor(keys: readonly string[], before: Slots): Slots {
  const oldKeys = [...before.keys()];
  const left = oldKeys.filter((key) => !keys.includes(key));
  let highest = Math.max(0, ...before.values());
  const slots = new Map<string, number>();
  for (const [index, key] of keys.entries()) {
    const nextKept = keys.slice(index).find((each) => before.has(each));
    const wouldPass =
      nextKept !== undefined && oldKeys.indexOf(left[0] ?? '') > oldKeys.indexOf(nextKept);
    const giver = before.has(key) || wouldPass ? key : (left.shift() ?? key);
    slots.set(key, before.get(giver) ?? ++highest);
  }
  return [...slots.keys()].join() === oldKeys.join() ? before : slots;
}
