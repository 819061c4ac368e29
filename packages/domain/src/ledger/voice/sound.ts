/** Bangla letters and signs, by the Latin letters that names are usually spelled with. */
const SPELLINGS = {
  a: 'অআা',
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
  // The vowel that a bare consonant carries.
  [/([ক-হ]\u09bc?)(?=[ক-হ])/g, '$1a'],
  [/(ও|\u09cb|\u09c1)য\u09bc/g, '$1'],
  [/য\u09bc/g, 'y'],
  [/[ডঢ]\u09bc/g, 'r'],
  [/\u09cdয/g, ''],
  [/([শস])\u09cdব/g, '$1'],
];

/** A and o are dropped inside a word, as Karim and Korim are one name. */
const LATIN_RULES: Rules = [
  [/ph/g, 'f'],
  [/q|c(?!h)/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/v/g, 'b'],
  [/([bcdgjkst])h+/g, '$1'],
  [/oo|ow(?![aeiou])/g, 'u'],
  [/w/g, 'o'],
  [/[ey]/g, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/(.)[ho]$/, '$1'],
  [/^o/, 'a'],
  [/(.)[ao]+(?=.)/g, '$1'],
];

/** One key for the ways that a name is written in either script: Karim, Kareem and করিম. */
export function phoneticKey(word: string): string {
  const latin = applyRules(BANGLA_RULES, word).replace(
    /[\u0980-\u09ff]/g,
    (letter) => LATIN.get(letter) ?? '',
  );
  return applyRules(LATIN_RULES, latin);
}

function applyRules(rules: Rules, word: string): string {
  return rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

/**
 * Whether two sound keys differ by one letter, or one is the other cut short (Shafiq, Shafiqul).
 * Short keys are never close, because one letter makes a different name.
 */
export function soundsClose(a: string, b: string): boolean {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (long.length < 4 || /\d/.test(long)) return false;
  if (long.length - short.length > 1) return short.length >= 4 && long.startsWith(short);
  let same = 0;
  while (same < short.length && short[same] === long[same]) same++;
  return short.endsWith(long.slice(same + 1));
}
