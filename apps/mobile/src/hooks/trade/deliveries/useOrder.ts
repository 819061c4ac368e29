import { useCallback } from 'react';
import { type OrderWithDeliveries, readOrder } from '@/services/trade/deliveries/orders';
import { useHistory } from '../../useHistory';

/** Undefined while loading, and null when the books have no such order. */
export function useOrder(id: string | undefined): OrderWithDeliveries | null | undefined {
  return useHistory(
    useCallback(async (books) => (id ? readOrder(books, id) : null), [id]),
    id ? undefined : null,
  );
}
