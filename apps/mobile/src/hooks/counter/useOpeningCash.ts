import { OPENING_IDS } from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import type { MoneyMode } from '@jorakhata/domain/money/amount';
import { useStored } from '../useHistory';

/** Undefined while it is read, and null if the cashbox has none. */
export function useOpeningCash(mode: MoneyMode = 'cash'): CashAdjustment | null | undefined {
  const stored = useStored('document', OPENING_IDS[mode]);
  return stored && (stored.kind === 'cashAdjustment' && !stored.deleted ? stored : null);
}
