import type { Stocked } from '@jorakhata/domain/counter/line';
import { useShallow } from 'zustand/react/shallow';
import { stockedOf } from '@/services/counter/open-till';
import { useBooks } from '../useBooks';

export function useStocked(productId: string | undefined): Stocked | undefined {
  return useBooks(useShallow((state) => stockedOf(state, productId)));
}
