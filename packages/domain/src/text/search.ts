import { toLatinDigits } from './language';

const NOT_PLAIN = /[^ -~]| {2}/;
/** Any other script, or Bangla that has a second encoding. Normalising is slow on a phone. */
const MAY_NEED_NORMALISING =
  /[^ -~\u0980-\u09db\u09e0-\u09fd]|(?:অ|\u09c7)(?:\u09be|\u09d7)|\u09cd\u09bc/;

/** One spelling for all the ways that keyboards encode the same word. For comparing, never showing. */
export function matchKey(text: string): string {
  const spelt = NOT_PLAIN.test(text) ? toLatinDigits(normalised(text)) : text;
  return spelt.trim().toLowerCase();
}

function normalised(text: string): string {
  if (!MAY_NEED_NORMALISING.test(text) && !text.includes('  ')) return text;
  // Unicode's normal forms leave these two look-alikes apart, and keep invisible marks.
  const visible = text
    .replaceAll('ত্\u200d', 'ৎ')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('অ\u09be', 'আ');
  return visible.normalize('NFC').replace(/\s+/g, ' ');
}

/** A test for match keys that hold every word of the query, in any order. */
export function wordMatcher(query: string): (key: string) => boolean {
  const words = matchKey(query).split(' ');
  return (key) => {
    for (const word of words) if (!key.includes(word)) return false;
    return true;
  };
}

/**
 * Finds the items whose match keys hold some text, in their order. The keys are joined, so that the
 * engine searches them all in one call.
 */
export function keyFinder<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): (part: string) => Item[] {
  const keys = items.map(keyOf);
  const text = keys.join('\n');
  let length = 0;
  const nextStarts = keys.map((key) => (length += key.length + 1));

  return (part) => {
    const found: Item[] = [];
    let index = 0;
    for (let from = 0; from < length; from = nextStarts[index] ?? length) {
      const at = text.indexOf(part, from);
      if (at < 0) break;
      while ((nextStarts[index] ?? length) <= at) index++;
      found.push(items[index] as Item);
    }
    return found;
  };
}
