import { createHash } from 'node:crypto';

/** A seeded random generator: the same seed gives the same values. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number | string) {}

  /** From `min` to `max`, both included. */
  int(min: number, max: number): number {
    return min + (this.bytes().readUIntBE(0, 6) % (max - min + 1));
  }

  percent(chance: number): boolean {
    return this.int(1, 100) <= chance;
  }

  pick<const Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items.length === 0 ? undefined : items[this.int(0, items.length - 1)];
  }

  /** From one to `most` different items. */
  some<Item>(items: readonly Item[], most: number): Item[] {
    return [
      ...new Set(Array.from({ length: this.int(1, most) }).flatMap(() => this.pick(items) ?? [])),
    ];
  }

  uuid(): string {
    return this.bytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private bytes(): Buffer {
    return createHash('sha256').update(`${this.seed} ${this.throws++}`).digest();
  }
}
