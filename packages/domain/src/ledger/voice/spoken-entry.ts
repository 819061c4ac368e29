import type { Paisa } from '../../money/amount';
import type { Direction } from '../direction';
import type { NameMatcher } from './roll-call';
import { spokenAmount } from './spoken-amount';
import { spokenDirection } from './spoken-direction';
import { namePhrases } from './spoken-name';
import { wordsOf } from './words';

export const MAX_SENTENCE_LENGTH = 200;

/** What a sentence says. Whatever it leaves out or leaves in doubt is undefined. */
export interface SpokenEntry<Person> {
  direction?: Direction;
  amountPaisa?: Paisa;
  contact?: Person;
  /** Whom it might mean, when it does not settle on one contact. */
  candidates: Person[];
  /** The name as heard, when no contact has quite that name. */
  newName?: string;
}

/** Reads English, Bangla or a mix, in any word order. A sentence past the limit says nothing. */
export function parseSpokenEntry<Person extends { name: string }>(
  sentence: string,
  contacts: NameMatcher<Person>,
): SpokenEntry<Person> {
  if (sentence.length > MAX_SENTENCE_LENGTH) return { candidates: [] };
  const words = wordsOf(sentence.replace(/(\d) ?k\b/gi, '$1 thousand'));
  const { start, end } = contacts.fullNameIn(words) ?? { start: 0, end: 0 };
  const isKnown = (index: number): boolean => index >= start && index < end;
  const rest = words.map((word, index) => (isKnown(index) ? '' : word));

  const calls = namePhrases(words, isKnown).map((phrase) => ({ phrase, ...contacts.call(phrase) }));
  const exact = calls.filter(({ fit }) => fit === 'same');
  const answered = exact.length > 0 ? exact : calls.filter(({ fit }) => fit !== undefined);
  const { phrase, fit } = answered[0] ?? calls[0] ?? {};
  const people = [...new Set(answered.flatMap((call) => call.people ?? []))];
  const isSettled = people.length === 1 && fit !== 'partial';

  return {
    direction: spokenDirection(rest, phrase),
    amountPaisa: spokenAmount(rest),
    contact: isSettled ? people[0] : undefined,
    candidates: isSettled ? [] : people,
    newName: fit === 'same' ? undefined : phrase?.name,
  };
}
