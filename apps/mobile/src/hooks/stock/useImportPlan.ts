import type { Table } from '@jorakhata/domain/stock/import/layout';
import type { ImportPlan, Replacing } from '@jorakhata/domain/stock/import/plan';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { importProducts, previewImport } from '@/services/stock/import/import-products';
import { useBooks } from '../useBooks';
import { useHistory } from '../useHistory';
import type { ImportFile } from './useImportFile';

interface ImportPlanState {
  /** Absent until the file has been read. */
  plan: ImportPlan | undefined;
  replacing: Replacing;
  setReplacing: (replacing: Replacing) => void;
  /** From 0 to 1, once saving has begun. */
  progress: number | undefined;
  save: () => Promise<void>;
}

const NOTHING: Replacing = {};

export function useImportPlan(file: ImportFile | undefined): ImportPlanState {
  const { name: fileName, layout, reading } = file ?? {};
  const shop = useShop();
  const product = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const [progress, setProgress] = useState<number>();
  const isSaving = progress !== undefined;

  // What to replace is chosen for one sheet, and resets when another is chosen.
  const [choice, setChoice] = useState<{ table?: Table; replacing: Replacing }>();
  const replacing = choice && choice.table === layout?.table ? choice.replacing : NOTHING;

  const previewed = useHistory(
    useCallback(
      async (books) => {
        if (!reading || isSaving) return undefined;
        return {
          reading,
          plan: await previewImport(books, { product, stock }, reading, replacing),
        };
      },
      [reading, isSaving, product, stock, replacing],
    ),
  );

  return {
    plan: isEqual(previewed?.reading, reading) ? previewed?.plan : undefined,
    replacing,
    setReplacing: (chosen) => setChoice({ table: layout?.table, replacing: chosen }),
    progress,
    async save() {
      if (!reading) return;
      setProgress(0);
      try {
        await importProducts(shop, reading, { fileName, replacing, onProgress: setProgress });
      } catch (error) {
        setProgress(undefined);
        throw error;
      }
    },
  };
}
