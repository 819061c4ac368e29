import { groupBy } from '../../collections';
import { sumOf } from '../../money/arithmetic';
import { type NameWord, nameWordOf } from '../../text/person-name';
import { type Sound, soundsAlike, soundsClose, soundsSame } from '../../text/sound';
import { type WordRange, wordsOf } from '../../text/words';
import { type NamePhrase, readingsAt } from './spoken-name';

const SAME = 1;
const CLOSE = 0.6;
const TITLE_WEIGHT = 0.1;

export interface NameMatch<Person> {
  people: Person[];
  /** Whether they have the name that was said. Otherwise they only come near it, nearest first. */
  isSame: boolean;
}

interface ListedName<Person> {
  person: Person;
  place: number;
  words: NameWord[];
}

/** A spoken word, with and without what may be a case ending. */
interface SpokenWord {
  sounds: Sound[];
  title: NameWord['title'];
}

/** Finds the people whose names sound like a spoken name. */
export class NameMatcher<Person extends { name: string }> {
  private readonly bySound: Map<Sound, { listed: ListedName<Person> }[]>;

  constructor(people: readonly Person[]) {
    const words = people
      .map((person, place) => ({ person, place, words: wordsOf(person.name).map(nameWordOf) }))
      .flatMap((listed) => listed.words.map(({ sound }) => ({ sound, listed })));
    this.bySound = groupBy(words, ({ sound }) => sound);
  }

  /** Finds the longest multi-word name said in full, so that "Five Star" is not read as a number. */
  fullNameIn(sentence: readonly string[]): WordRange | undefined {
    const said = sentence.map((_, index) => spokenWordOf(readingsAt(sentence, index)));
    let longest: WordRange | undefined;
    for (const { words } of this.soundingLike(said)) {
      if (words.length <= (longest ? longest.end - longest.start : 1)) continue;
      const start = said.findIndex((_, from) =>
        words.every((word, index) => isSame(said[from + index], word)),
      );
      if (start >= 0) longest = { start, end: start + words.length };
    }
    return longest;
  }

  match({ readings }: NamePhrase): NameMatch<Person> {
    const said = readings.map(spokenWordOf);
    const untitled = said.filter(({ title }) => !title);
    // Someone may be listed as just মামা or "Haji Traders".
    const main = untitled.length > 0 ? untitled : said;
    const near = this.soundingLike(main);

    const called = near.filter(({ words }) => hasAll(words, main) && titlesFit(words, said));
    const withTitles = called.filter(({ words }) => hasAll(words, said));
    const inFull = withTitles.filter(({ words }) =>
      words.every((word) => said.some((spoken) => isSame(spoken, word))),
    );
    const closest = untitled.length > 0 ? [inFull, withTitles, called] : [inFull];
    const same = closest.find((names) => names.length > 0);
    const found =
      same ??
      near
        .map(({ person, words }) => ({ person, score: scoreOf(words, said) }))
        .sort((a, b) => b.score - a.score);
    return { people: found.map(({ person }) => person), isSame: same !== undefined };
  }

  private soundingLike(said: readonly SpokenWord[]): ListedName<Person>[] {
    const found = [...this.bySound]
      .filter(([sound]) => said.some((spoken) => isNear(spoken, sound)))
      .flatMap(([, sharing]) => sharing.map(({ listed }) => listed));
    return [...new Set(found)].sort((a, b) => a.place - b.place);
  }
}

function spokenWordOf(readings: readonly string[]): SpokenWord {
  const words = readings.map(nameWordOf);
  return {
    sounds: words.map(({ sound }) => sound),
    title: words.find(({ title }) => title)?.title,
  };
}

function isSame(spoken: SpokenWord | undefined, { sound }: NameWord): boolean {
  return spoken?.sounds.some((said) => soundsSame(said, sound)) ?? false;
}

function isNear({ sounds }: SpokenWord, sound: Sound): boolean {
  return sounds.some((said) => soundsAlike(said, sound) || soundsClose(said, sound));
}

function hasAll(words: readonly NameWord[], said: readonly SpokenWord[]): boolean {
  return said.every((spoken) => words.some((word) => isSame(spoken, word)));
}

/** Speakers add ভাই or Md. freely. But Karim's shop is not Karim, nor an uncle a brother. */
function titlesFit(words: readonly NameWord[], said: readonly SpokenWord[]): boolean {
  const isKin = words.some(({ title }) => title === 'kin');
  const telling = said.filter(({ title }) => title === 'shop' || (title === 'kin' && isKin));
  return hasAll(words, telling);
}

function scoreOf(words: readonly NameWord[], said: readonly SpokenWord[]): number {
  return sumOf(said, (spoken) => {
    const weight = spoken.title ? TITLE_WEIGHT : 1;
    if (hasAll(words, [spoken])) return weight * SAME;
    return words.some(({ sound }) => isNear(spoken, sound)) ? weight * CLOSE : 0;
  });
}
