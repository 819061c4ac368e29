import type { Paisa } from '../../money/amount';
import { type WordRange, wordsOf } from '../../text/words';
import type { Direction, EntryMode } from '../direction';
import type { NameMatcher } from './name-matcher';
import { spokenAmount } from './spoken-amount';
import { spokenDaysAgo } from './spoken-day';
import { spokenDirection } from './spoken-direction';
import { spokenMode } from './spoken-mode';
import { namePhrases } from './spoken-name';

export const MAX_SENTENCE_LENGTH = 200;

/** The entry that a sentence describes. A missing or ambiguous part is undefined. */
export interface SpokenEntry<Person> {
  direction?: Direction;
  amountPaisa?: Paisa;
  /** These two are undefined when the sentence does not speak of them. */
  mode?: EntryMode | 'unclear';
  daysAgo?: number | 'unclear';
  contact?: Person;
  /** The possible contacts, when the name does not identify exactly one. */
  candidates: Person[];
  /** The name as heard, when no contact has quite that name. */
  newName?: string;
}

/** Reads English, Bangla or a mix, in any word order. A sentence that is too long gives no entry. */
export function parseSpokenEntry<Person extends { name: string }>(
  sentence: string,
  contacts: NameMatcher<Person>,
): SpokenEntry<Person> {
  if (sentence.length > MAX_SENTENCE_LENGTH) return { candidates: [] };
  const words = wordsOf(sentence.replace(/(\d) ?k\b/gi, '$1 thousand'));
  const fullName = contacts.fullNameIn(words);
  const plain = readEntry(words, contacts, { start: 0, end: 0 });
  if (!fullName) return plain;
  const named = readEntry(words, contacts, fullName);
  if (plain.amountPaisa === undefined || plain.amountPaisa === named.amountPaisa) return named;

  // A number may end the name or begin the amount, as in "gave Sumon 2 thousand".
  const people = new Set([plain, named].flatMap((entry) => entry.contact ?? entry.candidates));
  const choice = people.size > 1 && { contact: undefined, candidates: [...people] };
  return { ...named, ...choice, amountPaisa: undefined };
}

/** Reads a sentence, taking the words in `fullName` as a name whatever else they could mean. */
function readEntry<Person extends { name: string }>(
  words: readonly string[],
  contacts: NameMatcher<Person>,
  fullName: WordRange,
): SpokenEntry<Person> {
  const isKnown = (index: number): boolean => index >= fullName.start && index < fullName.end;
  const rest = words.map((word, index) => (isKnown(index) ? '' : word));

  const all = namePhrases(words, isKnown).map((phrase) => ({ phrase, ...contacts.match(phrase) }));
  const objects = all.filter(({ phrase }) => phrase.isObject);
  const matches = objects.length > 0 ? objects : all;
  const same = matches.filter(({ isSame }) => isSame);
  const found = same.length > 0 ? same : all.filter(({ people }) => people.length > 0);
  const { phrase } = matches.find((match) => found.includes(match)) ?? matches[0] ?? {};
  const people = [...new Set(found.flatMap((match) => match.people))];
  const isCertain = same.length > 0 && people.length === 1;

  return {
    direction: spokenDirection(rest, phrase),
    amountPaisa: spokenAmount(rest),
    mode: spokenMode(rest),
    daysAgo: spokenDaysAgo(rest),
    contact: isCertain ? people[0] : undefined,
    candidates: isCertain ? [] : people,
    newName: same.length > 0 ? undefined : phrase?.name,
  };
}
