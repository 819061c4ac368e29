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

const USUAL_UNITS: readonly string[] = [...BASE_UNITS, ...PACK_UNITS];

/** These are stored by their English name and shown in the reader's language. Any other word also does. */
export type UsualUnit = (typeof BASE_UNITS)[number] | (typeof PACK_UNITS)[number];

export function isUsualUnit(unit: string): unit is UsualUnit {
  return USUAL_UNITS.includes(unit);
}
