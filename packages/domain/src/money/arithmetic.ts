import type { Paisa } from './amount';
import { ONE, type Quantity } from './quantity';

export function sumOf<Item>(items: Iterable<Item>, valueOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

/** Rounds half away from zero. The divisor is positive. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** `value × times ÷ over`, rounded once, and exact where the product passes 2^53. */
export function scale(value: number, times: number, over: number): number {
  const product = value * times;
  // BigInt is many times slower, and most products are small and divide evenly.
  if (Number.isSafeInteger(product) && product % over === 0) return product / over || 0;
  return divideRounded(BigInt(value) * BigInt(times), BigInt(over));
}

export function lineTotal(qty: Quantity, unitPricePaisa: Paisa): Paisa {
  return scale(unitPricePaisa, qty, ONE);
}

/** How much an amount buys, as in "৳20 of lentils". The price is above zero. */
export function quantityWorth(amountPaisa: Paisa, unitPricePaisa: Paisa): Quantity {
  return scale(amountPaisa, ONE, unitPricePaisa);
}

/** Shares an amount in proportion to the weights by largest remainder, so the shares add up to it. */
export function allocate(amountPaisa: Paisa, weights: readonly number[]): Paisa[] {
  const whole = BigInt(sumOf(weights, (weight) => weight));
  if (amountPaisa === 0 || whole === 0n) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const exact = BigInt(amountPaisa) * BigInt(weight);
    return { index, paisa: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftOver = amountPaisa - sumOf(shares, (share) => share.paisa);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of byRemainder.slice(0, leftOver)) share.paisa += 1;
  return shares.map((share) => share.paisa);
}
