import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { create } from 'zustand';
import { useIsLocked } from '../lock/useLock';

const useClaims = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A phone runs one preview at a time. It goes to the newest scanner on the screen that is in front. */
export function useCameraTurn(): boolean {
  const id = useId();
  const isLocked = useIsLocked();
  useFocusEffect(
    useCallback(() => {
      useClaims.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useClaims.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    }, [id]),
  );
  return useClaims(({ ids }) => ids.at(-1) === id) && !isLocked;
}
