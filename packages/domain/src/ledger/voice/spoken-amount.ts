import { MAX_PAISA, type Paisa } from '../../money/amount';
import { sumOf } from '../../money/arithmetic';
import { type Numeral, numeralsOf } from './number-words';
import { type Run, runsOf, wordSet } from './words';

const TAKA = wordSet('৳ tk bdt taka takas rs rupee rupees টাকা টাকার টেকা');
const PAISA = wordSet('paisa poisha পয়সা');
const JOINERS = wordSet('and a');

/** A number before one of these counts goods or days, not money. */
const MEASURES = wordSet(`kg kilo kilos gram grams litre litres liter liters piece pieces pcs packet
  packets sack sacks bag bags bottle bottles dozen times day days st nd rd th
  কেজি গ্রাম লিটার পিস প্যাকেট বস্তা বোতল ডজন হালি টা টি তারিখ তারিখে দিন`);

export function isAboutAmount(word: string): boolean {
  return (
    numeralsOf(word).length > 0 || [TAKA, PAISA, JOINERS, MEASURES].some((set) => set.has(word))
  );
}

/** The one amount in a sentence. With none, or with rivals, it is left for the user to type. */
export function spokenAmount(sentence: readonly string[]): Paisa | undefined {
  const words = sentence.filter((word) => !JOINERS.has(word));
  const numbers = runsOf(words, (word) => numeralsOf(word).length > 0)
    .map((run) => ({
      hundredths: isFragment(words, run)
        ? NaN
        : valueOf(words.slice(run.start, run.end).flatMap(numeralsOf)),
      before: words[run.start - 1] ?? '',
      after: words[run.end] ?? '',
    }))
    .filter(({ after }) => !MEASURES.has(after));

  const coins = numbers.filter(({ after }) => PAISA.has(after));
  const others = numbers.filter(({ after }) => !PAISA.has(after));
  const marked = others.filter(({ before, after }) => TAKA.has(before) || TAKA.has(after));
  const takas = marked.length > 0 ? marked : others;
  if (takas.length > 1 || coins.length > 1) return undefined;

  const amountPaisa = (takas[0]?.hundredths ?? 0) + (coins[0]?.hundredths ?? 0) / 100;
  return Number.isInteger(amountPaisa) && amountPaisa > 0 && amountPaisa <= MAX_PAISA
    ? amountPaisa
    : undefined;
}

/**
 * Whether a word of the number seems to have been misheard: one stands between it and "taka", or a
 * Bangla হাজার has no count before it. হাজার দুই means "about two thousand", and never 1,002.
 */
function isFragment(words: readonly string[], { start, end }: Run): boolean {
  const first = words[start] ?? '';
  if (numeralsOf(first)[0]?.kind === 'scale' && !/^[a-z]/.test(first)) return true;
  return !isAboutAmount(words[end] ?? '') && TAKA.has(words[end + 1] ?? '');
}

/** In hundredths, or NaN for numerals that make no one number, as in "two fifty" or "200 300". */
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
