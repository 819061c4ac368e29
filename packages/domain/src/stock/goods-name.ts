import { type Sound, soundOf } from '../text/sound';
import { wordSet, wordsOf } from '../text/words';
import { usualUnitFor } from './import/unit-words';

/** Everyday goods whose two names sound nothing alike. The English one comes first. */
const TRANSLATIONS = `rice চাল চাউল chal, oil তেল tel, sugar চিনি chini, salt লবণ লবন lobon,
  lentil lentils ডাল dal, flour আটা atta, egg eggs ডিম dim, milk দুধ dudh, tea চা cha,
  water পানি pani, soap সাবান saban, powder গুঁড়া গুড়া গুঁড়ো গুড়ো gura, mustard সরিষা সরিষার,
  onion পেঁয়াজ পিয়াজ, garlic রসুন, ginger আদা, potato আলু alu, chilli chili chillies মরিচ মরিচের,
  turmeric হলুদ হলুদের, cumin জিরা জিরার, coriander ধনিয়া ধনিয়ার ধনে, cardamom এলাচ,
  cinnamon দারুচিনি, coconut নারিকেল নারকেল, honey মধু, bread পাউরুটি, vermicelli সেমাই,
  semolina সুজি, dates খেজুর, pickle আচার, mango আম আমের, lemon লেবু, banana কলা, fish মাছ মাছের,
  chicken মুরগি মুরগির, meat মাংস মাংসের, yogurt দই, candle মোমবাতি, loose খোলা`;

const SYNONYMS = new Map(
  TRANSLATIONS.split(',')
    .map(wordsOf)
    .flatMap((words) => words.map((word) => [word, words] as const)),
);

/** All the words for the same goods, in both languages. */
export function goodsSynonyms(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [];
}

const MILLILITRES = wordSet('ml মিলি মিঃলিঃ মি মিলিলিটার এমএল');

/** Weight and volume are one measure, because shops sell oil and milk by either. */
const MEASURES = new Map<string | undefined, { measure: Size['measure']; times: number }>([
  ['gram', { measure: 'content', times: 1 }],
  ['kg', { measure: 'content', times: 1000 }],
  ['litre', { measure: 'content', times: 1000 }],
  ['piece', { measure: 'count', times: 1 }],
]);

interface Size {
  measure: 'content' | 'count';
  amount: number;
}

/** A product's name, in a form that can be compared with one in the other language. */
export interface GoodsName {
  /** Its words, other than its sizes. */
  words: string[];
  sounds: Sound[];
  sizes: Size[];
}

export function readGoodsName(name: string): GoodsName {
  const words = wordsOf(name);
  const sizes = words.map((word, place) => sizeOf(word, words[place + 1] ?? ''));
  const others = words.filter((_, place) => !sizes[place] && !sizes[place - 1]);
  return {
    words: others,
    sounds: others.map((word) => soundOf(goodsSynonyms(word)[0] ?? word)),
    sizes: sizes.filter((size) => size !== undefined),
  };
}

function sizeOf(figure: string, unitWord: string): Size | undefined {
  const value = Number(figure.replaceAll(',', ''));
  if (Number.isNaN(value)) return undefined;
  const unit = MEASURES.get(MILLILITRES.has(unitWord) ? 'gram' : usualUnitFor(unitWord));
  return unit && { measure: unit.measure, amount: Math.round(value * unit.times) };
}

/** "0.5 L" agrees with "৫০০ মিলি", and not with "1 L". A name without a size agrees with any. */
export function sizesAgree(a: GoodsName, b: GoodsName): boolean {
  return a.sizes.every(({ measure }) => {
    const others = b.sizes.filter((size) => size.measure === measure);
    return (
      others.length === 0 ||
      others.some(({ amount }) => a.sizes.some((size) => size.amount === amount))
    );
  });
}
