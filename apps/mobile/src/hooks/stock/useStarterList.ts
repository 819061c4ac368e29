import { allStarters, type Starter } from '@jorakhata/domain/stock/import/starters';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { useMemo, useState } from 'react';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';

interface StarterList {
  /** By category, holding what the query finds in either language. */
  shelves: { title: string; items: Starter[] }[];
  isOwned: (starter: Starter) => boolean;
}

export function useStarterList(query: string): StarterList {
  const { language } = useFormat();
  const [starters] = useState(allStarters);
  const products = useBooks((state) => state.product);
  const ownedNames = useMemo(
    () => new Set([...products.values()].map(({ name }) => matchKey(name))),
    [products],
  );

  const matches = wordMatcher(query);
  const found = starters.filter(({ keys }) => keys.some(matches));
  const titles = [...new Set(starters.map(({ category }) => category[language]))];
  return {
    shelves: titles.map((title) => ({
      title,
      items: found.filter(({ category }) => category[language] === title),
    })),
    isOwned: ({ keys }) => keys.some((key) => ownedNames.has(key)),
  };
}
