import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { useMemo } from 'react';
import { useBooks } from '../useBooks';

/** Archived contacts count too: putting someone away does not settle what they owe. */
export function useDueTotals(): { getPaisa: Paisa; givePaisa: Paisa } {
  const balances = useBooks((state) => state.balances);
  return useMemo(
    () => ({
      getPaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(balancePaisa, 0)),
      givePaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(-balancePaisa, 0)),
    }),
    [balances],
  );
}
