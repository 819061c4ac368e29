export interface Run<Key, Item> {
  key: Key;
  items: Item[];
}

/** Groups consecutive items that have the same key, such as the same day. */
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
