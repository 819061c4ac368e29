import { ONE, type Quantity } from '../money/quantity';
import type { Language } from '../text/language';
import { isUsualUnit, type UsualUnit } from './units';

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
