import { groupBy } from '../collections';
import { type BillItem, netTotals } from '../documents/bill';

type Line = Pick<BillItem, 'name' | 'unit' | 'unitPricePaisa' | 'qty'>;
type Priced = Parameters<typeof netTotals>[0];

/** What tells apart two lines of the same goods, the most lasting detail first. */
const DETAILS = ['name', 'unit', 'unitPricePaisa', 'qty'] as const;

/**
 * Where each line of a bill stands in its next version, or undefined if it was dropped. Lines are
 * paired by their goods. Goods that stand on several lines pair with the most alike first.
 */
export function linePlaces<Some extends Line>(
  before: readonly Some[],
  after: readonly Some[],
  goodsOf: (line: Some) => string,
): (number | undefined)[] {
  const places = before.map((): number | undefined => undefined);
  for (let count = DETAILS.length; count >= 0 && places.includes(undefined); count--) {
    const keyOf = (line: Some): string =>
      JSON.stringify([goodsOf(line), ...DETAILS.slice(0, count).map((detail) => line[detail])]);
    const taken = new Set(places);
    const free = [...after.entries()].filter(([place]) => !taken.has(place));
    const alike = groupBy(free, ([, line]) => keyOf(line));
    for (const [index, line] of before.entries()) {
      places[index] ??= alike.get(keyOf(line))?.shift()?.[0];
    }
  }
  return places;
}

/** Pairs two bills that were written apart, by any net total that appears exactly once on each. */
export function pairByTotal(author: Priced, receiver: Priced): (number | undefined)[] {
  const theirs = netTotals(author);
  const mine = netTotals(receiver);
  const appearsOnce = (totals: number[], total: number): boolean =>
    totals.includes(total) && totals.indexOf(total) === totals.lastIndexOf(total);
  return theirs.map((total) =>
    appearsOnce(theirs, total) && appearsOnce(mine, total) ? mine.indexOf(total) : undefined,
  );
}
