import type { Paisa } from '../money/amount';
import { divideRounded, scale } from '../money/arithmetic';
import { MAX_QUANTITY, ONE, type Quantity } from '../money/quantity';

/**
 * `factor` base units in `factorPer` of another unit. `factorPer` is left out wherever one unit is
 * whole thousandths: a sack of 60 kg is 60, and a kg of that sack is 1 in 60.
 */
export interface UnitRatio {
  factor: Quantity;
  factorPer?: Quantity;
}

/** Both fields, so that spreading it over a line leaves nothing of that line's old ratio. */
export function ratioIn({ factor = ONE, factorPer }: Partial<UnitRatio> = {}): UnitRatio {
  return { factor, factorPer };
}

/** The ratio by which `qty` of a unit hold `baseQty` base units. */
export function ratioOf(baseQty: Quantity, qty: Quantity): UnitRatio {
  return inLowestTerms(BigInt(baseQty), BigInt(qty));
}

/** `ratio × times ÷ over`. */
export function scaleRatio(ratio: UnitRatio, times: UnitRatio, over: UnitRatio): UnitRatio {
  const per = ({ factorPer = ONE }: UnitRatio): bigint => BigInt(factorPer);
  return inLowestTerms(
    BigInt(ratio.factor) * BigInt(times.factor) * per(over),
    per(ratio) * per(times) * BigInt(over.factor),
  );
}

export function isSameRatio(a: UnitRatio, b: UnitRatio): boolean {
  return a.factor === b.factor && a.factorPer === b.factorPer;
}

/** The price of one unit, from the price of the ratio's `factor` base units. */
export function priceOfUnit({ factorPer = ONE }: UnitRatio, pricePaisa?: Paisa): Paisa | undefined {
  return pricePaisa && scale(pricePaisa, ONE, factorPer);
}

function inLowestTerms(base: bigint, units: bigint): UnitRatio {
  const divisor = greatestCommonDivisor(base, units);
  const [factor, factorPer] = [Number(base / divisor) * ONE, Number(units / divisor) * ONE];
  if ((base * BigInt(ONE)) % units === 0n) return { factor: rounded(base, units) };
  if (Math.max(factor, factorPer) <= MAX_QUANTITY) return { factor, factorPer };
  // Too many digits to store, so the larger unit's size is rounded.
  return base > units
    ? { factor: rounded(base, units) }
    : { factor: ONE, factorPer: rounded(units, base) };
}

function rounded(dividend: bigint, divisor: bigint): Quantity {
  return Math.min(divideRounded(dividend * BigInt(ONE), divisor), MAX_QUANTITY);
}

function greatestCommonDivisor(a: bigint, b: bigint): bigint {
  return b === 0n ? a : greatestCommonDivisor(b, a % b);
}
