import type { Product } from '@jorakhata/domain/stock/product';

/** Prices are in taka for one unit: the wholesaler's cost, its price, and the retail price. */
type Good = [
  name: string,
  category: string,
  unit: string,
  prices: [number, number, number],
  pack: string,
  packSize: number,
  barcode?: string,
];

const GOODS: Good[] = [
  ['মিনিকেট চাল', 'চাল-ডাল', 'kg', [65, 68, 75], 'sack', 50],
  ['মসুর ডাল', 'চাল-ডাল', 'kg', [114, 120, 135], 'sack', 25],
  ['আটা', 'চাল-ডাল', 'kg', [41, 44, 52], 'sack', 25],
  ['চিনি', 'মুদি', 'kg', [112, 117, 130], 'sack', 25],
  ['লবণ ১ কেজি', 'মুদি', 'packet', [33, 35, 42], 'bag', 25, '8941100500118'],
  ['Soybean oil 1 L', 'মুদি', 'bottle', [160, 170, 189], 'carton', 12, '8941100500392'],
  ['Mustard oil 250 ml', 'মুদি', 'bottle', [72, 77, 90], 'carton', 24],
  ['হলুদ গুঁড়া ১০০ গ্রাম', 'মুদি', 'packet', [44, 48, 60], 'box', 20],
  ['পেঁয়াজ', 'কাঁচাবাজার', 'kg', [54, 58, 70], 'sack', 40],
  ['আলু', 'কাঁচাবাজার', 'kg', [25, 28, 35], 'sack', 50],
  ['ডিম', 'কাঁচাবাজার', 'piece', [10, 10.5, 12], 'tray', 30],
  ['Glucose biscuit', 'নাস্তা', 'packet', [19, 21, 25], 'carton', 48, '8941100500224'],
  ['Chanachur 150 g', 'নাস্তা', 'packet', [33, 36, 45], 'carton', 24],
  ['Tea 200 g', 'নাস্তা', 'packet', [96, 102, 120], 'box', 20],
  ['Milk powder 500 g', 'নাস্তা', 'packet', [385, 402, 440], 'carton', 12],
  ['Bath soap', 'প্রসাধনী', 'piece', [47, 50, 60], 'box', 24],
  ['Washing powder 500 g', 'প্রসাধনী', 'packet', [62, 67, 80], 'bag', 24],
];

/** In paisa, for one unit. */
export function wholesalerCostOf(name: string): number {
  return (GOODS.find(([each]) => each === name)?.[3][0] ?? 0) * 100;
}

interface StockedProduct {
  details: Omit<Product, 'id' | 'updatedAt' | 'archived'>;
  counted: { qty: number; unitCostPaisa: number };
}

const STOCK_LEVELS = {
  wholesaler: { tier: 0, packsInStock: 14, packsWhenLow: 5 },
  grocery: { tier: 1, packsInStock: 1, packsWhenLow: 0.3 },
};

export function goodsOf(shop: keyof typeof STOCK_LEVELS): StockedProduct[] {
  const { tier, packsInStock, packsWhenLow } = STOCK_LEVELS[shop];
  return GOODS.map(([name, category, unit, prices, pack, packSize, barcode]) => {
    const [unitCostPaisa = 0, salePricePaisa = 0] = prices.slice(tier).map((taka) => taka * 100);
    return {
      details: {
        name,
        category,
        unit,
        salePricePaisa,
        lowStockAt: Math.ceil(packSize * packsWhenLow) * 1000,
        barcodes: barcode ? [barcode] : [],
        packs: [
          {
            name: pack,
            factor: packSize * 1000,
            pricePaisa: salePricePaisa * packSize,
            barcodes: [],
          },
        ],
        published: shop === 'wholesaler',
      },
      counted: { qty: packSize * packsInStock * 1000, unitCostPaisa },
    };
  });
}
