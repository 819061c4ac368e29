import { wordSet } from '../../text/words';
import { inFigures } from './spoken-amount';

/** By how many days ago. কাল and পরশু also name days to come, but an entry has already happened. */
const DAYS = [
  wordSet('today আজ আজকে aj ajke'),
  wordSet('yesterday গতকাল গতকালকে কাল কালকে গতরাতে gotokal kalke'),
  wordSet('পরশু গতপরশু পরশুদিন porshu'),
];

const OTHER_DAYS = wordSet(`saturday sunday monday tuesday wednesday thursday friday
  last ago week weeks month months st nd rd th
  শনিবার রবিবার রোববার সোমবার মঙ্গলবার বুধবার বৃহস্পতিবার শুক্রবার
  শনিবারে রবিবারে রোববারে সোমবারে মঙ্গলবারে বুধবারে বৃহস্পতিবারে শুক্রবারে
  গত সেদিন দুদিন সপ্তাহ সপ্তাহে মাস মাসে তারিখ তারিখে`);

const TIMES = wordSet(`now this before morning noon afternoon evening night tonight
  এখন একটু আগে পরে ভোরে সকালে দুপুরে বিকালে বিকেলে সন্ধ্যায় রাতে রাত্রে সকাল দুপুর বিকাল বিকেল রাত বেলা`);

export function isTimeWord(word: string): boolean {
  return [...DAYS, OTHER_DAYS, TIMES].some((set) => set.has(word));
}

/** How many days ago it happened. A weekday, a date or two different days are left to the user. */
export function spokenDaysAgo(words: readonly string[]): number | 'unclear' | undefined {
  const text = words.map(inFigures).join(' ');
  const [, count] = /(?:^| )(\d{1,2}) (?:days? ago|দিন আগে)/.exec(text) ?? [];
  if (count) return Number(count);
  if (text.includes('day before yesterday')) return 2;
  if (text.includes('last night')) return 1;

  const [said, another] = DAYS.flatMap((day, ago) =>
    words.some((word) => day.has(word)) ? ago : [],
  );
  if (another !== undefined) return 'unclear';
  return said ?? (words.some((word) => OTHER_DAYS.has(word)) ? 'unclear' : undefined);
}
