import { toLatinDigits } from './digits';

/** One spelling for all the ways that keyboards encode the same word. For comparing, never showing. */
export function matchKey(text: string): string {
  return toLatinDigits(text.normalize('NFC'))
    .replaceAll('ত্\u200d', 'ৎ')
    .replace(/[\u200b-\u200d]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** A test for match keys that hold every word of the query, in any order. */
export function wordMatcher(query: string): (key: string) => boolean {
  const words = matchKey(query).split(' ');
  return (key) => words.every((word) => key.includes(word));
}
