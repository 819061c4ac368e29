import type { Day } from '@jorakhata/domain/calendar';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { forgetTally, noteTally, readTallies } from '@/services/stock/stock-take';

interface StockTake {
  /** What has been counted, by product. Undefined while it is read. */
  counted: ReadonlyMap<string, Quantity> | undefined;
  note: (productId: string, qty: Quantity, expiresOn?: Day) => Promise<void>;
  forget: (productId: string) => Promise<void>;
}

/** The stock-take in progress on this phone. */
export function useStockTake(): StockTake {
  const shop = useShop();
  const [counted, setCounted] = useState<StockTake['counted']>();
  const [failure, setFailure] = useState<Error>();

  useFocusEffect(
    useCallback(() => {
      readTallies(shop.books).then(
        (tallies) => setCounted(new Map(tallies.map(({ productId, qty }) => [productId, qty]))),
        setFailure,
      );
    }, [shop]),
  );
  if (failure) throw failure;

  return {
    counted,
    async note(productId, qty, expiresOn) {
      await noteTally(shop, productId, qty, expiresOn);
      setCounted((current) => new Map(current).set(productId, qty));
    },
    async forget(productId) {
      await forgetTally(shop, productId);
      setCounted((current) => new Map([...(current ?? [])].filter(([id]) => id !== productId)));
    },
  };
}
