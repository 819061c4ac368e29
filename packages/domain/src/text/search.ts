import { toLatinDigits } from './language';

/** One spelling for all the ways that keyboards encode the same word. For comparing, never showing. */
export function matchKey(text: string): string {
  const spelt = /[^ -~]/.test(text) ? normalised(text) : text;
  return spelt.replace(/\s+/g, ' ').trim().toLowerCase();
}

function normalised(text: string): string {
  // Unicode's normal forms leave these two look-alikes apart, and keep invisible marks.
  const visible = text
    .replaceAll('ত্\u200d', 'ৎ')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('অ\u09be', 'আ');
  return toLatinDigits(visible.normalize('NFC'));
}

/** A test for match keys that hold every word of the query, in any order. */
export function wordMatcher(query: string): (key: string) => boolean {
  const words = matchKey(query).split(' ');
  return (key) => {
    for (const word of words) if (!key.includes(word)) return false;
    return true;
  };
}
