import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { BooksState } from '@/database/state';
import { useShop } from '@/providers/contexts';

/**
 * Subscribes to one slice of the books. Select a stored value or a number, never a new object.
 * A covered screen catches up when it is next shown, so a save pays only for what is in view.
 */
export function useBooks<Slice>(select: (state: BooksState) => Slice): Slice {
  const { state } = useShop().books;
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribes = [
        state.subscribe(() => (!screen || screen.isFocused()) && onChange()),
        screen?.addListener('focus', onChange),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
    },
    [state, screen],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

/** Several slices as one object, which stays the same until one of them changes. */
export function useSlices<Slices extends object | undefined>(
  select: (state: BooksState) => Slices,
): Slices {
  return useBooks(useShallow(select));
}
