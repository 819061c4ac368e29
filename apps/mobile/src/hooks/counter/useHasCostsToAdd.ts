import { dateOf, type Day } from '@jorakhata/domain/calendar';
import { isSoldWithoutCost } from '@jorakhata/domain/counter/late-cost';
import { useMemo } from 'react';
import { totalsOn } from '@/database/selectors';
import { useBooks } from '../useBooks';

/** An amount-only line is sold without a cost too, but has no product whose cost could be filled in. */
export function useHasCostsToAdd(today: Day): boolean {
  const stock = useBooks((state) => totalsOn(state, today).uncostedPaisa > 0 && state.stock);
  return useMemo(() => {
    const midnight = dateOf(today).getTime();
    const levels = stock ? [...stock.values()] : [];
    return levels.some((level) => level.lastMovedAt >= midnight && isSoldWithoutCost(level));
  }, [stock, today]);
}
