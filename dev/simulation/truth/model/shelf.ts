/** One product's goods. Costs are for a thousandth of a unit, and are never rounded. */
export class Shelf {
  qty = 0;
  average: number;
  /** Set by the first typed cost or purchase. */
  firstCost?: number;
  /** What the goods below zero were charged. */
  private charged = 0;
  private wasSold = false;
  private wasBought = false;
  private wasCounted = false;

  /** Until its first cost comes, the shelf uses what that cost will be. */
  constructor(readonly foreseenCost?: number) {
    this.average = foreseenCost ?? 0;
  }

  get value(): number {
    return this.qty * (this.qty < 0 ? this.charged : this.average);
  }

  sell(qty: number): void {
    this.wasSold ||= qty > 0;
    this.take(qty);
  }

  /** Gives what the goods cost. */
  take(qty: number): number {
    const cost = qty * this.average;
    const valueLeft = this.value - cost;
    this.qty -= qty;
    if (this.qty < 0) this.charged = valueLeft / this.qty;
    return cost;
  }

  /** Gives the gain. */
  buy(qty: number, total: number): number {
    if (qty === 0) return 0;
    this.wasBought = true;
    if (total > 0 || (this.qty === 0 && !this.wasSold)) this.firstCost ??= total / qty;
    if (this.firstCost === undefined) return this.put(qty, this.average) + qty * this.average;
    if (this.qty < 0) this.average = total / qty;
    return this.put(qty, total / qty);
  }

  /** Gives the gain from covering stock below zero. */
  put(qty: number, cost: number): number {
    const covered = Math.min(qty, Math.max(-this.qty, 0));
    const held = Math.max(this.qty, 0);
    this.qty += qty;
    if (this.qty > 0) this.average = (held * this.average + (qty - covered) * cost) / this.qty;
    return covered * (this.charged - cost);
  }

  /** Gives the value of the difference, and whether that is opening stock. */
  count(found: number): { difference: number; isOpening: boolean } {
    const isOpening = !this.wasCounted && !(this.wasBought && found < this.qty);
    const before = this.value;
    this.qty = found;
    this.wasCounted = true;
    return { difference: this.value - before, isOpening };
  }

  /** Gives what the new cost adds to the goods held. */
  setCost(cost: number): number {
    const before = this.value;
    this.firstCost ??= cost;
    this.average = cost;
    return this.value - before;
  }
}
