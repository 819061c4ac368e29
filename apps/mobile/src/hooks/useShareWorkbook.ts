import { useDevice, useKhata } from '@/providers/contexts';
import type { ExportedFile } from '@/services/export/exports';
import { WORKBOOK_TYPE } from '@/services/export/workbook';
import type { Khata } from '@/services/khata';

/** Gives a function that builds the workbook and opens the share sheet with it. */
export function useShareWorkbook(
  build: (khata: Khata) => Promise<ExportedFile>,
): () => Promise<void> {
  const khata = useKhata();
  const { sharer } = useDevice();
  return async () => {
    const { name, bytes } = await build(khata);
    await sharer.shareFile(name, WORKBOOK_TYPE, bytes);
  };
}
