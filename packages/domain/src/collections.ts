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

/** Builds a value once for each object, such as a table's index. Editing the object does not rebuild it. */
export function oncePerObject<Source extends object, Value>(
  build: (source: Source) => Value,
): (source: Source) => Value {
  const built = new WeakMap<Source, Value>();
  return (source) => {
    const value = built.get(source) ?? build(source);
    built.set(source, value);
    return value;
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
