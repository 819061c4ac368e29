import { ONE, type Quantity } from '../money/quantity';
import type { Language } from '../text/language';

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

/** A first guess from the names alone: a sack is larger than a kg, and a kg than a gram. */
export function isLikelyLarger(unit: string, than: string): boolean {
  const rankOf = (name: string): number =>
    Number(name !== 'gram') + Number(!BASE_UNITS.some((base) => base === name));
  return rankOf(unit) > rankOf(than);
}

const NAMES: Record<UsualUnit, [englishPlural: string, bangla: string]> = {
  piece: ['pieces', 'পিস'],
  kg: ['kg', 'কেজি'],
  gram: ['grams', 'গ্রাম'],
  litre: ['litres', 'লিটার'],
  packet: ['packets', 'প্যাকেট'],
  bottle: ['bottles', 'বোতল'],
  can: ['cans', 'ক্যান'],
  metre: ['metres', 'মিটার'],
  sack: ['sacks', 'বস্তা'],
  carton: ['cartons', 'কার্টন'],
  box: ['boxes', 'বাক্স'],
  bag: ['bags', 'ব্যাগ'],
  dozen: ['dozen', 'ডজন'],
  hali: ['hali', 'হালি'],
  tray: ['trays', 'ট্রে'],
  strip: ['strips', 'পাতা'],
  bundle: ['bundles', 'আঁটি'],
  tin: ['tins', 'টিন'],
};

/** A unit's name for the app and the public pages. A user's own word stays as typed. */
export function unitName(unit: string, qty: Quantity, language: Language): string {
  if (!isUsualUnit(unit)) return unit;
  const [plural, bangla] = NAMES[unit];
  if (language === 'bn') return bangla;
  return Math.abs(qty) === ONE ? unit : plural;
}
