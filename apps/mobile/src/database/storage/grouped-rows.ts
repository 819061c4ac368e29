import { addRow, noRows, type RowList, type SortedRows, sortRows } from './sorted-rows';

/**
 * Gathers writes to a table whose keys start with a group and a slash, such as a contact's id. A
 * group's rows mostly come in order, so a long list ends up sorted with next to no sorting.
 */
export class GroupedRows {
  private readonly groups = new Map<string, RowList>();

  set(key: string, json: string): void {
    const prefix = key.slice(0, key.indexOf('/') + 1);
    let group = this.groups.get(prefix);
    if (!group) this.groups.set(prefix, (group = noRows()));
    addRow(group, key, json);
  }

  group(prefix: string): SortedRows {
    return sortRows(this.groups.get(prefix) ?? noRows());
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
