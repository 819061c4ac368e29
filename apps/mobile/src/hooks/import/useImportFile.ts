import { bestLayout, type Layout, layoutOf, type Table } from '@jorakhata/domain/import/layout';
import { UnusableFile } from '@jorakhata/domain/import/problems';
import { useState } from 'react';
import { useDevice } from '@/providers/contexts';
import { readTables } from '@/services/import/read-file';

/** While it is being read, a file has neither a layout nor a refusal. */
interface ImportFile {
  name: string;
  tables: readonly Table[];
  layout?: Layout;
  refusal?: UnusableFile;
}

interface ImportFileState {
  file: ImportFile | undefined;
  pick: () => Promise<void>;
  /** Gives the reason if the sheet cannot be used, and then keeps the present one. */
  chooseTable: (table: Table) => UnusableFile | undefined;
  setLayout: (layout: Layout) => void;
}

export function useImportFile(): ImportFileState {
  const device = useDevice();
  const [file, setFile] = useState<ImportFile>();
  const setLayout = (layout: Layout): void => setFile((held) => held && { ...held, layout });

  return {
    file,
    setLayout,

    async pick() {
      const picked = await device.pickFile();
      if (!picked) return;
      const { name } = picked;
      setFile({ name, tables: [] });
      try {
        const tables = await readTables(picked);
        setFile({ name, tables, layout: bestLayout(tables) });
      } catch (error) {
        const isRefusal = error instanceof UnusableFile;
        setFile(isRefusal ? { name, tables: [], refusal: error } : undefined);
        if (!isRefusal) throw error;
      }
    },

    chooseTable(table) {
      try {
        setLayout(layoutOf(table));
        return undefined;
      } catch (error) {
        if (error instanceof UnusableFile) return error;
        throw error;
      }
    },
  };
}
