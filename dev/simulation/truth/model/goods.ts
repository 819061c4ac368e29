import type { Measure } from './events';

export interface Goods {
  name: string;
  unit: Measure;
  pack: Measure;
  /** Roughly what one base unit costs. */
  cost: number;
  isLoose?: boolean;
}

const one = (name: string): Measure => ({ name, baseUnits: 1 });

export const PIECE = one('piece');

export const GOODS: [Goods, ...Goods[]] = [
  {
    name: 'Rice',
    unit: one('kg'),
    pack: { name: 'sack', baseUnits: 50 },
    cost: 6800,
    isLoose: true,
  },
  { name: 'Oil', unit: one('bottle'), pack: { name: 'carton', baseUnits: 12 }, cost: 17_000 },
  { name: 'ডিম', unit: PIECE, pack: { name: 'hali', baseUnits: 4 }, cost: 1050 },
  { name: 'Biscuits', unit: one('packet'), pack: { name: 'carton', baseUnits: 24 }, cost: 2100 },
  {
    name: 'Lentils',
    unit: one('kg'),
    pack: { name: 'sack', baseUnits: 25 },
    cost: 12_000,
    isLoose: true,
  },
];

export const CUSTOMERS = ['Karim', 'Salma', 'Jamal'] as const;
export const SUPPLIERS = ['Haji Traders', 'Meghna Store'] as const;
