import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { useCallback } from 'react';
import { returnsOf } from '@/services/counter/corrections';
import { useHistory } from '../useHistory';

export function useReturns(billId: string): GoodsReturn[] | undefined {
  return useHistory(useCallback((books) => returnsOf(books, billId), [billId]));
}
