import { matchKey } from '../../text/search';
import { DEFAULT_UNIT, isSoldLoose, type UsualUnit } from '../units';

const SPELLINGS: Record<UsualUnit, string> = {
  piece: 'pieces pc pcs each ea no nos numbers unit units পিস পিছ টি টা',
  kg: 'kgs kilo kilogram kilograms কেজি কিলো কিলোগ্রাম',
  gram: 'grams grammes g gm gms গ্রাম',
  litre: 'litres liter liters l lt ltr ltrs লিটার',
  packet: 'packets pkt pkts প্যাকেট',
  bottle: 'bottles btl বোতল',
  can: 'cans ক্যান',
  metre: 'metres meter meters m mtr মিটার',
  sack: 'sacks bosta বস্তা',
  carton: 'cartons ctn কার্টন কার্টুন',
  box: 'boxes বাক্স বক্স',
  bag: 'bags ব্যাগ',
  dozen: 'dozens doz dz ডজন',
  hali: 'হালি',
  tray: 'trays ট্রে',
  strip: 'strips পাতা',
  bundle: 'bundles bdl আঁটি',
  tin: 'tins টিন',
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...matchKey(spellings).split(' ')].map((word) => [word, unit] as const),
  ),
);

/** The usual unit that a word such as "Pcs." or "কেজি" stands for. */
export function usualUnitFor(word: string): string | undefined {
  return UNITS.get(matchKey(word.normalize('NFKC')).replaceAll('.', ''));
}

/** The one unit that a heading ends with: "Stock (kg)", "Price per kg". Pieces go without saying. */
export function unitInHeading(heading: string): string | undefined {
  const [, last = ''] = /(?:[(/]|\bper |\bin |প্রতি ) ?([\p{L}\p{M}.]+)\)?$/iu.exec(heading) ?? [];
  const unit = usualUnitFor(last);
  const named = heading.split(/[^\p{L}\p{M}]+/u).filter(usualUnitFor);
  return named.length === 1 && unit !== DEFAULT_UNIT ? unit : undefined;
}

/** Some exports give a unit's short form after it: "KILOGRAMS (Kg)". */
export function unitNamed(word: string): string {
  const [long, short] = word.split(/[()]/, 2).map(usualUnitFor);
  return long && (short === long || !word.includes('(')) ? long : word;
}

/** A weight or a volume, such as "২ কেজি" or "500ml". */
export function isSize(text: string): boolean {
  const [, word = ''] = /^[\d.,/]+ ?(\D+)$/.exec(matchKey(text)) ?? [];
  return /^(ml|mg|মিলি)/.test(word) || isSoldLoose(unitNamed(word));
}
