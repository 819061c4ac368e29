/**
 * Bangla letters and signs, by the Latin letters that names are usually spelled with. `_` is অ,
 * which a bare consonant also carries, and which people spell a, o or not at all.
 */
const SPELLINGS = {
  _: 'অ',
  a: 'আা',
  b: 'বভ',
  ch: 'চছ',
  d: 'ডঢদধ',
  e: 'এে',
  f: 'ফ',
  g: 'গঘ',
  h: 'হ',
  i: 'ইঈিী',
  j: 'জঝয',
  k: 'কখ',
  l: 'ল',
  m: 'ম',
  n: 'ঞণন',
  ng: 'ঙং',
  o: 'ওো',
  oi: 'ঐৈ',
  ou: 'ঔৌ',
  p: 'প',
  r: 'র',
  ri: 'ঋৃ',
  s: 'শষস',
  t: 'টঠতথৎ',
  u: 'উঊুূ',
};

const LATIN = new Map(
  Object.entries(SPELLINGS).flatMap(([latin, letters]) =>
    [...letters].map((letter) => [letter, latin] as const),
  ),
);

type Rules = readonly (readonly [RegExp, string])[];

const BANGLA_RULES: Rules = [
  [/[অএ]\u09cdয\u09be/g, 'আ'],
  [/([ক-হ]\u09bc?)(?=[ক-হং])/g, '$1_'],
  [/(ও|\u09cb|\u09c1)য\u09bc|([শস])\u09cdব|\u09cdয/g, '$1$2'],
  [/য\u09bc/g, 'y'],
  [/[ডঢ]\u09bc/g, 'r'],
];

/** English spellings that are not said letter by letter. */
const ENGLISH_RULES: Rules = [
  [/ph/g, 'f'],
  [/é/g, 'e'],
  [/\Btion/g, 'son'],
  [/\Bght/g, 't'],
  [/stle/g, 'sle'],
  [/ohn/g, 'on'],
  [/^wh/, 'hu'],
  [/\Bt(ch|(?=ur[aey]))/g, 'ch'],
  [/c(?=[eiy])/g, 's'],
  [/q|c(?!h)/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/v/g, 'b'],
];

const SHARED_RULES: Rules = [
  [/([bcdgjkst])h+|'/g, '$1'],
  [/o[ou]|ow(?![aeiou])/g, 'u'],
  [/w/g, 'o'],
  [/[ey]/g, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/(.)[ho]$/, '$1'],
];

const KEY_RULES: Rules = [
  [/^[o_]/, 'a'],
  [/(.)[ao_]+(?=.)/g, '$1'],
];

const SKELETON_RULES: Rules = [
  [/^[iou_]/, 'a'],
  [/(?!^)[aiou_]/g, ''],
  [/g/g, 'j'],
  [/([a-z])\1+/g, '$1'],
];

/** How a word sounds, in either script, from the most detail to the least. */
export interface Sound {
  /** A Bangla word letter for letter. Bangla spells its vowels exactly, and Latin letters do not. */
  bangla: string | undefined;
  /** With every vowel: `k_rim` for করিম, and `karim` for Kareem. */
  spelling: string;
  /** Without a and o inside the word, as Karim and Korim are one name: `krim`. */
  key: string;
  /** Only the consonants, since English vowels are no guide to sound: `sbn` for Soybean and সয়াবিন. */
  skeleton: string;
}

/** More than the distinct words in a large shop's names. */
const MAX_CACHED_WORDS = 20_000;
const cache = new Map<string, Sound>();

/** The sound of one word, as `wordsOf` gives it. */
export function soundOf(word: string): Sound {
  if (/^\d/.test(word)) return { bangla: undefined, spelling: word, key: word, skeleton: word };
  const known = cache.get(word);
  if (known) return known;

  const bangla = /[\u0980-\u09ff]/.test(word) ? inLatinLetters(word) : undefined;
  const spelling = applyRules(SHARED_RULES, bangla ?? applyRules(ENGLISH_RULES, word));
  const sound = {
    bangla,
    spelling,
    key: applyRules(KEY_RULES, spelling),
    skeleton: applyRules(SKELETON_RULES, spelling),
  };
  if (cache.size >= MAX_CACHED_WORDS) cache.clear();
  cache.set(word, sound);
  return sound;
}

function inLatinLetters(word: string): string {
  let latin = '';
  for (const letter of applyRules(BANGLA_RULES, word))
    latin += letter < '\u0980' ? letter : (LATIN.get(letter) ?? '');
  return latin;
}

function applyRules(rules: Rules, word: string): string {
  return rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

export function isSameScript(a: Sound, b: Sound): boolean {
  return (a.bangla === undefined) === (b.bangla === undefined);
}

/** Whether two words are surely one: Kareem and করিম are, but কামাল and কমল only sound alike. */
export function soundsSame(a: Sound, b: Sound): boolean {
  if (a.key !== b.key) return false;
  if (a.bangla && b.bangla) return a.bangla.replace(/_|h$/g, '') === b.bangla.replace(/_|h$/g, '');
  const others = openVowelsOf(b);
  return openVowelsOf(a).every(
    (vowel, place) => vowel === others[place] || vowel === '_' || others[place] === '_',
  );
}

/** The a and o that a key leaves out, place by place. The ai of Hossain is the e of Hosen. */
function openVowelsOf({ spelling }: Sound): string[] {
  return spelling.replaceAll('ain', 'in').split(/[^ao_]/);
}

/** Whether two words may be one. Across scripts, the consonants are enough. */
export function soundsAlike(a: Sound, b: Sound): boolean {
  return a.key === b.key || (a.skeleton === b.skeleton && !isSameScript(a, b));
}

/**
 * Whether two words differ by one sound, or one is the other cut short (Shafiq, Shafiqul).
 * Short words are never close, because one letter makes a different name.
 */
export function soundsClose({ key: a }: Sound, { key: b }: Sound): boolean {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (long.length < 4 || /\d/.test(long)) return false;
  if (long.length - short.length > 1) return short.length >= 4 && long.startsWith(short);
  let same = 0;
  while (same < short.length && short[same] === long[same]) same++;
  return short.endsWith(long.slice(same + 1));
}
