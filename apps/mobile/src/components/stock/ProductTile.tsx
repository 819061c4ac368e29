import type { Product } from '@jorakhata/domain/stock/product';
import { matchKey } from '@jorakhata/domain/text/search';
import type { ReactNode } from 'react';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Tone } from '@/theme/colours';
import { Thumbnail } from '../forms/Thumbnail';
import { type IconName, IconTile } from '../ui/Icon';

/** A product's photo, or else, where there is room, an icon for its kind of goods. */
export function ProductTile({
  product,
}: {
  product: Pick<Product, 'name' | 'category' | 'photoId'>;
}): ReactNode {
  const icon = useIsNarrow() ? null : <IconTile name={productIcon(product)} />;
  return <Thumbnail photoId={product.photoId} fallback={icon} />;
}

const WORDS: [IconName, string][] = [
  ['leaf-outline', 'rice flour atta grains vegetables চাল আটা ময়দা সুজি চিড়া মুড়ি সবজি'],
  ['nutrition-outline', 'lentils dal pulses potato onion garlic fruit ডাল ছোলা আলু পেঁয়াজ রসুন ফল'],
  ['water-outline', 'oil ghee water তেল ঘি পানি'],
  ['egg-outline', 'egg eggs ডিম'],
  ['fish-outline', 'fish মাছ শুঁটকি'],
  ['flame-outline', 'spice spices chilli turmeric cumin matches মসলা মশলা মরিচ হলুদ জিরা দিয়াশলাই'],
  ['cafe-outline', 'tea coffee চা কফি'],
  ['pint-outline', 'milk dairy juice drink drinks দুধ জুস পানীয়'],
  ['fast-food-outline', 'biscuit biscuits snacks chips bread noodles বিস্কুট চানাচুর চিপস নাস্তা'],
  ['sparkles-outline', 'soap shampoo detergent cleaning toiletries সাবান শ্যাম্পু ডিটারজেন্ট'],
  ['medkit-outline', 'medicine saline ওষুধ স্যালাইন'],
  ['pencil-outline', 'pen pencil stationery কলম পেন্সিল খাতা'],
];

const ICONS = new Map(WORDS.flatMap(([icon, words]) => wordsOf(words).map((word) => [word, icon])));

function wordsOf(text: string): string[] {
  return matchKey(text).split(/[ ,()]/);
}

/** In both languages the last noun says what a thing is: "rice bran oil" is oil. */
export function productIcon({ name, category = '' }: Pick<Product, 'name' | 'category'>): IconName {
  const icons = wordsOf(`${category} ${name}`).map((word) => ICONS.get(word));
  return icons.findLast(Boolean) ?? 'cube-outline';
}

/** Colours that tell kinds of goods apart in a grid. */
export const ICON_TONES: Partial<Record<IconName, Tone>> = {
  'leaf-outline': 'toward',
  'nutrition-outline': 'toward',
  'cafe-outline': 'toward',
  'water-outline': 'waiting',
  'egg-outline': 'waiting',
  'flame-outline': 'waiting',
  'fast-food-outline': 'away',
  'medkit-outline': 'away',
};
