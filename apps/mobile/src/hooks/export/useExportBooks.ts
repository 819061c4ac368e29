import { exportBooks } from '@/services/export/exports';
import { useShareWorkbook } from './useShareWorkbook';

export function useExportBooks(): () => Promise<void> {
  return useShareWorkbook(exportBooks);
}
