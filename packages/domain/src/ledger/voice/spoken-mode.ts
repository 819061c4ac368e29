import { wordSet } from '../../text/words';
import { ENTRY_MODES, type EntryMode } from '../direction';

/** নগদে is both "in cash" and "by Nagad", so it is in two lists. */
const MODE_WORDS: Record<EntryMode, ReadonlySet<string>> = {
  cash: wordSet('cash ক্যাশ ক্যাশে নগদ নগদে'),
  mobile: wordSet('bkash nagad bikashe বিকাশে রকেটে মোবাইলে নগদে'),
  none: wordSet('credit bakite বাকিতে'),
};

/** Bikash and Rocket are also people's names, so alone they say nothing. */
const BY_MOBILE = /\b(by|via|on|in|through) (bikash|rocket|mobile)\b|(বিকাশ|রকেট) কর/;

export function isModeWord(word: string): boolean {
  return ENTRY_MODES.some((mode) => MODE_WORDS[mode].has(word));
}

/** How the money moved. If the sentence can mean two ways, the user is asked. */
export function spokenMode(words: readonly string[]): EntryMode | 'unclear' | undefined {
  const [said, another] = ENTRY_MODES.filter(
    (mode) =>
      words.some((word) => MODE_WORDS[mode].has(word)) ||
      (mode === 'mobile' && BY_MOBILE.test(words.join(' '))),
  );
  return another ? 'unclear' : said;
}
