export type Figure =
  | 'cash'
  | 'mobile'
  | 'sales'
  | 'purchases'
  | 'expenses'
  | 'sold without a cost'
  | 'profit'
  | 'gains'
  | 'losses'
  | `due from ${string}`
  | `stock of ${string}`
  | `value of ${string}`;

/** How much each figure changed over a period. */
export class Figures extends Map<Figure, number> {
  of(figure: Figure): number {
    return this.get(figure) ?? 0;
  }

  add(figure: Figure, change: number): void {
    this.set(figure, this.of(figure) + change);
  }
}

export class TruePeriod extends Figures {
  /** Worth that the shop did not earn: openings, adjustments, typed costs and the like. */
  fromOutside = 0;
  /** How many times goods moved. The books may round by a paisa at each. */
  moves = 0;

  static spanning(periods: Iterable<TruePeriod>): TruePeriod {
    const whole = new TruePeriod();
    for (const period of periods) {
      for (const [figure, change] of period) whole.add(figure, change);
      whole.fromOutside += period.fromOutside;
      whole.moves += period.moves;
    }
    return whole;
  }
}
