import { isAmountWord } from './spoken-amount';
import { isDirectionWord, type NamePosition } from './spoken-direction';
import { wordRangesWhere, wordSet } from './words';

const BEFORE_OBJECT = wordSet('to from');
const AFTER_OWNER = wordSet('কাছ কাছে থেকে হতে নিকট হাতে kach kache theke');
const LOOSE_ENDINGS = wordSet('কে রে এর ke re er');
const BEFORE_PURPOSE = wordSet('for of');
const AFTER_PURPOSE = wordSet('জন্য বাবদ');
const FILLERS =
  wordSet(`the an some my has have had is did just already back today yesterday ago now
  he she him her they them said owe owes
  please only by in on as with via worth cash bkash nagad loan credit due payment money ami amake baki
  আমি আমরা আমার আজ আজকে গতকাল কাল এখন আরও আরো মোট মাত্র নগদ নগদে বিকাশে ক্যাশ ধার বাকি বাকিতে
  জমা ফেরত শোধ মাল দিয়ে করে করলাম করল করেছে গেল গেছে পাবো পাব পাবে`);

const OBJECT_ENDING = /(?<=.{2})(কে|রে)$/u;
const OWNER_ENDING = /(?<=ই|উ|ও)য\u09bcের$|(?<=.{2})\u09c7?র$/u;

/** Any of these may instead be the end of the name itself, as in তাহের and মনির. */
const POSSIBLE_ENDINGS = [OBJECT_ENDING, OWNER_ENDING, /\u09c7(রে)?$/u, /(?<=.{3})('s|ke|er)$/];

export interface NamePhrase extends NamePosition {
  /** For each word, what it may be with and without a case ending. */
  readings: string[][];
  /** The name to give a new contact: capitalised, and without case endings. */
  name: string;
}

function mayBeName(word: string): boolean {
  const sets = [BEFORE_OBJECT, AFTER_OWNER, LOOSE_ENDINGS, BEFORE_PURPOSE, AFTER_PURPOSE, FILLERS];
  return !(sets.some((set) => set.has(word)) || isDirectionWord(word) || isAmountWord(word));
}

/** The phrases that may name the contact. `isKnown` says if a word is part of a known full name. */
export function namePhrases(
  words: readonly string[],
  isKnown: (index: number) => boolean,
): NamePhrase[] {
  const phrases = wordRangesWhere(
    words,
    (word, index) =>
      isKnown(index) || (mayBeName(word) && !AFTER_PURPOSE.has(words[index + 1] ?? '')),
  )
    .filter(({ start }) => !BEFORE_PURPOSE.has(words[start - 1] ?? ''))
    .map(({ start, end }) => {
      const endingAt = words.slice(start, end).findIndex((word) => OBJECT_ENDING.test(word));
      return phraseAt(
        words,
        start,
        endingAt < 0 || isKnown(start + endingAt + 1) ? end : start + endingAt + 1,
      );
    });
  const objects = phrases.filter(({ isObject }) => isObject);
  return objects.length > 0 ? objects : phrases;
}

export function readingsOf(word: string): string[] {
  return [...new Set([word, ...POSSIBLE_ENDINGS.map((ending) => word.replace(ending, ''))])];
}

function phraseAt(words: readonly string[], start: number, end: number): NamePhrase {
  const said = words.slice(start, end);
  const text = said.join(' ');
  const next = words[end] ?? '';
  const isOwner = AFTER_OWNER.has(next);
  const bare = text.replace(isOwner ? OWNER_ENDING : OBJECT_ENDING, '').replace(/'s$/, '');
  return {
    start,
    end,
    isObject:
      isOwner ||
      bare !== text ||
      LOOSE_ENDINGS.has(next) ||
      BEFORE_OBJECT.has(words[start - 1] ?? ''),
    readings: said.map(readingsOf),
    name: bare.replace(/(^| )[a-z]/g, (initial) => initial.toUpperCase()),
  };
}
