export interface ConsecutiveGroup<Key, Item> {
  key: Key;
  items: Item[];
}

/** Groups consecutive items that have the same key, such as the same day. */
export function groupConsecutive<Key, Item>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): ConsecutiveGroup<Key, Item>[] {
  const runs: ConsecutiveGroup<Key, Item>[] = [];
  for (const item of items) {
    const key = keyOf(item);
    const last = runs.at(-1);
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}
