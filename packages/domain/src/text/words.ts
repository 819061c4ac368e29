import { matchKey } from './search';

const WORD = /(?:(?<=^|[ ৳])\.)?\d+(?:[.,/:]\d+)*|[\p{L}\p{M}]+(?:'\p{L}+)?|৳/gu;

/** The words and figures of a sentence or a name, in lower case and Latin digits. */
export function wordsOf(text: string): string[] {
  return matchKey(text).replaceAll('’', "'").match(WORD) ?? [];
}

export function wordSet(list: string): ReadonlySet<string> {
  return new Set(wordsOf(list));
}

/** The stretches of neighbouring words that pass a test, each with its place in the sentence. */
export function wordRangesWhere(
  words: readonly string[],
  belongs: (word: string, index: number) => boolean,
): WordRange[] {
  const runs: WordRange[] = [];
  words.forEach((word, index) => {
    if (!belongs(word, index)) return;
    const last = runs.at(-1);
    if (last?.end === index) last.end++;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}

export interface WordRange {
  start: number;
  /** Just past the last word. */
  end: number;
}
