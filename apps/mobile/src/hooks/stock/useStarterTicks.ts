import { type FieldProblem, problemIn } from '@jorakhata/domain/fields/problem';
import {
  type Starter,
  starterFiguresSchema,
  starterListing,
  type TypedFigures,
} from '@jorakhata/domain/stock/import/starters';
import { useState } from 'react';
import { useShop } from '@/providers/contexts';
import { importProducts } from '@/services/stock/import/import-products';
import { useFormat } from '../useFormat';

export type FigureProblems = Partial<Record<keyof TypedFigures, FieldProblem>>;

interface StarterTicks {
  ticks: ReadonlyMap<Starter, TypedFigures>;
  /** `undefined` takes the tick off. */
  setTick: (starter: Starter, figures: TypedFigures | undefined) => void;
  /** The starters that stopped the last save. They stay listed while they are being corrected. */
  faulty: readonly Starter[];
  problemsOf: (starter: Starter) => FigureProblems;
  /** Resolves to whether every figure was right, and so the products were added. */
  save: () => Promise<boolean>;
}

export function useStarterTicks(): StarterTicks {
  const shop = useShop();
  const { language } = useFormat();
  const [ticks, setTicks] = useState<StarterTicks['ticks']>(new Map());
  const [faulty, setFaulty] = useState<readonly Starter[]>([]);

  return {
    ticks,
    faulty,

    setTick: (starter, figures) =>
      setTicks((held) => {
        const next = new Map(held);
        if (figures) next.set(starter, figures);
        else next.delete(starter);
        return next;
      }),

    problemsOf(starter) {
      if (!faulty.includes(starter)) return {};
      const issues = starterFiguresSchema.safeParse(ticks.get(starter)).error?.issues ?? [];
      return Object.fromEntries(
        issues.map(({ path, message }) => [String(path[0]), problemIn(message)]),
      );
    },

    async save() {
      const read = [...ticks].map(([starter, typed]) => ({
        starter,
        figures: starterFiguresSchema.safeParse(typed).data,
      }));
      setFaulty(read.flatMap(({ starter, figures }) => (figures ? [] : starter)));
      const listings = read.flatMap(({ starter, figures }) =>
        figures ? starterListing(starter, figures, language) : [],
      );
      if (listings.length < ticks.size) return false;
      await importProducts(shop, { listings, problems: [] });
      return true;
    },
  };
}
