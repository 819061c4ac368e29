import { allTimeTotals } from '@/database/selectors';
import { useBooks } from '../useBooks';
import { useOpeningCash } from './useOpeningCash';

/** Whether the shop has ever used mobile money. Until then the cashbox does not show it. */
export function useHasMobileMoney(): boolean {
  const { mobileInPaisa, mobileOutPaisa } = useBooks(allTimeTotals);
  return Boolean(useOpeningCash('mobile')) || mobileInPaisa + mobileOutPaisa > 0;
}
