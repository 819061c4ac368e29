import { nameWordOf, personNameKey } from '../text/person-name';
import { wordsOf } from '../text/words';

/** The names of people and shops that a stranger would try first. */
const COMMON_WORDS = `abdul abdullah abul ahmed akash akter alam alamgir ali amin anwar arif babu
  babul bhuiyan biplob biswas chowdhury das faruk fatema habib haque hasan hossain ibrahim imran
  islam jahangir jahid jamal jasim kabir kalam kamal karim kazi khan khatun liton mahmud mamun
  masud mehedi milon mizan molla monir nasir nazrul nur rafiq rahim rahman raju rakib rana rashid
  rasel ripon roy rubel sabbir saiful salam sarkar selim shafiq shahin shakil sheikh sohel sumon
  talukder uddin yusuf
  আব্দুল আব্দুল্লাহ আহমেদ আক্তার ভূঁইয়া বিশ্বাস চৌধুরী হক হোসেন সরকার তালুকদার শেখ ইউসুফ
  allah bangla bismillah bondhu desh dhaka dokan ekota general janani janata ma madina mayer modern
  mokka mudi new popular shop sonali sotota star
  আল্লাহ বিসমিল্লাহ জেনারেল মডার্ন নিউ পপুলার`;

const COMMON_KEYS = new Set(wordsOf(COMMON_WORDS).map(personNameKey));

/** The sounds of a name's words, leaving out courtesy titles, which anyone could add. */
function countedWords(name: string): string[] {
  const words = wordsOf(name).map(nameWordOf);
  const hasMainWord = words.some(({ title }) => !title);
  return words
    .filter(({ title }) => !hasMainWord || !title || title === 'shop')
    .map(({ sound }) => sound.key)
    .sort();
}

function isOneCommonWord(name: string): boolean {
  const main = wordsOf(name)
    .map(nameWordOf)
    .filter(({ title }) => !title);
  return (
    main.length <= 1 && main.every(({ sound: { key } }) => key.length < 2 || COMMON_KEYS.has(key))
  );
}

/** "Rahim", "Md Rahim" and "Store" are easy to guess. "Rahim Store" and "Rahim Uddin" are not. */
export function isEasyToGuess(name: string): boolean {
  return isOneCommonWord(name) && countedWords(name).length <= 1;
}

/**
 * Whether an answer sounds like the name. With a very common name, words like "Store" must match
 * too.
 */
export function soundsLikeName(answer: string, name: string): boolean {
  if (personNameKey(answer) !== personNameKey(name)) return false;
  if (isEasyToGuess(answer) || !isOneCommonWord(answer)) return true;
  return countedWords(answer).join() === countedWords(name).join();
}
