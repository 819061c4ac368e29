import {
  bestLayout,
  type Layout,
  layoutOf,
  type Table,
} from '@jorakhata/domain/stock/import/layout';
import { UnusableFile } from '@jorakhata/domain/stock/import/problems';
import type { ParsedTable } from '@jorakhata/domain/stock/import/read-table';
import { useState } from 'react';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { refusalText } from '@/services/stock/import/problem-text';
import { readTableInBatches, readTables } from '@/services/stock/import/read-file';
import { toast } from '../toast';

export interface ImportFile {
  name: string;
  tables: readonly Table[];
  /** From 0 to 1, while it is being read. */
  progress?: number;
  layout?: Layout;
  /** Absent until a column holds the names, and no column is unclear. */
  reading?: ParsedTable;
  refusal?: string;
}

interface ImportFileState {
  file: ImportFile | undefined;
  pick: () => Promise<void>;
  /** If the sheet cannot be used, shows why and keeps the current one. */
  chooseTable: (table: Table) => Promise<void>;
  setLayout: (layout: Layout) => Promise<void>;
}

/** An animation callback runs before its frame is drawn, so wait for a second one. */
function frameDrawn(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

export function useImportFile(): ImportFileState {
  const { t } = useTranslation();
  const device = useDevice();
  const [file, setFile] = useState<ImportFile>();

  async function show({ name, tables }: ImportFile, layout: Layout): Promise<void> {
    const reading =
      layout.roles.includes('name') && layout.unclearColumn === undefined
        ? await readTableInBatches(layout, (progress) => setFile({ name, tables, progress }))
        : undefined;
    setFile({ name, tables, layout, reading });
  }

  return {
    file,

    async pick() {
      const picked = await device.pickFile();
      if (!picked) return;
      const { name } = picked;
      setFile({ name, tables: [], progress: 0 });
      await frameDrawn();
      try {
        const tables = await readTables(picked);
        await show({ name, tables }, bestLayout(tables));
      } catch (error) {
        const isRefusal = error instanceof UnusableFile;
        setFile(isRefusal ? { name, tables: [], refusal: refusalText(t, error) } : undefined);
        if (!isRefusal) throw error;
      }
    },

    async chooseTable(table) {
      try {
        if (file) await show(file, layoutOf(table));
      } catch (error) {
        if (!(error instanceof UnusableFile)) throw error;
        toast.problem(refusalText(t, error));
      }
    },

    async setLayout(layout) {
      if (file && layout !== file.layout) await show(file, layout);
    },
  };
}
