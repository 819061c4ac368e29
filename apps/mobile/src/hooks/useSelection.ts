import { useState } from 'react';

export interface ItemSelection<Item> {
  isChosen: (item: Item) => boolean;
  choose: (items: readonly Item[], isChosen: boolean) => void;
}

/** Which items of a list are ticked. They are known by key, so a choice outlasts the list's changes. */
export function useSelection<Item>(
  keyOf: (item: Item) => string,
  firstKeys: readonly string[],
): ItemSelection<Item> {
  const [keys, setKeys] = useState(() => new Set(firstKeys));
  return {
    isChosen: (item) => keys.has(keyOf(item)),
    choose(items, isChosen) {
      const next = new Set(keys);
      for (const item of items) next[isChosen ? 'add' : 'delete'](keyOf(item));
      setKeys(next);
    },
  };
}
