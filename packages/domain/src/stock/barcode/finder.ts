import { sumOf } from '../../money/arithmetic';

/** In points from the top left of the camera's preview. */
export interface Point {
  x: number;
  y: number;
}

export interface Finder extends Point {
  width: number;
  height: number;
}

/**
 * Whether the middle of a barcode is in the aiming frame. The camera also reads what its preview
 * crops away. A code that comes with no corners, as Code 39 does on iOS, has to be believed.
 */
export function isInFinder({ x, y, width, height }: Finder, corners: readonly Point[]): boolean {
  if (corners.length === 0) return true;
  const across = sumOf(corners, (corner) => corner.x) / corners.length - x;
  const down = sumOf(corners, (corner) => corner.y) / corners.length - y;
  return across >= 0 && across <= width && down >= 0 && down <= height;
}
