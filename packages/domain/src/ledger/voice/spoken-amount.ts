import { MAX_PAISA, type Paisa } from '../../money/amount';
import { sumOf } from '../../money/arithmetic';
import { parseDecimal } from '../../money/decimal';
import { type WordRange, wordRangesWhere, wordSet, wordsOf } from '../../text/words';

/** A piece of a spoken number. Sizes are in hundredths, so that দেড় and 1.5 stay whole. */
type Numeral =
  | { kind: 'count'; hundredths: number; isFigure?: boolean }
  | { kind: 'scale'; times: number }
  /** সাড়ে, সোয়া and পৌনে shift the count that follows them. */
  | { kind: 'shift'; hundredths: number }
  | { kind: 'half' }
  | { kind: 'unreadable' };

/** Counting up from one. A bar separates the ways to say one number. */
const COUNTINGS = [
  `one two three four five six seven eight nine ten
   eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
  `এক দুই|দু তিন চার পাঁচ ছয়|ছ সাত আট নয় দশ
   এগারো বারো তেরো চৌদ্দ|চোদ্দ পনেরো|পনর ষোলো সতেরো|সতর আঠারো|আঠেরো উনিশ বিশ|কুড়ি
   একুশ বাইশ তেইশ চব্বিশ পঁচিশ ছাব্বিশ সাতাশ|সাতাইশ আটাশ|আঠাশ|আটাইশ উনত্রিশ ত্রিশ
   একত্রিশ বত্রিশ তেত্রিশ চৌত্রিশ পঁয়ত্রিশ ছত্রিশ সাঁইত্রিশ আটত্রিশ উনচল্লিশ চল্লিশ
   একচল্লিশ বিয়াল্লিশ|বেয়াল্লিশ তেতাল্লিশ চুয়াল্লিশ|চৌচল্লিশ পঁয়তাল্লিশ
   ছেচল্লিশ|ছিচল্লিশ সাতচল্লিশ আটচল্লিশ উনপঞ্চাশ পঞ্চাশ
   একান্ন বাহান্ন|বায়ান্ন তিপ্পান্ন|তেপ্পান্ন চুয়ান্ন পঞ্চান্ন ছাপ্পান্ন সাতান্ন আটান্ন উনষাট ষাট|ষাইট
   একষট্টি বাষট্টি তেষট্টি চৌষট্টি পঁয়ষট্টি ছেষট্টি সাতষট্টি আটষট্টি উনসত্তর সত্তর
   একাত্তর বাহাত্তর তিয়াত্তর|তেহাত্তর চুয়াত্তর পঁচাত্তর ছিয়াত্তর সাতাত্তর আটাত্তর উনআশি|উনাশি আশি
   একাশি বিরাশি তিরাশি চুরাশি পঁচাশি ছিয়াশি সাতাশি আটাশি|অষ্টাশি|অষ্টআশি উননব্বই|উনানব্বই নব্বই
   একানব্বই বিরানব্বই তিরানব্বই চুরানব্বই পঁচানব্বই ছিয়ানব্বই সাতানব্বই আটানব্বই নিরানব্বই`,
];

const count = (value: number): Numeral => ({ kind: 'count', hundredths: value * 100 });

const MEANINGS: (readonly [words: string, numeral: Numeral])[] = [
  ...COUNTINGS.flatMap((counting) =>
    counting.split(/\s+/).map((ways, index) => [ways, count(index + 1)] as const),
  ),
  ...wordsOf('twenty thirty forty fifty sixty seventy eighty ninety').map(
    (word, index) => [word, count(20 + 10 * index)] as const,
  ),
  ['দেড়', count(1.5)],
  ['আড়াই', count(2.5)],
  ['সাড়ে', { kind: 'shift', hundredths: 50 }],
  ['সোয়া সওয়া', { kind: 'shift', hundredths: 25 }],
  ['পৌনে', { kind: 'shift', hundredths: -25 }],
  ['half আধা', { kind: 'half' }],
  ['hundred শো শত', { kind: 'scale', times: 100 }],
  ['thousand hajar hazar হাজার', { kind: 'scale', times: 1000 }],
  ['lakh lakhs lac lacs লাখ লক্ষ', { kind: 'scale', times: 100_000 }],
  ['million', { kind: 'scale', times: 1_000_000 }],
  ['crore crores কোটি', { kind: 'scale', times: 10_000_000 }],
  ['point minus zero দশমিক শূন্য', { kind: 'unreadable' }],
];

/** Normalises spellings: পাঁচশো and পাচশ, ঊনিশ and উনিশ, তিরিশ and ত্রিশ. */
function normalizeSpelling(word: string): string {
  return word.replace(/[ঁো']/gu, '').replace('ঊ', 'উ').replace('তিরিশ', 'ত্রিশ');
}

const NUMERALS = new Map(
  MEANINGS.flatMap(([words, numeral]) =>
    wordsOf(words).map((word) => [normalizeSpelling(word), numeral] as const),
  ),
);

const JOINED_SCALE = /^(.+)(শত?|হাজার|লাখ)$/u;

/** A word's numerals: none if it is not part of a number, and two for one like পাঁচশো. */
function numeralsOf(word: string): Numeral[] {
  if (/\d/.test(word)) {
    const hundredths = parseDecimal(word, 2);
    return [
      typeof hundredths === 'number'
        ? { kind: 'count', hundredths, isFigure: true }
        : { kind: 'unreadable' },
    ];
  }
  const key = normalizeSpelling(word);
  const parts = NUMERALS.has(key) ? [key] : (JOINED_SCALE.exec(key)?.slice(1) ?? []);
  const numerals = parts.flatMap((part) => NUMERALS.get(part) ?? []);
  return numerals.length === parts.length ? numerals : [];
}

const TAKA = wordSet('৳ tk bdt taka takas rs rupee rupees টাকা টাকার টেকা');
const PAISA = wordSet('paisa poisha পয়সা');
const JOINERS = wordSet('and a');

const UNITS = wordSet(`kg kilo kilos gram grams litre litres liter liters piece pieces pcs packet
  packets sack sacks bag bags bottle bottles dozen কেজি গ্রাম লিটার পিস প্যাকেট বস্তা বোতল ডজন হালি`);
const COUNTS_GOODS = new Set([...UNITS, ...wordsOf('times টা টি')]);

/** A number before one of these counts goods or time, not money. */
const MEASURES = new Set([
  ...COUNTS_GOODS,
  ...wordsOf('day days week weeks month months st nd rd th am pm তারিখ তারিখে দিন সপ্তাহ মাস টায়'),
]);

const BEFORE_RATE = wordSet('at each rate প্রতিটা প্রতিটি দর রেট কেজিতে');
const AFTER_RATE = wordSet('per each apiece করে দরে প্রতি কেজিতে রেটে হিসাবে');

export function isAmountWord(word: string): boolean {
  return (
    numeralsOf(word).length > 0 || [TAKA, PAISA, JOINERS, MEASURES].some((set) => set.has(word))
  );
}

/** The amount in a sentence. The user types it if there is none, several, or only a unit's price. */
export function spokenAmount(sentence: readonly string[]): Paisa | undefined {
  const words = sentence.filter((word) => !JOINERS.has(word));
  const numbers = wordRangesWhere(words, (word) => numeralsOf(word).length > 0)
    .map((run) => ({
      hundredths: isFragment(words, run)
        ? NaN
        : valueOf(words.slice(run.start, run.end).flatMap(numeralsOf)),
      before: words[run.start - 1] ?? '',
      after: words[run.end] ?? '',
      isRate: isRate(words, run),
    }))
    .filter(({ after }) => !MEASURES.has(after));

  const coins = numbers.filter(({ after }) => PAISA.has(after));
  const others = numbers.filter(({ after }) => !PAISA.has(after));
  const withCurrency = others.filter(({ before, after }) => TAKA.has(before) || TAKA.has(after));
  const takas = withCurrency.length > 0 ? withCurrency : others;
  if (takas.length > 1 || coins.length > 1 || takas[0]?.isRate) return undefined;

  const amountPaisa = (takas[0]?.hundredths ?? 0) + (coins[0]?.hundredths ?? 0) / 100;
  return Number.isInteger(amountPaisa) && amountPaisa > 0 && amountPaisa <= MAX_PAISA
    ? amountPaisa
    : undefined;
}

/** Whether a number is the price of one unit: "70 taka a kg", "কেজি ৭০ টাকা", "১০ টাকার ৫ প্যাকেট". */
function isRate(words: readonly string[], { start, end }: WordRange): boolean {
  const isNumber = (word: string): boolean => numeralsOf(word).length > 0;
  const [before = '', earlier = ''] = words
    .slice(0, start)
    .filter((word) => !TAKA.has(word))
    .reverse();
  const following = words.slice(end).filter((word) => !TAKA.has(word));
  const [after = ''] = following;
  if (BEFORE_RATE.has(before) || (UNITS.has(before) && !isNumber(earlier))) return true;
  if (words[end] !== 'টাকার') return AFTER_RATE.has(after) || UNITS.has(after);
  return isNumber(after) && COUNTS_GOODS.has(following.find((word) => !isNumber(word)) ?? '');
}

/** A one-word number in figures, so that "Sumon two" can be the contact Sumon 2. */
export function inFigures(word: string): string {
  const [numeral, more] = numeralsOf(word);
  return numeral?.kind === 'count' && !more ? String(numeral.hundredths / 100) : word;
}

/**
 * Whether a word of the number seems to have been misheard: one stands between it and "taka", or a
 * Bangla হাজার has no count before it. হাজার দুই means "about two thousand", and never 1,002.
 */
function isFragment(words: readonly string[], { start, end }: WordRange): boolean {
  const first = words[start] ?? '';
  if (numeralsOf(first)[0]?.kind === 'scale' && !/^[a-z]/.test(first)) return true;
  return !isAmountWord(words[end] ?? '') && TAKA.has(words[end + 1] ?? '');
}

/** The value in hundredths, or NaN if the numerals are not one number, as in "two fifty" or "200 300". */
function valueOf(numerals: readonly Numeral[]): number {
  let scaled: { hundredths: number; times: number }[] = [];
  let pending: number | undefined;
  let shift = 0;

  for (const numeral of numerals) {
    if (numeral.kind === 'unreadable') return NaN;
    if (numeral.kind === 'shift') shift = numeral.hundredths;
    if (numeral.kind === 'half') pending = (pending ?? 0) + 50;
    if (numeral.kind === 'count') {
      if (
        pending !== undefined &&
        (numeral.isFigure || !isTensAndUnit(pending, numeral.hundredths))
      )
        return NaN;
      // A recogniser may write সাড়ে তিনশো as সাড়ে ৩০০, which is not 300.50.
      if (shift !== 0 && numeral.hundredths >= 10_000) return NaN;
      pending = (pending ?? 0) + numeral.hundredths + shift;
      shift = 0;
    }
    if (numeral.kind === 'scale') {
      const { times } = numeral;
      if (scaled.some((part) => part.times === times)) return NaN;
      const smaller = scaled.filter((part) => part.times < times);
      const unsaid = smaller.length > 0 ? 0 : 100 + shift;
      const hundredths = (sumOf(smaller, (part) => part.hundredths) + (pending ?? unsaid)) * times;
      scaled = [...scaled.filter((part) => part.times > times), { hundredths, times }];
      pending = undefined;
      shift = 0;
    }
  }

  const isUnfinished = shift !== 0 || (scaled.length > 0 && numerals.at(-1)?.kind === 'half');
  if (isUnfinished || (pending ?? 0) >= 100 * (scaled.at(-1)?.times ?? Infinity)) return NaN;
  return sumOf(scaled, (part) => part.hundredths) + (pending ?? 0);
}

/** As in "twenty five". */
function isTensAndUnit(first: number, second: number): boolean {
  return first % 1000 === 0 && first >= 2000 && first <= 9000 && second < 1000;
}
