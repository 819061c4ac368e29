import { type Sound, soundOf } from './sound';
import { wordsOf } from './words';

/** Words that stand beside a name. A comma ends the ways to write one of them. */
const TITLES = {
  formal: `md mohd mohammad mohammed muhammad মো মোঃ মোহাম্মদ মোহাম্মাদ মুহাম্মদ,
    mst mosammat মোছাঃ মোসাঃ মোছাম্মৎ মোসাম্মৎ, mr, mrs, haji hazi হাজী হাজি, sir স্যার,
    saheb সাহেব, mia miah miya মিয়া মিঞা, begum বেগম`,
  kin: `bhai vai bhaiya ভাই ভাইয়া, apa apu আপা আপু, chacha চাচা, mama মামা, kaka কাকা,
    khala খালা, bhabi vabi ভাবি ভাবী, dada দাদা, uncle আংকেল`,
  shop: `store stores স্টোর স্টোরস স্টোর্স, trader traders ট্রেডার্স ট্রেডারস,
    enterprise enterprises এন্টারপ্রাইজ, brothers ব্রাদার্স, pharmacy ফার্মেসি ফার্মেসী`,
};

export interface NameWord {
  /** All the ways to write a title have one sound, so that মোঃ is Mohammad. */
  sound: Sound;
  title?: keyof typeof TITLES;
}

const TITLE_WORDS = new Map(
  (['formal', 'kin', 'shop'] as const).flatMap((title) =>
    TITLES[title].split(',').flatMap((list) => {
      const ways = wordsOf(list);
      const word: NameWord = { sound: soundOf(ways[0] ?? ''), title };
      return ways.map((way) => [way, word] as const);
    }),
  ),
);

/** All the ways to write a title. Other words have none. */
export function titleSynonyms(word: string): string[] {
  const title = TITLE_WORDS.get(word);
  return [...TITLE_WORDS].filter(([, each]) => each === title).map(([way]) => way);
}

export function nameWordOf(word: string): NameWord {
  return TITLE_WORDS.get(word) ?? { sound: soundOf(word) };
}

/**
 * One key for names that may be one person's or shop's, in either script: "Md. Korim" and
 * "করিম ভাই". Titles are left out, unless the name has nothing else, as with "Haji Traders".
 */
export function personNameKey(name: string): string {
  const words = wordsOf(name).map(nameWordOf);
  const main = words.filter(({ title }) => !title);
  const keys = (main.length > 0 ? main : words).map(({ sound }) => sound.key);
  return keys.sort().join(' ') || name;
}
