import { groupBy } from '../collections';
import { type BillItem, netTotals } from '../documents/bill';
import { matchKey } from '../text/search';

type Line = Pick<BillItem, 'name' | 'unit' | 'unitPricePaisa' | 'qty'>;

interface Priced {
  items: readonly Pick<BillItem, 'name' | 'totalPaisa'>[];
  discountPaisa: number;
}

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

/**
 * Pairs two bills that were written apart, by any net total that appears exactly once on each.
 * Lines with equal totals are told apart by name.
 */
export function pairByTotal(author: Priced, receiver: Priced): (number | undefined)[] {
  const withNames = (bill: Priced): string[] =>
    netTotals(bill).map((total, index) => `${total} ${matchKey(bill.items[index]?.name ?? '')}`);
  const byName = pairUnique(withNames(author), withNames(receiver));
  return pairUnique(netTotals(author), netTotals(receiver)).map(
    (place, index) => place ?? byName[index],
  );
}

function pairUnique<Key>(theirs: Key[], mine: Key[]): (number | undefined)[] {
  const appearsOnce = (keys: Key[], key: Key): boolean =>
    keys.includes(key) && keys.indexOf(key) === keys.lastIndexOf(key);
  return theirs.map((key) =>
    appearsOnce(theirs, key) && appearsOnce(mine, key) ? mine.indexOf(key) : undefined,
  );
}
