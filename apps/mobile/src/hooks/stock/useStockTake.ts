import type { Quantity } from '@jorakhata/domain/money/quantity';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useKhata } from '@/providers/contexts';
import { forgetTally, noteTally, readTallies } from '@/services/stock/stock-take';

interface StockTake {
  /** What has been counted, by product. Undefined while it is read. */
  counted: ReadonlyMap<string, Quantity> | undefined;
  note: (productId: string, qty: Quantity) => Promise<void>;
  forget: (productId: string) => Promise<void>;
}

/** The stock-take in progress on this phone. */
export function useStockTake(): StockTake {
  const khata = useKhata();
  const [counted, setCounted] = useState<StockTake['counted']>();
  const [failure, setFailure] = useState<Error>();

  useFocusEffect(
    useCallback(() => {
      readTallies(khata.books).then(
        (tallies) => setCounted(new Map(tallies.map(({ productId, qty }) => [productId, qty]))),
        setFailure,
      );
    }, [khata]),
  );
  if (failure) throw failure;

  return {
    counted,
    async note(productId, qty) {
      await noteTally(khata, productId, qty);
      setCounted((held) => new Map(held).set(productId, qty));
    },
    async forget(productId) {
      await forgetTally(khata, productId);
      setCounted((held) => new Map([...(held ?? [])].filter(([id]) => id !== productId)));
    },
  };
}
