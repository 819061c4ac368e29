import { wordSet } from '../../text/words';
import { type Direction, oppositeDirection } from '../direction';
import { isAmountWord } from './spoken-amount';

/** A Bangla verb says who did it: দিলাম is "I gave", and দিল is "they gave". */
const I_GAVE = wordSet(`দিলাম দিয়েছি দিছি দিসি দিচ্ছি দিলুম দিয়েছিলাম দিছিলাম পাঠালাম পাঠিয়েছি পাঠাইছি
  dilam diyechi dichi disi`);
const I_GOT = wordSet(`পেলাম পাইলাম পেয়েছি পাইছি পাইসি পেয়েছিলাম নিলাম নিয়েছি নিছি নিসি নিয়েছিলাম
  pelam pailam peyechi paisi nilam`);
const THEY_GAVE =
  wordSet(`দিল দিলো দিলেন দিয়েছে দিয়েছেন দিয়েছিল দিছে দিসে পাঠাল পাঠালো পাঠিয়েছে পাঠাইছে
  dilo diyeche diche dise`);
const THEY_GOT =
  wordSet(`নিল নিলো নিলেন নিয়েছে নিয়েছেন নিয়েছিল নিছে নিসে পেল পেলো পেলেন পেয়েছে পাইছে
  nilo niyeche niche nise`);

/** An English verb's direction is reversed when the contact is its subject. */
const ENGLISH_GAVE = wordSet('gave give given gives paid pay pays repaid returned lent sent sold');
const ENGLISH_GOT = wordSet('got get received receive took take taken borrowed collected bought');

/** "Karim gave 200" may be a sentence about Karim, or Karim's name and then the app's Gave. */
const ALSO_LABELS = wordSet('gave got received');

const SPEAKER_ACTS = wordSet("i i've we we've was were");
const SPEAKER_RECEIVES = wordSet('me us আমাকে আমারে');
const NEGATIONS = wordSet("not never didn't hasn't haven't will না নাই নি");

const VERBS = [I_GAVE, I_GOT, THEY_GAVE, THEY_GOT, ENGLISH_GAVE, ENGLISH_GOT];

export function isDirectionWord(word: string): boolean {
  return [...VERBS, SPEAKER_ACTS, SPEAKER_RECEIVES, NEGATIONS].some((set) => set.has(word));
}

/** The name's position in the sentence. "To", "from", কে and থেকে make it an object. */
export interface NamePosition {
  start: number;
  end: number;
  isObject: boolean;
}

/** Undefined when the sentence can be read both ways, so that the user is asked. */
export function spokenDirection(
  words: readonly string[],
  name?: NamePosition,
): Direction | undefined {
  if (words.some((word) => NEGATIONS.has(word))) return undefined;
  const readings = words.flatMap((word, index): (Direction | undefined)[] => {
    if (I_GAVE.has(word)) return ['gave'];
    if (I_GOT.has(word)) return ['got'];
    if (THEY_GAVE.has(word)) return [name?.isObject ? undefined : 'got'];
    if (THEY_GOT.has(word)) return [name?.isObject ? undefined : 'gave'];
    if (!ENGLISH_GAVE.has(word) && !ENGLISH_GOT.has(word)) return [];
    const plain = ENGLISH_GAVE.has(word) ? 'gave' : 'got';
    const subject = subjectOf(words, index, name);
    return [subject && (subject === 'speaker' ? plain : oppositeDirection(plain))];
  });
  return new Set(readings).size === 1 ? readings[0] : undefined;
}

function subjectOf(
  words: readonly string[],
  verbAt: number,
  name?: NamePosition,
): 'speaker' | 'contact' | undefined {
  if (name && words[name.start - 1] === 'by') return 'contact';
  if (name?.isObject || words.slice(0, verbAt).some((word) => SPEAKER_ACTS.has(word)))
    return 'speaker';
  if (words.some((word) => SPEAKER_RECEIVES.has(word))) return 'contact';
  if (!name || name.start > verbAt) return 'speaker';

  const isSubject = !words.slice(name.end, verbAt).some(isAmountWord);
  if (ALSO_LABELS.has(words[verbAt] ?? '')) return isSubject ? undefined : 'speaker';
  return isSubject ? 'contact' : undefined;
}
