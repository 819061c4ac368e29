/** The rows of a list that are mounted. Empty space stands in for the others. */
export interface DrawnRows {
  first: number;
  /** The index after the last. */
  end: number;
  /** Of each row before `first`, as it was last measured. A row that was skipped has a guess. */
  heightsAbove: readonly number[];
  /** Their sum. */
  spaceAbove: number;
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
  const usualHeight = medianOf(drawnHeights) || drawn.usualHeight;
  const heightOf = (index: number): number =>
    drawn.heightsAbove[index] ?? drawnHeights[index - drawn.first] ?? usualHeight;

  let { first, spaceAbove } = drawn;
  while (first > 0 && (spaceAbove > top || first >= count)) spaceAbove -= heightOf(--first);
  while (first < count - 1 && spaceAbove + heightOf(first) <= top) spaceAbove += heightOf(first++);
  let end = first;
  for (let edge = spaceAbove; edge < bottom && end < count; end++) edge += heightOf(end);
  if (first >= drawn.first && end <= drawn.end) return drawn;

  const heightsAbove = drawn.heightsAbove.slice(0, first);
  while (heightsAbove.length < first) heightsAbove.push(heightOf(heightsAbove.length));
  return { first, end, heightsAbove, spaceAbove, usualHeight };
}

function medianOf(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** The mounted view that each row is drawn in, by the row's key and in the list's order. */
type Slots = ReadonlyMap<string, number>;

/**
 * A row keeps its view, and a new row takes that of one which has left the same place. Moving a view
 * down makes React Native detach all that it passes, and they lose the keyboard and a screen reader.
 */
export function slotsFor(keys: readonly string[], before: Slots): Slots {
  const oldKeys = [...before.keys()];
  let highest = Math.max(0, ...before.values());
  let place = 0;
  const slots = new Map<string, number>();
  for (const key of keys) {
    const former = oldKeys[place] ?? key;
    const giver = before.has(key) || keys.includes(former) ? key : former;
    if (before.has(giver)) place = oldKeys.indexOf(giver) + 1;
    slots.set(key, before.get(giver) ?? ++highest);
  }
  return [...slots.keys()].join() === oldKeys.join() ? before : slots;
}
