import { matchKey } from '../../text/search';
import { meaningByWords } from './heading-words';

/** What a user can say that a column holds. */
export const CHOOSABLE_ROLES = [
  'name',
  'price',
  'cost',
  'stock',
  'unit',
  'barcodes',
  'category',
  'lowStock',
  'wholesalePrice',
  'shelfLife',
  'option',
  'sku',
] as const;

export const PACK_ROLES = [
  'packName',
  'packSize',
  'packPrice',
  'packWholesalePrice',
  'packBarcodes',
] as const;

/** These come only from our own export, or from another program's. */
const EXPORTED_ROLES = [
  'id',
  'published',
  'archived',
  'lowStockOff',
  'hasExpiry',
  'handle',
  'byWeight',
  'variation',
  'regularPrice',
  'secondUnit',
  'conversionRate',
] as const;
const ROLES = [...CHOOSABLE_ROLES, ...PACK_ROLES, ...EXPORTED_ROLES];

export type ColumnRole = (typeof ROLES)[number];

const REPEATABLE: readonly ColumnRole[] = ['barcodes', 'option', ...PACK_ROLES];

export function isRepeatable(role: ColumnRole): boolean {
  return REPEATABLE.includes(role);
}

/** Stands in a list of headings for those that are known only by their words. */
const BY_WORDS = '*';

/** The surest heading comes first, and wins when a file has several for one role. */
const HEADINGS: Record<ColumnRole, string> = {
  name: `product name, item name, পণ্যের নাম, পন্যের নাম, মালের নাম, আইটেমের নাম, প্রোডাক্টের নাম,
    name, নাম, name of product, name of item, *, product, products, item, items, goods, title, পণ্য,
    পন্য, মাল, আইটেম, প্রোডাক্ট, particulars, item description, product description, description,
    পণ্যের বিবরণ, মালের বিবরণ, বিবরণ`,
  price: `sale price, sales price, selling price, sell price, retail price, sale rate, sales rate,
    selling rate, বিক্রির দাম, বিক্রি দাম, বিক্রয় মূল্য, বিক্রয় মুল্য, বিক্রি মূল্য, বিক্রয় দর, বিক্রয় দাম,
    বেচা দাম, বেচার দাম, খুচরা দাম, খুচরা মূল্য, price, default price, unit price,
    price per unit, দাম, মূল্য, মুল্য, একক মূল্য, *, rate, দর, রেট, retail, খুচরা, mrp, sale, sell, বিক্রি`,
  cost: `cost price, purchase price, buying price, buy price, purchase rate, buying rate, unit cost,
    cost, purchase cost, cost per item, কেনা দাম, কেনার দাম, ক্রয় মূল্য, ক্রয় মুল্য, ক্রয় দর, ক্রয় দাম,
    কেনা দর, কেনা মূল্য, *, trade price, tp, buy, কেনা`,
  stock: `stock, in stock, stock qty, stock quantity, current stock, closing stock,
    on hand, স্টক, মজুদ, মজুত, বর্তমান স্টক, বর্তমান মজুদ, স্টকের পরিমাণ, *, opening stock, quantity, qty,
    পরিমাণ, পরিমান, সংখ্যা`,
  unit: 'unit, base unit, uom, unit of measure, একক, ইউনিট, *',
  barcodes: `barcode, barcodes, barcode no, barcode number, ean, upc, gtin, upc ean isbn, বারকোড,
    বারকোড নম্বর, *`,
  category: `category, categories, category name, product category, ক্যাটাগরি, ক্যাটেগরি, ধরন, ধরণ,
    পণ্যের ধরন, বিভাগ, শ্রেণি, শ্রেণী, *, group, department`,
  lowStock: `low stock level, low stock, low stock at, low stock threshold, low stock alert,
    reorder level, reorder point, min stock, minimum stock, alert quantity, কম স্টকের সীমা, কম স্টক,
    সর্বনিম্ন স্টক, সর্বনিম্ন মজুদ, *`,
  wholesalePrice: `wholesale price, wholesale rate, wholesale, পাইকারি দাম, পাইকারি মূল্য, পাইকারি দর,
    পাইকারী দাম, পাইকারী মূল্য, পাইকারি, *`,
  option: 'option value, size or variant, variant, size, সাইজ বা রকম, সাইজ',
  sku: 'sku, item code, product code, stock code, পণ্যের কোড, *, code, কোড',
  id: 'jorakhata id, জোড়াখাতা আইডি',
  published: 'published, ক্যাটালগে আছে',
  archived: 'archived, তুলে রাখা',
  lowStockOff: 'low stock alert off, কম স্টকের খবর বন্ধ',
  hasExpiry: 'has an expiry date, মেয়াদ থাকে',
  shelfLife: 'shelf life in days, shelf life days, days shelf life, কত দিন ভালো থাকে',
  handle: 'handle, url handle',
  variation: 'variation name, variant name',
  regularPrice: 'regular price',
  secondUnit: 'secondary unit, second unit, alternate unit, alt unit',
  conversionRate: 'conversion rate, conversion factor, conversion',
  byWeight: 'sold by weight',
  packName: 'pack, pack name, প্যাক',
  packSize: 'units in pack, প্যাকে কতটুকু',
  packPrice: 'pack price, প্যাকের দাম',
  packWholesalePrice: 'pack wholesale price, প্যাকের পাইকারি দাম',
  packBarcodes: 'pack barcode, প্যাকের বারকোড',
};

interface Meaning {
  role: ColumnRole;
  /** Lower is surer. */
  rank: number;
}

/** Case, spacing, punctuation and numbering make no difference to a heading. */
function lettersOf(heading: string): string {
  return matchKey(heading).replace(/[^\p{L}\p{M}]/gu, '');
}

/** "Quantity" heads a column of stock in one file, and of pack sizes in another. */
export function mayHeadSizes(heading: string): boolean {
  return /^(quantity|qty|পরিমা[ণন])$/.test(lettersOf(heading));
}

/** A column that only numbers the rows holds nothing to import. */
export function headsRowNumbers(heading: string): boolean {
  return (
    heading === '#' ||
    /^((sl|sn|sr|s|serial|ক্রমিক|ক্রম|ক্র)(no|নং|নম্বর)?|no|নং)$/.test(lettersOf(heading))
  );
}

let meanings: Map<string, Meaning> | undefined;

function headingsOf(role: ColumnRole): string[] {
  return HEADINGS[role].split(/,\s+/);
}

function listedMeaningOf(heading: string): Meaning | undefined {
  meanings ??= new Map(
    ROLES.flatMap((role) =>
      headingsOf(role).map((known, rank) => [lettersOf(known), { role, rank }]),
    ),
  );
  const letters = lettersOf(heading);
  return letters ? meanings.get(letters) : undefined;
}

function wordedMeaningOf(heading: string): Meaning | undefined {
  const meaning = meaningByWords(heading);
  if (!meaning) return undefined;
  const listed = headingsOf(meaning.role);
  return {
    role: meaning.role,
    rank: meaning.isLastResort ? listed.length : listed.indexOf(BY_WORDS),
  };
}

function lookUp(heading: string): Meaning | undefined {
  return listedMeaningOf(heading) ?? wordedMeaningOf(heading);
}

export function headingMeaningOf(heading: string): Meaning | undefined {
  // Open Source POS and Square end these headings with the name of one of a shop's locations.
  if (/^(location_|current quantity )/i.test(heading)) return lookUp('stock');
  if (/^stock alert count /i.test(heading)) return lookUp('low stock');
  // WooCommerce's "In stock?" holds 1 for yes.
  if (/^in stock\?/i.test(heading)) return undefined;
  // Text in brackets may change the meaning, "Price (wholesale)", or not, "Price [Main shop]".
  const [main = '', aside = ''] = heading
    .replace(/\b(in )?(tk|taka|bdt)\b|টাকা/gi, '')
    .split(/[([]/);
  const [whole, plain] = [lookUp(`${aside} ${main}`), lookUp(main)];
  if (whole && plain?.role === whole.role) return whole.rank < plain.rank ? whole : plain;
  return whole ?? plain ?? priceMeaningOf(main);
}

/** "Price/kg" is a price, ranked below any plain price heading. "Qty/carton" is not stock. */
function priceMeaningOf(heading: string): Meaning | undefined {
  const role = lookUp(heading.replace(/(\/| per | প্রতি ).*/i, ''))?.role;
  const isPrice = role === 'price' || role === 'cost' || role === 'wholesalePrice';
  return isPrice ? { role, rank: Number.MAX_SAFE_INTEGER } : undefined;
}
