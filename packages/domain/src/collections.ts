/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Builds an index once for each map. The maps are replaced when they change, and never edited. */
export function oncePerMap<Source extends object, Index>(
  build: (source: Source) => Index,
): (source: Source) => Index {
  const built = new WeakMap<Source, Index>();
  return (source) => {
    const index = built.get(source) ?? build(source);
    built.set(source, index);
    return index;
  };
}
