import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportProducts } from '@/hooks/stock/useExportProducts';
import { Menu } from '../ui/Menu';

export function ProductsMenu({ hasProducts }: { hasProducts: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareProducts = useExportProducts();
  return (
    <Menu
      title={t('kit.tabs.products')}
      choices={[
        hasProducts && {
          icon: 'clipboard-outline',
          label: t('stock.take.title'),
          hint: t('stock.take.hint'),
          onPress: () => navigation.navigate('StockTake'),
        },
        hasProducts && {
          icon: 'cart-outline',
          label: t('stock.reorder.title'),
          onPress: () => navigation.navigate('Reorder'),
        },
        {
          icon: 'list-outline',
          label: t('stock.menu.starter'),
          onPress: () => navigation.navigate('StarterProducts'),
        },
        {
          icon: 'download-outline',
          label: t('stock.menu.import'),
          onPress: () => navigation.navigate('ImportProducts'),
        },
        hasProducts && {
          icon: 'share-outline',
          label: t('stock.menu.export'),
          onPress: shareProducts,
        },
        hasProducts && {
          icon: 'barcode-outline',
          label: t('stock.menu.labels'),
          onPress: () => navigation.navigate('Labels'),
        },
        hasProducts && {
          icon: 'storefront-outline',
          label: t('trade.publish.title'),
          onPress: () => navigation.navigate('PublishCatalog'),
        },
      ]}
    />
  );
}
