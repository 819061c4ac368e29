import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import { isSameRatio, type UnitRatio } from '../stock/unit-ratio';
import { matchKey } from '../text/search';

/** Whether a partner's line has the name and a unit of its match, so that the match needs no showing. */
export function isPlainMatch(
  line: { name: string; unit: string },
  product: Product | undefined,
  ratio: UnitRatio | undefined,
): boolean {
  if (!product || !ratio || matchKey(product.name) !== matchKey(line.name)) return false;
  return [{ name: product.unit, factor: ONE }, ...product.packs].some(
    ({ name, factor }) => matchKey(name) === matchKey(line.unit) && isSameRatio({ factor }, ratio),
  );
}
