import type { Stocked } from '@jorakhata/domain/counter/line';
import { stockedOf } from '@/services/counter/till';
import { useSlices } from '../useBooks';

export function useStocked(productId: string | undefined): Stocked | undefined {
  return useSlices((state) => stockedOf(state, productId));
}
