import { ONE, type Quantity } from '../money/quantity';

export const BASE_UNITS = [
  'piece',
  'kg',
  'gram',
  'litre',
  'packet',
  'bottle',
  'can',
  'metre',
] as const;
export const PACK_UNITS = [
  'sack',
  'carton',
  'box',
  'bag',
  'dozen',
  'hali',
  'tray',
  'strip',
  'bundle',
  'tin',
] as const;

export const DEFAULT_UNIT = 'piece';

/** Packs whose name says how many they hold. */
export const FIXED_FACTORS: ReadonlyMap<string, Quantity> = new Map([
  ['hali', 4 * ONE],
  ['dozen', 12 * ONE],
]);

const USUAL_UNITS: readonly string[] = [...BASE_UNITS, ...PACK_UNITS];

/** Stored by their English name and shown in the user's language. Users may also type their own. */
export type UsualUnit = (typeof BASE_UNITS)[number] | (typeof PACK_UNITS)[number];

export function isUsualUnit(unit: string): unit is UsualUnit {
  return USUAL_UNITS.includes(unit);
}

/** Whether goods in this unit are weighed or measured, and not counted. */
export function isSoldLoose(unit: string): boolean {
  return ['kg', 'gram', 'litre', 'metre'].includes(unit);
}
