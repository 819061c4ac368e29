import { useDevice, useShop } from '@/providers/contexts';
import { exportProducts } from '@/services/account/export/exports';

export function useExportProducts(): () => Promise<void> {
  const shop = useShop();
  const { sharer } = useDevice();
  return () => sharer.shareFile(exportProducts(shop));
}
