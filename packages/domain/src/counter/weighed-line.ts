import { ONE } from '../money/quantity';
import type { LabelReading } from '../stock/barcode/scale-label';
import { type Line, withQty } from './line';
import { figureFollowing } from './line-figures';

/** A line in its base unit, for what a scale's label says. A printed price is charged as it is. */
export function weighedLine(line: Line, reading: LabelReading): Line {
  if ('grams' in reading) return withQty(line, reading.grams * (line.unit === 'kg' ? 1 : ONE));

  const priced: Line = { ...line, ...reading, needsPrice: undefined, isWorth: true };
  const derived = figureFollowing('totalPaisa', priced, {
    kind: 'sale',
    looseUnit: line.unit,
    isQtyChosen: false,
    isTotalKept: false,
  });
  return derived ? { ...priced, [derived.name]: Math.max(derived.value, 1) } : priced;
}
