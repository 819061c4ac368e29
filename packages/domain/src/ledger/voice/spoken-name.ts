import { wordRangesWhere, wordSet } from '../../text/words';
import { inFigures, isAmountWord } from './spoken-amount';
import { isTimeWord } from './spoken-day';
import { isDirectionWord, type NamePosition } from './spoken-direction';
import { isModeWord } from './spoken-mode';

const BEFORE_OBJECT = wordSet('to from');
const AFTER_OWNER = wordSet('কাছ কাছে থেকে হতে নিকট হাতে kach kache theke');
const LOOSE_ENDINGS = wordSet('কে রে এর ke re er');
const BEFORE_PURPOSE = wordSet('for of');
const AFTER_PURPOSE = wordSet('জন্য বাবদ');
const FILLERS = wordSet(`the an some my has have had is did just already back he she him her they
  them said owe owes please only by in on at as with via through worth per each loan due payment
  money ami amake baki আমি আমরা আমার আরও আরো মোট মাত্র ধার বাকি জমা ফেরত শোধ মাল দিয়ে করে দরে
  করলাম করল করেছে গেল গেছে পাবো পাব পাবে এসে দোকানে বাজারে ঘরে বাইরে`);

const OBJECT_ENDING = /(?<=.{2})(কে|রে)$/u;
const OWNER_ENDING = /(?<=ই|উ|ও)য\u09bcের$|(?<=.{2})\u09c7?র$/u;

/** Any of these may instead be the end of the name itself, as in তাহের. */
const POSSIBLE_ENDINGS = [
  OBJECT_ENDING,
  /(?<=ই|উ|ও)য\u09bcের$|(?<=.{2})\u09c7র$/u,
  /\u09c7(রে)?$/u,
  /(?<=.{3})('s|ke|er)$/,
];

export interface NamePhrase extends NamePosition {
  /** For each word, what it may be with and without a case ending. */
  readings: string[][];
  /** The name to give a new contact: capitalised, and without case endings. */
  name: string;
}

function mayBeName(word: string): boolean {
  const sets = [BEFORE_OBJECT, AFTER_OWNER, LOOSE_ENDINGS, BEFORE_PURPOSE, AFTER_PURPOSE, FILLERS];
  const tests = [isDirectionWord, isAmountWord, isTimeWord, isModeWord];
  return !sets.some((set) => set.has(word)) && !tests.some((test) => test(word));
}

/** The phrases that may name the contact. `isKnown` says if a word is part of a known full name. */
export function namePhrases(
  words: readonly string[],
  isKnown: (index: number) => boolean,
): NamePhrase[] {
  return wordRangesWhere(
    words,
    (word, index) =>
      isKnown(index) || (mayBeName(word) && !AFTER_PURPOSE.has(words[index + 1] ?? '')),
  )
    .filter(({ start }) => !BEFORE_PURPOSE.has(words[start - 1] ?? ''))
    .flatMap(({ start, end }) => {
      const endingAt = words.slice(start, end).findIndex((word) => OBJECT_ENDING.test(word));
      const cut = start + endingAt + 1;
      return endingAt < 0 || cut === end || (isKnown(cut - 1) && isKnown(cut))
        ? phraseAt(words, start, end)
        : [phraseAt(words, start, cut), phraseAt(words, cut, end)];
    });
}

/** What a word of a sentence may be. A bare র is an ending only before থেকে and the like: মনির is not মনি. */
export function readingsAt(words: readonly string[], index: number): string[] {
  const word = words[index] ?? '';
  const isOwner = AFTER_OWNER.has(words[index + 1] ?? '');
  const endings = isOwner ? [OWNER_ENDING, ...POSSIBLE_ENDINGS] : POSSIBLE_ENDINGS;
  const bare = [word, ...endings.map((ending) => word.replace(ending, ''))];
  return [...new Set([...bare, ...bare.map(inFigures)])];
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
    readings: said.map((_, index) => readingsAt(words, start + index)),
    name: bare.replace(/(^| )[a-z]/g, (initial) => initial.toUpperCase()),
  };
}
