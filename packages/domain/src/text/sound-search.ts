import { memoized } from '../collections';
import { compareText } from './order';
import { matchKey, wordMatcher } from './search';
import { isSameScript, type Sound, soundOf, soundsAlike } from './sound';

const WORD = /[a-zé\u0980-\u09e3][a-zé'\u0980-\u09e3]*/g;

/** In one script, a short beginning sounds like too much else: "egg" would find Igloo. */
const MIN_LETTERS = 4;
const MIN_CONSONANTS = 3;

/** How a typed word can stand for one that begins with the same consonants, nearest first. */
const LIKENESSES: ((typed: Sound, written: Sound) => boolean)[] = [
  (typed, written) => typed.key === written.key,
  (typed, written) =>
    (typed.spelling.length >= MIN_LETTERS || !isSameScript(typed, written)) &&
    withOneOpenVowel(written).startsWith(withOneOpenVowel(typed)),
  soundsAlike,
  (typed, written) => typed.skeleton.length >= MIN_CONSONANTS && !isSameScript(typed, written),
];

function withOneOpenVowel({ spelling }: Sound): string {
  return spelling.replace(/[ao_]+/g, 'a');
}

interface IndexedWord<Item> {
  text: string;
  items: Item[];
  /** Worked out when a search first needs it. */
  sound?: Sound;
}

/** Finds items by the words of their match keys, in either script. */
export class SoundIndex<Item extends { key: string }> {
  private readonly words = new Map<string, IndexedWord<Item>>();
  /** By first sound, so that a search sounds out only the words that begin as it does. */
  private readonly byInitial = new Map<string, IndexedWord<Item>[]>();

  /** `synonymsOf` gives other words that a typed one should find. */
  constructor(
    items: readonly Item[],
    private readonly synonymsOf: (word: string) => readonly string[] = () => [],
  ) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    for (const text of item.key.match(WORD) ?? [])
      (this.words.get(text) ?? this.addWord(text)).items.push(item);
  }

  remove(items: ReadonlySet<Item>): void {
    for (const text of new Set([...items].flatMap(({ key }) => key.match(WORD) ?? []))) {
      const word = this.words.get(text);
      if (word) word.items = word.items.filter((item) => !items.has(item));
    }
  }

  /**
   * The items that hold every word of the query, but not as it was typed. They come in groups, the
   * nearest first, each in order of key. Figures have no sound, and must be there as typed.
   */
  soundingLike(query: string): Item[][] {
    const words = matchKey(query)
      .split(' ')
      .map((word) => ({
        word,
        distances: this.distancesFrom(word, LIKENESSES, (text) => !text.includes(word)),
      }));
    const isExact = wordMatcher(query);
    const groups = LIKENESSES.map((): Item[] => []);
    for (const item of new Set(words.flatMap(({ distances }) => [...distances.keys()]))) {
      if (isExact(item.key)) continue;
      const each = words.map(({ word, distances }) =>
        item.key.includes(word) ? 0 : (distances.get(item) ?? LIKENESSES.length),
      );
      groups[Math.max(...each)]?.push(item);
    }
    return groups.map((group) => group.sort((a, b) => compareText(a.key, b.key)));
  }

  /** The items with a whole word that is, means or sounds like this one. */
  withWordLike(word: string): Item[] {
    return [...this.distancesFrom(word, [soundsAlike], () => true).keys()];
  }

  /** The items with a word like this one, each with the place of the first likeness that holds. */
  private distancesFrom(
    word: string,
    likenesses: typeof LIKENESSES,
    isWanted: (text: string) => boolean,
  ): Map<Item, number> {
    const distances = new Map<Item, number>();
    const count = (items: readonly Item[], distance: number): void => {
      for (const item of items)
        distances.set(item, Math.min(distance, distances.get(item) ?? distance));
    };

    const typed = soundOf(word);
    for (const written of this.byInitial.get(initialOf(word)) ?? []) {
      if (!isWanted(written.text)) continue;
      const sound = (written.sound ??= soundOf(written.text));
      if (!sound.skeleton.startsWith(typed.skeleton)) continue;
      const distance = likenesses.findIndex((isLike) => isLike(typed, sound));
      if (distance >= 0) count(written.items, distance);
    }
    for (const synonym of this.synonymsOf(word)) count(this.words.get(synonym)?.items ?? [], 0);
    return distances;
  }

  private addWord(text: string): IndexedWord<Item> {
    const word = { text, items: [], sound: undefined };
    const initial = initialOf(text);
    const neighbours = this.byInitial.get(initial) ?? [];
    neighbours.push(word);
    this.byInitial.set(initial, neighbours);
    this.words.set(text, word);
    return word;
  }
}

const firstSoundOf = memoized((letters: string) => soundOf(letters).skeleton.charAt(0));

/** Two letters decide it, as in ch, ce and ph. */
function initialOf(word: string): string {
  return firstSoundOf(word.slice(0, 2));
}
