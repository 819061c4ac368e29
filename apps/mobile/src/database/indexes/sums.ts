import type { Transaction } from '../transaction';

export function addTo(sums: Map<string, number>, key: string, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

/** Adds differences to a table of sums. A sum that comes to zero has no row. */
export async function addToTable(
  transaction: Transaction,
  table: 'productMargins' | 'gains' | 'credit',
  differences: ReadonlyMap<string, number>,
): Promise<void> {
  const changed = [...differences].filter(([, difference]) => difference !== 0);
  const before = await transaction.getMany(
    table,
    changed.map(([key]) => key),
  );
  changed.forEach(([key, difference], index) => {
    transaction.set(table, key, (before[index] ?? 0) + difference || undefined);
  });
}
