import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import { useStored } from '../useHistory';

/** Undefined while it is read, and null if the cashbox has none. */
export function useOpeningCash(): CashAdjustment | null | undefined {
  const stored = useStored('document', OPENING_CASH_ID);
  return stored && (stored.kind === 'cashAdjustment' && !stored.deleted ? stored : null);
}
