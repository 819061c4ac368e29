import { type ReturnLine, type ShopEvent, type Trade, type TradeLine, UNIT } from './events';

type Priced = Pick<Trade, 'lines' | 'discount'>;

export const sum = (figures: readonly number[]): number => figures.reduce((a, b) => a + b, 0);

export function baseQtyOf({ qty, measure, freeQty }: TradeLine): number {
  return qty * measure.baseUnits + freeQty;
}

function grossOf({ qty, price, bargainedTotal }: TradeLine): number {
  return bargainedTotal ?? Math.round((qty * price) / UNIT);
}

export function totalOf({ lines, discount }: Priced): number {
  return sum(lines.map(grossOf)) - discount;
}

/** A line's total after its share of the discount. Spare paisa go to the largest remainders. */
export function netOf({ lines, discount }: Priced, line: TradeLine): number {
  const gross = sum(lines.map(grossOf));
  const shareOf = (each: TradeLine): number => Math.floor((discount * grossOf(each)) / gross);
  const remainderOf = (each: TradeLine): number => (discount * grossOf(each)) % gross;
  const spare = discount - sum(lines.map(shareOf));
  const rank = lines.toSorted((a, b) => remainderOf(b) - remainderOf(a)).indexOf(line);
  return grossOf(line) - shareOf(line) - (rank < spare ? 1 : 0);
}

export function returnsOf(story: readonly ShopEvent[], line: TradeLine): ReturnLine[] {
  return story
    .filter((event) => event.kind === 'return')
    .flatMap(({ lines }) => lines.filter(({ of }) => of === line));
}

export function together(returns: readonly ReturnLine[]): Pick<ReturnLine, 'baseQty' | 'refund'> {
  return {
    baseQty: sum(returns.map(({ baseQty }) => baseQty)),
    refund: sum(returns.map(({ refund }) => refund)),
  };
}
