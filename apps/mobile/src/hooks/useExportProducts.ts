import { useDevice, useKhata } from '@/providers/contexts';
import { exportProducts } from '@/services/export/exports';

export function useExportProducts(): () => Promise<void> {
  const khata = useKhata();
  const { sharer } = useDevice();
  return () => sharer.shareFile(exportProducts(khata));
}
