import { matchKey } from '../../text/search';

const PRICE = 'price prices rate দাম মূল্য মুল্য দর রেট';
const SELLING = 'sale sales selling sell বিক্রি বিক্রির বিক্রয় বিক্রয়ের বেচা বেচার';
const BUYING = 'purchase purchasing buying buy supply supplier কেনা কেনার ক্রয় ক্রয়ের';
const PER_UNIT = 'unit per each standard একক প্রতি';
const STOCK = 'stock stocks inventory স্টক স্টকের স্টকে মজুদ মজুদের মজুত';
const QUANTITY = 'quantity qty qnty পরিমাণ পরিমান সংখ্যা';
const LEVEL = `${STOCK} ${QUANTITY} level point limit amount count সীমা`;
const LOW = 'low min minimum alert warning safety threshold কম সর্বনিম্ন ন্যূনতম';
const NUMBER = 'no number নং নম্বর';
/** These change the meaning of no heading. */
const FILLERS = `product products item items goods variant default current of the in on at or
  পণ্য পণ্যের পন্যের মালের আইটেম বর্তমান`;

/** A heading has a word from each of `needs`, and no words but those, `allows` and the fillers. */
const PATTERNS = [
  { role: 'name', needs: ['name title নাম'], allows: 'full display english bangla বাংলা ইংরেজি' },
  {
    role: 'wholesalePrice',
    needs: ['wholesale পাইকারি পাইকারী'],
    allows: `${PRICE} ${SELLING} ${PER_UNIT}`,
  },
  { role: 'cost', needs: ['cost'], allows: `${PRICE} ${BUYING} ${PER_UNIT} average avg last` },
  { role: 'cost', needs: [BUYING, PRICE], allows: `${PER_UNIT} average avg last গড়` },
  {
    role: 'price',
    needs: [`${PRICE} mrp`],
    allows: `${SELLING} ${PER_UNIT} retail regular list খুচরা`,
  },
  { role: 'lowStock', needs: ['reorder'], allows: `${LEVEL} ${LOW}` },
  { role: 'lowStock', needs: [LOW, `${STOCK} ${QUANTITY} level`], allows: LEVEL },
  {
    role: 'stock',
    needs: [`${STOCK} ${QUANTITY} hand`],
    allows: 'available remaining closing opening initial total balance count level units মোট আছে',
  },
  {
    role: 'unit',
    needs: ['unit units uom একক ইউনিট'],
    allows: 'base primary name type measure measurement measuring মাপের',
  },
  {
    role: 'barcodes',
    needs: ['barcode barcodes ean upc gtin isbn বারকোড'],
    allows: `${NUMBER} code`,
  },
  { role: 'sku', needs: ['sku code কোড'], allows: `${NUMBER} id` },
  { role: 'category', needs: ['category categories group ক্যাটাগরি ধরন'], allows: 'name main' },
] as const;

/** A heading with one of these is used only when the file has no other for its role. */
const LAST_RESORT = ['opening', 'initial', 'mrp', 'list', 'last'];

function wordsOf(text: string): string[] {
  return matchKey(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[\p{L}\p{M}]+/gu) ?? [];
}

const MATCHERS = PATTERNS.map(({ role, needs, allows }) => ({
  role,
  needs: needs.map(wordsOf),
  known: new Set(wordsOf([...needs, allows, FILLERS].join(' '))),
}));

/**
 * Reads a heading such as "Available stock quantity" by its words, in any order. One unknown word
 * may change everything, as in "Stock value" or "Tax rate", so such a heading has no meaning.
 */
export function meaningByWords(
  heading: string,
): { role: (typeof PATTERNS)[number]['role']; isLastResort: boolean } | undefined {
  const words = wordsOf(heading.replace(/\b(inc|incl\.?|including|with) (tax|vat)\b/i, ''));
  const found = MATCHERS.find(
    ({ needs, known }) =>
      words.every((word) => known.has(word)) &&
      needs.every((group) => words.some((word) => group.includes(word))),
  );
  return (
    found && { role: found.role, isLastResort: words.some((word) => LAST_RESORT.includes(word)) }
  );
}
