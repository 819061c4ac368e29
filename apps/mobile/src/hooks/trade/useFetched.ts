import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { reportUnexpected } from '@/services/errors';
import type { ShopSession } from '@/services/shop-session';
import { isRefusal } from '@/services/sync/refusals';

export type Fetched<Value> = Value | 'loading' | 'unavailable' | 'gone';

/**
 * Reads from the server while the screen is shown, and again when the books change there or the
 * network returns. Wrap `read` in `useCallback`.
 */
export function useFetched<Value extends object>(
  read: (shop: ShopSession) => Promise<Value>,
): Fetched<Value> {
  const shop = useShop();
  const [fetched, setFetched] = useState<Fetched<Value>>('loading');

  useFocusEffect(
    useCallback(() => {
      let latest: Promise<Value> | undefined;
      function refresh(): void {
        const reading = read(shop);
        latest = reading;
        reading.then(
          (value) => reading === latest && setFetched(value),
          (error: unknown) => {
            reportUnexpected(shop.device.crashes, error);
            if (reading !== latest) return;
            if (isRefusal(error, 'notFound')) setFetched('gone');
            else setFetched((last) => (last === 'loading' ? 'unavailable' : last));
          },
        );
      }
      const stops = [
        shop.books.state.subscribe(
          (now, before) => now.position.cursor !== before.position.cursor && refresh(),
        ),
        shop.sync.status.subscribe(
          (now, before) => now.connection !== before.connection && refresh(),
        ),
      ];
      refresh();
      return () => {
        latest = undefined;
        for (const stop of stops) stop();
      };
    }, [shop, read]),
  );
  return fetched;
}
