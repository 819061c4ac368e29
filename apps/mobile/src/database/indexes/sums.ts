import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Transaction } from '../transaction';

/** Gathers differences to a table whose rows are lists of sums, and then adds them to it. */
export class Sums {
  private readonly differences = new Map<string, Paisa[]>();

  constructor(private readonly table: 'productMargins' | 'gains' | 'credit') {}

  add(key: string, place: number, amountPaisa: Paisa): void {
    if (amountPaisa === 0) return;
    let row = this.differences.get(key);
    if (!row) this.differences.set(key, (row = []));
    addAt(row, place, amountPaisa);
  }

  /** A row ends at its last sum that is not zero, and one with no such sum is removed. */
  async write(transaction: Transaction): Promise<void> {
    const { table, differences } = this;
    if (differences.size === 0) return;
    const { committed } = transaction;
    const keys = [...differences.keys()];
    const stored = committed.atHand(table, keys) ?? (await committed.getMany(table, keys));
    let index = 0;
    differences.forEach((row, key) => {
      stored[index++]?.forEach((sumPaisa, place) => addAt(row, place, sumPaisa));
      while (row.at(-1) === 0) row.pop();
      transaction.setIndexRow(table, key, row.length > 0 ? row : undefined);
    });
  }
}

function addAt(row: Paisa[], place: number, amountPaisa: Paisa): void {
  while (row.length < place) row.push(0);
  row[place] = (row[place] ?? 0) + amountPaisa;
}
