import { oncePerObject } from '../collections';
import { sumOf } from '../money/arithmetic';
import { type Sound, soundsAlike } from '../text/sound';
import { type GoodsName, readGoodsName, sizesAgree } from './goods-name';

interface Named {
  name: string;
}

/** A name's consonants, with a space on each side of every word. */
function withSkeletons(name: GoodsName): GoodsName & { skeletons: string } {
  return { ...name, skeletons: ` ${name.sounds.map(({ skeleton }) => skeleton).join(' ')} ` };
}

const nameOf = oncePerObject(({ name }: Named) => withSkeletons(readGoodsName(name)));

/** A name must share a whole word, or this much of what is looked for, to be worth offering. */
const MIN_SHARE = 0.4;

/**
 * The goods that a name may stand for, in either language, likeliest first. Names are compared by
 * their words and pairs of consonants, and the rarer one is among these goods, the more it counts.
 */
export function goodsLike<Goods extends Named>(name: string, goods: readonly Goods[]): Goods[] {
  const wanted = withSkeletons(readGoodsName(name));
  const listed = goods.map((each) => ({ each, name: nameOf(each), shared: 0 }));
  const parts = new Set(wanted.sounds.flatMap(partsOf));
  const total = sumOf([...parts], (part) => {
    const holders = listed.filter((item) => item.name.skeletons.includes(part));
    const weight = Math.log(1 + goods.length / Math.max(1, holders.length));
    for (const holder of holders) holder.shared += weight;
    return weight;
  });

  return listed
    .filter(
      (item) =>
        (item.shared > total * MIN_SHARE || wanted.sounds.some(isIn(item.name))) &&
        sizesAgree(wanted, item.name),
    )
    .map(({ each, name: { skeletons }, shared }) => ({
      each,
      // Of two names that share as much, the one with less else in it comes first.
      score: shared / (skeletons.length + 3 * wanted.skeletons.length),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ each }) => each);
}

/** A word's consonants, whole and in pairs, counting its two edges. */
function partsOf({ skeleton }: Sound): string[] {
  const word = ` ${skeleton} `;
  return [word, ...Array.from({ length: word.length - 1 }, (_, at) => word.slice(at, at + 2))];
}

/** A test for goods with the same words and size, in any order, spelling or language. */
export function doubleMatcher(name: string): (goods: Named) => boolean {
  const typed = readGoodsName(name);
  return (goods) => {
    const other = nameOf(goods);
    return (
      typed.sounds.every(isIn(other)) && other.sounds.every(isIn(typed)) && sizesAgree(typed, other)
    );
  };
}

function isIn({ sounds }: GoodsName): (sound: Sound) => boolean {
  return (sound) => sounds.some((other) => soundsAlike(sound, other));
}
