import type { Table } from '@jorakhata/domain/stock/import/layout';
import { type Plan, planImport } from '@jorakhata/domain/stock/import/plan';
import { useMemo, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { importProducts } from '@/services/stock/import/import-products';
import { useBooks } from '../useBooks';
import type { ImportFile } from './useImportFile';

interface ImportPlan {
  /** Absent until a column holds the names, and from the start of saving. */
  plan: Plan | undefined;
  replacesStock: boolean;
  setReplacesStock: (replaces: boolean) => void;
  /** From 0 to 1, once saving has begun. */
  progress: number | undefined;
  save: () => Promise<void>;
}

export function useImportPlan(file: ImportFile | undefined): ImportPlan {
  const { layout, reading } = file ?? {};
  const shop = useShop();
  const product = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const [progress, setProgress] = useState<number>();
  const isSaving = progress !== undefined;

  // Leave to replace stock is given for one sheet, and does not carry over to the next.
  const [trusted, setTrusted] = useState<Table>();
  const replacesStock = trusted !== undefined && trusted === layout?.table;

  const plan = useMemo(
    () =>
      reading && !isSaving ? planImport(reading, { product, stock }, replacesStock) : undefined,
    [reading, isSaving, product, stock, replacesStock],
  );

  return {
    plan,
    replacesStock,
    setReplacesStock: (replaces) => setTrusted(replaces ? layout?.table : undefined),
    progress,
    async save() {
      if (!reading) return;
      setProgress(0);
      try {
        await importProducts(shop, reading, { replacesStock, onProgress: setProgress });
      } catch (error) {
        setProgress(undefined);
        throw error;
      }
    },
  };
}
