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

/** Remembers every answer, so the keys must be few. */
export function memoized<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = work(key)));
    return answer;
  };
}

/** True for arrays too. */
export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
