import { parseDecimal } from '../../money/decimal';
import { wordsOf } from './words';

/** A piece of a spoken number. Sizes are in hundredths, so that দেড় and 1.5 stay whole. */
export type Numeral =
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

/** Evens out spellings: পাঁচশো and পাচশ, ঊনিশ and উনিশ, তিরিশ and ত্রিশ. */
function evened(word: string): string {
  return word.replace(/[ঁো']/gu, '').replace('ঊ', 'উ').replace('তিরিশ', 'ত্রিশ');
}

const NUMERALS = new Map(
  MEANINGS.flatMap(([words, numeral]) =>
    wordsOf(words).map((word) => [evened(word), numeral] as const),
  ),
);

const JOINED_SCALE = /^(.+)(শত?|হাজার|লাখ)$/u;

/** Nothing for a word that is no part of a number, and two numerals for one like পাঁচশো. */
export function numeralsOf(word: string): Numeral[] {
  if (/\d/.test(word)) {
    const hundredths = parseDecimal(word, 2);
    return [
      typeof hundredths === 'number'
        ? { kind: 'count', hundredths, isFigure: true }
        : { kind: 'unreadable' },
    ];
  }
  const key = evened(word);
  const parts = NUMERALS.has(key) ? [key] : (JOINED_SCALE.exec(key)?.slice(1) ?? []);
  const numerals = parts.flatMap((part) => NUMERALS.get(part) ?? []);
  return numerals.length === parts.length ? numerals : [];
}
