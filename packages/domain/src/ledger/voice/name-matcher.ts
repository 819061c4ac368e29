import { sumOf } from '../../money/arithmetic';
import { phoneticKey, soundsClose } from './sound';
import { type NamePhrase, readingsOf } from './spoken-name';
import { type WordRange, wordSet, wordsOf } from './words';

/** Titles and shop words. Speakers add or drop them freely, so they only break ties. */
const TITLES =
  wordSet(`md mohammad mohammed muhammad mr mrs haji bhai vai bhaiya apa apu chacha mama
  uncle sir saheb mia miah begum store stores traders enterprise
  মো মোঃ মোহাম্মদ মুহাম্মদ হাজী হাজি ভাই ভাইয়া আপা আপু চাচা মামা কাকা খালা ভাবি দাদা স্যার সাহেব মিয়া বেগম
  স্টোর ট্রেডার্স এন্টারপ্রাইজ`);

const SAME = 1;
const CLOSE = 0.6;
const TITLE_WEIGHT = 0.1;

export interface NameMatch<Person> {
  /** The best matches. There are several only when they tie. */
  people: Person[];
  /** `close`: a near match. `partial`: the name lacks a spoken word, and has one that was not spoken. */
  fit: 'same' | 'close' | 'partial';
}

interface IndexedName<Person> {
  person: Person;
  place: number;
  words: string[];
  sounds: string[];
}

interface SpokenWord {
  sounds: string[];
  isTitle: boolean;
}

/** Finds the people whose names sound like a spoken name. */
export class NameMatcher<Person extends { name: string }> {
  private readonly bySound = new Map<string, IndexedName<Person>[]>();

  constructor(people: readonly Person[]) {
    const known = new Map<string, string>();
    people.forEach((person, place) => {
      const listed: IndexedName<Person> = {
        person,
        place,
        words: wordsOf(person.name),
        sounds: [],
      };
      for (const word of listed.words) {
        const sound = known.get(word) ?? phoneticKey(word);
        known.set(word, sound);
        listed.sounds.push(sound);
        const sharing = this.bySound.get(sound) ?? [];
        sharing.push(listed);
        this.bySound.set(sound, sharing);
      }
    });
  }

  /** Finds the longest multi-word name said in full, so that "Five Star" is not read as a number. */
  fullNameIn(sentence: readonly string[]): WordRange | undefined {
    const readings = sentence.map(readingsOf);
    let longest: WordRange | undefined;
    for (const { words } of this.soundingLike(readings.flat().map(phoneticKey))) {
      if (words.length <= (longest ? longest.end - longest.start : 1)) continue;
      const start = readings.findIndex((_, from) =>
        words.every((word, index) => readings[from + index]?.includes(word)),
      );
      if (start >= 0) longest = { start, end: start + words.length };
    }
    return longest;
  }

  match({ readings }: NamePhrase): NameMatch<Person> | undefined {
    const said = readings.map((ways) => ({
      sounds: ways.map(phoneticKey),
      isTitle: ways.some((way) => TITLES.has(way)),
    }));
    // Someone may be listed as just মামা or "Haji Traders".
    if (said.every(({ isTitle }) => isTitle)) for (const word of said) word.isTitle = false;

    const scored = this.soundingLike(said.flatMap(({ sounds }) => sounds))
      .flatMap((listed) => scoreOf(listed, said) ?? [])
      .sort((a, b) => b.score - a.score);
    const [best] = scored;
    if (!best) return undefined;
    const people = scored.filter(({ score }) => score === best.score).map(({ person }) => person);
    return { people, fit: best.fit };
  }

  private soundingLike(said: readonly string[]): IndexedName<Person>[] {
    const found = [...this.bySound].flatMap(([sound, sharing]) =>
      likenessOf(said, [sound]) > 0 ? sharing : [],
    );
    return [...new Set(found)].sort((a, b) => a.place - b.place);
  }
}

function scoreOf<Person>(
  { person, words, sounds }: IndexedName<Person>,
  said: readonly SpokenWord[],
): { person: Person; score: number; fit: NameMatch<Person>['fit'] } | undefined {
  const hits = said.map((word) => ({ ...word, likeness: likenessOf(word.sounds, sounds) }));
  const main = hits.filter(({ isTitle }) => !isTitle).map(({ likeness }) => likeness);
  if (main.every((likeness) => likeness === 0)) return undefined;

  const allSaid = said.flatMap((word) => word.sounds);
  const unsaid = words.filter(
    (_, index) => likenessOf(allSaid, sounds.slice(index, index + 1)) === 0,
  );
  const score =
    sumOf(hits, ({ isTitle, likeness }) => likeness * (isTitle ? TITLE_WEIGHT : 1)) +
    (unsaid.length === 0 ? TITLE_WEIGHT / 2 : 0);
  if (main.every((likeness) => likeness === SAME)) return { person, score, fit: 'same' };
  return { person, score, fit: main.includes(0) && unsaid.length > 0 ? 'partial' : 'close' };
}

function likenessOf(said: readonly string[], listed: readonly string[]): number {
  if (said.some((sound) => listed.includes(sound))) return SAME;
  return said.some((sound) => listed.some((other) => soundsClose(sound, other))) ? CLOSE : 0;
}
