import type { Paisa } from '../../money/amount';
import type { Direction } from '../direction';
import type { NameMatcher } from './name-matcher';
import { spokenAmount } from './spoken-amount';
import { spokenDirection } from './spoken-direction';
import { namePhrases } from './spoken-name';
import { wordsOf } from './words';

export const MAX_SENTENCE_LENGTH = 200;

/** The entry that a sentence describes. A missing or ambiguous part is undefined. */
export interface SpokenEntry<Person> {
  direction?: Direction;
  amountPaisa?: Paisa;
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
  const { start, end } = contacts.fullNameIn(words) ?? { start: 0, end: 0 };
  const isKnown = (index: number): boolean => index >= start && index < end;
  const rest = words.map((word, index) => (isKnown(index) ? '' : word));

  const matches = namePhrases(words, isKnown).map((phrase) => ({
    phrase,
    ...contacts.match(phrase),
  }));
  const exact = matches.filter(({ fit }) => fit === 'same');
  const found = exact.length > 0 ? exact : matches.filter(({ fit }) => fit !== undefined);
  const { phrase, fit } = found[0] ?? matches[0] ?? {};
  const people = [...new Set(found.flatMap((match) => match.people ?? []))];
  const isCertain = people.length === 1 && fit !== 'partial';

  return {
    direction: spokenDirection(rest, phrase),
    amountPaisa: spokenAmount(rest),
    contact: isCertain ? people[0] : undefined,
    candidates: isCertain ? [] : people,
    newName: fit === 'same' ? undefined : phrase?.name,
  };
}
