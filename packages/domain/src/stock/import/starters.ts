import { z } from 'zod';
import { paisa, positivePaisa, quantity } from '../../fields/stored';
import { orBlank, typedAmount, typedQuantity } from '../../fields/typed';
import { lineTotal } from '../../money/arithmetic';
import { ONE, type Quantity } from '../../money/quantity';
import type { Language } from '../../text/language';
import { matchKey } from '../../text/search';
import type { UsualUnit } from '../units';
import type { Listing } from './listing';

/** Packs are given by how many base units they hold. */
type Good = [en: string, bn: string, unit: UsualUnit, packs?: Partial<Record<UsualUnit, number>>];

/** Everyday unbranded goods of a Bangladeshi grocery. Prices are the shopkeeper's to give. */
const STARTER_GOODS: readonly { category: Record<Language, string>; goods: Good[] }[] = [
  {
    category: { en: 'Rice and flour', bn: 'চাল-আটা' },
    goods: [
      ['Miniket rice', 'মিনিকেট চাল', 'kg', { sack: 50 }],
      ['Nazirshail rice', 'নাজিরশাইল চাল', 'kg', { sack: 25 }],
      ['Atash rice', 'আটাশ চাল', 'kg', { sack: 50 }],
      ['Paijam rice', 'পাইজাম চাল', 'kg', { sack: 50 }],
      ['Coarse rice', 'মোটা চাল', 'kg', { sack: 50 }],
      ['Atap rice', 'আতপ চাল', 'kg', { sack: 50 }],
      ['Polao rice', 'পোলাওয়ের চাল', 'kg', { sack: 25 }],
      ['Atta', 'আটা', 'kg', { sack: 50 }],
      ['Maida', 'ময়দা', 'kg', { sack: 50 }],
      ['Semolina', 'সুজি', 'kg'],
      ['Flattened rice', 'চিড়া', 'kg'],
      ['Puffed rice', 'মুড়ি', 'kg'],
    ],
  },
  {
    category: { en: 'Lentils', bn: 'ডাল' },
    goods: [
      ['Red lentils (local)', 'দেশি মসুর ডাল', 'kg', { sack: 25 }],
      ['Red lentils (large)', 'মোটা মসুর ডাল', 'kg', { sack: 25 }],
      ['Mung dal', 'মুগ ডাল', 'kg', { sack: 25 }],
      ['Khesari dal', 'খেসারি ডাল', 'kg', { sack: 25 }],
      ['Split peas', 'অ্যাংকর ডাল', 'kg', { sack: 25 }],
      ['Chickpeas', 'ছোলা', 'kg', { sack: 50 }],
      ['Split chickpeas', 'বুটের ডাল', 'kg', { sack: 25 }],
      ['Gram flour', 'বেসন', 'kg'],
    ],
  },
  {
    category: { en: 'Oil, sugar and salt', bn: 'তেল-চিনি-লবণ' },
    goods: [
      ['Soybean oil (loose)', 'খোলা সয়াবিন তেল', 'litre'],
      ['Soybean oil 500 ml', 'সয়াবিন তেল ৫০০ মিলি', 'bottle', { carton: 24 }],
      ['Soybean oil 1 L', 'সয়াবিন তেল ১ লিটার', 'bottle', { carton: 12 }],
      ['Soybean oil 2 L', 'সয়াবিন তেল ২ লিটার', 'bottle', { carton: 9 }],
      ['Soybean oil 5 L', 'সয়াবিন তেল ৫ লিটার', 'bottle', { carton: 4 }],
      ['Palm oil (loose)', 'খোলা পাম তেল', 'litre'],
      ['Mustard oil (loose)', 'খোলা সরিষার তেল', 'litre'],
      ['Mustard oil 250 ml', 'সরিষার তেল ২৫০ মিলি', 'bottle'],
      ['Ghee 200 g', 'ঘি ২০০ গ্রাম', 'piece'],
      ['Sugar', 'চিনি', 'kg', { sack: 50 }],
      ['Cane jaggery', 'আখের গুড়', 'kg'],
      ['Salt 1 kg', 'লবণ ১ কেজি', 'packet', { sack: 25 }],
      ['Salt 500 g', 'লবণ ৫০০ গ্রাম', 'packet', { sack: 50 }],
    ],
  },
  {
    category: { en: 'Spices', bn: 'মসলা' },
    goods: [
      ['Turmeric powder', 'হলুদের গুঁড়া', 'kg'],
      ['Chilli powder', 'মরিচের গুঁড়া', 'kg'],
      ['Coriander powder', 'ধনিয়ার গুঁড়া', 'kg'],
      ['Cumin', 'জিরা', 'kg'],
      ['Dried chillies', 'শুকনা মরিচ', 'kg'],
      ['Cardamom', 'এলাচ', 'kg'],
      ['Cinnamon', 'দারুচিনি', 'kg'],
      ['Cloves', 'লবঙ্গ', 'kg'],
      ['Bay leaves', 'তেজপাতা', 'kg'],
      ['Black pepper', 'গোলমরিচ', 'kg'],
      ['Panch phoron', 'পাঁচফোড়ন', 'kg'],
      ['Raisins', 'কিশমিশ', 'kg'],
    ],
  },
  {
    category: { en: 'Fresh goods', bn: 'কাঁচামাল' },
    goods: [
      ['Potato', 'আলু', 'kg', { sack: 50 }],
      ['Onion (local)', 'দেশি পেঁয়াজ', 'kg', { sack: 40 }],
      ['Onion (imported)', 'আমদানি করা পেঁয়াজ', 'kg', { sack: 40 }],
      ['Garlic', 'রসুন', 'kg'],
      ['Ginger', 'আদা', 'kg'],
      ['Green chillies', 'কাঁচা মরিচ', 'kg'],
      ['Egg', 'মুরগির ডিম', 'piece', { hali: 4, dozen: 12, tray: 30 }],
      ['Duck egg', 'হাঁসের ডিম', 'piece', { hali: 4, dozen: 12 }],
      ['Banana', 'কলা', 'piece', { hali: 4, dozen: 12 }],
      ['Lemon', 'লেবু', 'piece', { hali: 4 }],
    ],
  },
  {
    category: { en: 'Tea, milk and drinks', bn: 'চা-দুধ-পানীয়' },
    goods: [
      ['Tea leaves (loose)', 'খোলা চা পাতা', 'kg'],
      ['Tea 200 g', 'চা পাতা ২০০ গ্রাম', 'packet'],
      ['Coffee sachet', 'কফি মিনি প্যাক', 'piece', { strip: 12 }],
      ['Milk 500 ml', 'তরল দুধ ৫০০ মিলি', 'packet'],
      ['Milk powder 500 g', 'গুঁড়া দুধ ৫০০ গ্রাম', 'packet'],
      ['Condensed milk', 'কনডেন্সড মিল্ক', 'can', { carton: 48 }],
      ['Water 500 ml', 'পানি ৫০০ মিলি', 'bottle', { carton: 24 }],
      ['Water 2 L', 'পানি ২ লিটার', 'bottle', { carton: 6 }],
      ['Soft drink 250 ml', 'কোমল পানীয় ২৫০ মিলি', 'bottle', { carton: 24 }],
      ['Soft drink 1 L', 'কোমল পানীয় ১ লিটার', 'bottle', { carton: 12 }],
      ['Mango juice 250 ml', 'আমের জুস ২৫০ মিলি', 'bottle', { carton: 24 }],
      ['Oral saline', 'খাবার স্যালাইন', 'packet', { box: 20 }],
    ],
  },
  {
    category: { en: 'Snacks', bn: 'নাস্তা' },
    goods: [
      ['Toast biscuit', 'টোস্ট বিস্কুট', 'packet'],
      ['Sweet biscuit', 'মিষ্টি বিস্কুট', 'packet', { carton: 24 }],
      ['Salted biscuit', 'নোনতা বিস্কুট', 'packet', { carton: 24 }],
      ['Chanachur', 'চানাচুর', 'packet'],
      ['Potato chips', 'চিপস', 'packet'],
      ['Bread', 'পাউরুটি', 'packet'],
      ['Bun', 'বনরুটি', 'piece'],
      ['Cake slice', 'পিস কেক', 'piece'],
      ['Noodles', 'নুডলস', 'packet', { carton: 24 }],
      ['Vermicelli', 'সেমাই', 'packet'],
      ['Candy', 'লজেন্স', 'piece'],
      ['Dates', 'খেজুর', 'kg'],
      ['Peanuts', 'চিনাবাদাম', 'kg'],
    ],
  },
  {
    category: { en: 'Soap and toiletries', bn: 'সাবান-প্রসাধনী' },
    goods: [
      ['Bath soap', 'গোসলের সাবান', 'piece', { dozen: 12 }],
      ['Laundry soap', 'কাপড় কাচার সাবান', 'piece', { dozen: 12 }],
      ['Dishwashing bar', 'বাসন মাজার সাবান', 'piece'],
      ['Detergent 500 g', 'গুঁড়া সাবান ৫০০ গ্রাম', 'packet'],
      ['Shampoo sachet', 'শ্যাম্পু মিনি প্যাক', 'piece', { strip: 12 }],
      ['Coconut oil 200 ml', 'নারিকেল তেল ২০০ মিলি', 'bottle'],
      ['Toothpaste', 'টুথপেস্ট', 'piece'],
      ['Toothbrush', 'টুথব্রাশ', 'piece', { dozen: 12 }],
      ['Razor blade', 'ব্লেড', 'piece'],
      ['Sanitary napkins', 'স্যানিটারি ন্যাপকিন', 'packet'],
    ],
  },
  {
    category: { en: 'Household', bn: 'ঘরের জিনিস' },
    goods: [
      ['Matchbox', 'দিয়াশলাই', 'piece', { dozen: 12 }],
      ['Candle', 'মোমবাতি', 'piece'],
      ['Mosquito coil', 'মশার কয়েল', 'piece', { box: 10 }],
      ['Toilet tissue', 'টয়লেট টিস্যু', 'piece', { dozen: 12 }],
      ['AA battery', 'পেন্সিল ব্যাটারি', 'piece'],
      ['LED bulb', 'এলইডি বাল্ব', 'piece'],
      ['Ballpoint pen', 'বলপেন', 'piece', { dozen: 12 }],
      ['Exercise book', 'লেখার খাতা', 'piece', { dozen: 12 }],
    ],
  },
];

export interface Starter {
  name: Record<Language, string>;
  /** Its names in both languages, as match keys. */
  keys: string[];
  category: Record<Language, string>;
  unit: string;
  packs: { name: string; factor: Quantity }[];
}

export const starterFiguresSchema = z.object({
  salePricePaisa: typedAmount(positivePaisa),
  costPaisa: orBlank(typedAmount(paisa)),
  stockQty: orBlank(typedQuantity(quantity)),
});

export type TypedFigures = z.input<typeof starterFiguresSchema>;

export function allStarters(): Starter[] {
  return STARTER_GOODS.flatMap(({ category, goods }) =>
    goods.map(([en, bn, unit, packs = {}]) => ({
      name: { en, bn },
      keys: [matchKey(en), matchKey(bn)],
      category,
      unit,
      packs: Object.entries(packs).map(([name, holds]) => ({ name, factor: holds * ONE })),
    })),
  );
}

/** A ticked starter as a row to import. A pack starts at the price of what it holds. */
export function starterListing(
  { name, category, unit, packs }: Starter,
  figures: z.output<typeof starterFiguresSchema>,
  language: Language,
): Listing {
  return {
    ...figures,
    row: 0,
    name: name[language],
    category: category[language],
    unit,
    barcodes: [],
    packs: packs.map((pack) => ({
      ...pack,
      pricePaisa: lineTotal(pack.factor, figures.salePricePaisa),
      barcodes: [],
    })),
  };
}
