export interface Run<Key, Item> {
  key: Key;
  items: Item[];
}

/** Cuts a list wherever the key changes, as from one day to the next. */
export function runsBy<Key, Item>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Run<Key, Item>[] {
  const runs: Run<Key, Item>[] = [];
  for (const item of items) {
    const key = keyOf(item);
    const last = runs.at(-1);
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}
