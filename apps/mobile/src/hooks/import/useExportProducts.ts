import { exportProducts } from '@/services/export/exports';
import { useShareWorkbook } from '../export/useShareWorkbook';

export function useExportProducts(): () => Promise<void> {
  return useShareWorkbook(exportProducts);
}
