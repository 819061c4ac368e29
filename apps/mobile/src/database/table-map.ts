/** Values by key. `undefined` is a removal. */
type Changes<Value> = ReadonlyMap<string, Value | undefined>;

const MAX_RECENT_CHANGES = 64;

/**
 * An immutable table in memory. A changed copy shares the old rows and overlays the recent changes,
 * so a save does not copy the table. It uses the engine's native `Map`, because a library's tree or
 * trie would do its look-ups in interpreted code.
 */
export class TableMap<Value> implements ReadonlyMap<string, Value> {
  /** Stands for this copy in the next, which must not keep it in memory. */
  private readonly tag = Symbol();
  private origin?: { tag: symbol; changedKeys: readonly string[] };

  constructor(
    private shared: ReadonlyMap<string, Value>,
    private recent: Changes<Value> = new Map(),
    readonly size = shared.size,
  ) {}

  static after<Value>(table: ReadonlyMap<string, Value>, changes: Changes<Value>): TableMap<Value> {
    const before = TableMap.of(table);
    if (before.recent.size > MAX_RECENT_CHANGES) before.flatten();
    const recent = new Map(before.recent);
    const changedKeys: string[] = [];
    let { size } = before;
    changes.forEach((value, key) => {
      const old = before.get(key);
      if (value === old) return;
      size += Number(value !== undefined) - Number(old !== undefined);
      recent.set(key, value);
      changedKeys.push(key);
    });
    const after = new TableMap(before.shared, recent, size);
    after.origin = { tag: before.tag, changedKeys };
    return after;
  }

  /** The keys whose rows differ. Copies that share their rows compare only their recent changes. */
  static changedKeys<Value>(
    before: ReadonlyMap<string, Value>,
    after: ReadonlyMap<string, Value>,
  ): readonly string[] {
    if (before === after) return [];
    if (before.size === 0) return [...after.keys()];
    const old = TableMap.of(before);
    const next = TableMap.of(after);
    if (next.origin?.tag === old.tag) return next.origin.changedKeys;
    const [some, others] = old.shared === next.shared ? [next.recent, old.recent] : [next, old];
    const keys = [...some.keys(), ...[...others.keys()].filter((key) => !some.has(key))];
    return keys.filter((key) => old.get(key) !== next.get(key));
  }

  private static of<Value>(table: ReadonlyMap<string, Value> | TableMap<Value>): TableMap<Value> {
    return table instanceof TableMap ? table : new TableMap(table);
  }

  get(key: string): Value | undefined {
    return (this.recent.has(key) ? this.recent : this.shared).get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  forEach(visit: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    this.flatten().forEach(visit);
  }

  keys(): MapIterator<string> {
    return this.flatten().keys();
  }

  values(): MapIterator<Value> {
    return this.flatten().values();
  }

  entries(): MapIterator<[string, Value]> {
    return this.flatten().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  private flatten(): ReadonlyMap<string, Value> {
    if (this.recent.size === 0) return this.shared;
    const rows = new Map(this.shared);
    this.recent.forEach((value, key) =>
      value === undefined ? rows.delete(key) : rows.set(key, value),
    );
    [this.shared, this.recent] = [rows, new Map<string, Value>()];
    return rows;
  }
}
