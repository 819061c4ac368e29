import { productDoubts } from '@jorakhata/domain/doubts';
import { type FieldProblem, problemIn } from '@jorakhata/domain/fields/problem';
import {
  allStarters,
  type Starter,
  starterFiguresSchema,
  starterListing,
  type TypedFigures,
} from '@jorakhata/domain/stock/import/starters';
import { nameKeyOf } from '@jorakhata/domain/stock/name-key';
import { isRemoved } from '@jorakhata/domain/stock/product';
import { wordMatcher } from '@jorakhata/domain/text/search';
import { SoundIndex } from '@jorakhata/domain/text/sound-search';
import { useMemo, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { importProducts } from '@/services/stock/import/import-products';
import { useBooks } from '../useBooks';
import { useConfirmFigures } from '../useConfirmFigures';
import { useFormat } from '../useFormat';

interface StarterList {
  /** The starters that match the query in either language, by category. */
  sections: { title: string; items: Starter[] }[];
  isOwned: (starter: Starter) => boolean;
}

export function useStarterList(query: string): StarterList {
  const { language } = useFormat();
  const [starters] = useState(allStarters);
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const ownedNames = useMemo(
    () => new Set([...products.values()].filter((each) => !isRemoved(each, stock)).map(nameKeyOf)),
    [products, stock],
  );
  const sounds = useMemo(
    () => new SoundIndex(starters.map((starter) => ({ starter, key: starter.keys.join(' ') }))),
    [starters],
  );

  const matches = wordMatcher(query);
  const alike = sounds.soundingLike(query).flat();
  const found = [
    ...starters.filter(({ keys }) => matches(keys.join(' '))),
    ...alike.map(({ starter }) => starter),
  ];
  const titles = [...new Set(starters.map(({ category }) => category[language]))];
  return {
    sections: titles.map((title) => ({
      title,
      items: found.filter(({ category }) => category[language] === title),
    })),
    isOwned: ({ keys }) => keys.some((key) => ownedNames.has(key)),
  };
}

export type FigureProblems = Partial<Record<keyof TypedFigures, FieldProblem>>;

interface StarterTicks {
  ticks: ReadonlyMap<Starter, TypedFigures>;
  /** `undefined` takes the tick off. */
  setTick: (starter: Starter, figures: TypedFigures | undefined) => void;
  /** The starters that stopped the last save. They stay listed while they are being corrected. */
  faulty: readonly Starter[];
  problemsOf: (starter: Starter) => FigureProblems;
  /** Resolves to true if every figure was valid and meant, and the products were added. */
  save: (onFaulty: () => void) => Promise<boolean>;
}

export function useStarterTicks(): StarterTicks {
  const shop = useShop();
  const { language } = useFormat();
  const confirmFigures = useConfirmFigures();
  const [ticks, setTicks] = useState<StarterTicks['ticks']>(new Map());
  const [faulty, setFaulty] = useState<readonly Starter[]>([]);

  return {
    ticks,
    faulty,

    setTick: (starter, figures) =>
      setTicks((current) => {
        const next = new Map(current);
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

    async save(onFaulty) {
      const read = [...ticks].map(([starter, typed]) => ({
        starter,
        figures: starterFiguresSchema.safeParse(typed).data,
      }));
      setFaulty(read.flatMap(({ starter, figures }) => (figures ? [] : starter)));
      const listings = read.flatMap(({ starter, figures }) =>
        figures ? starterListing(starter, figures, language) : [],
      );
      if (listings.length < ticks.size) {
        onFaulty();
        return false;
      }
      const doubts = read.flatMap(({ starter: { name, unit }, figures }) => {
        const { salePricePaisa = 0, costPaisa: unitCostPaisa, stockQty: qty } = figures ?? {};
        return productDoubts({ name: name[language], unit, salePricePaisa, unitCostPaisa, qty });
      });
      if (!(await confirmFigures(doubts))) return false;
      await importProducts(shop, { listings, problems: [] });
      return true;
    },
  };
}
