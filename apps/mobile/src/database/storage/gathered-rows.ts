import { addRow, lowerBound, noRows, overlayRows, type SortedRows } from './sorted-rows';

// A restore gathers 100,000 rows for one commit. They come nearly in order, and these classes keep
// that order, since to hash them all and then sort them costs more than to write them.

/** For keys that mostly rise, such as documents' ids. A later row replaces an earlier one. */
export class RisingRows {
  private readonly inOrder = noRows();
  private readonly others = new Map<string, string>();
  private highest = '';

  set(key: string, json: string): void {
    if (key > this.highest) addRow(this.inOrder, (this.highest = key), json);
    else this.others.set(key, json);
  }

  get(key: string): string | undefined {
    if (key > this.highest) return undefined;
    const { keys, jsons } = this.inOrder;
    const index = lowerBound(keys, key);
    return this.others.get(key) ?? (keys[index] === key ? jsons[index] : undefined);
  }

  all(): SortedRows {
    const { inOrder, others } = this;
    if (others.size === 0) return inOrder;
    const keys = [...others.keys()].sort();
    return overlayRows(inOrder, { keys, jsons: keys.map((key) => others.get(key) ?? '') });
  }
}

/** For keys that start with a group and a slash, such as a contact's id, and rise within it. */
export class GroupedRows {
  private readonly groups = new Map<string, RisingRows>();

  set(key: string, json: string): void {
    const prefix = key.slice(0, key.indexOf('/') + 1);
    let group = this.groups.get(prefix);
    if (!group) this.groups.set(prefix, (group = new RisingRows()));
    group.set(key, json);
  }

  group(prefix: string): SortedRows {
    return this.groups.get(prefix)?.all() ?? noRows();
  }

  all(): SortedRows {
    const all = noRows();
    for (const prefix of [...this.groups.keys()].sort()) {
      const { keys, jsons } = this.group(prefix);
      keys.forEach((key, index) => addRow(all, key, jsons[index]));
    }
    return all;
  }
}
