import type { Product } from '@jorakhata/domain/stock/product';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '@/providers/contexts';
import { changeProduct } from '@/services/stock/products';
import { IconButton } from '../ui/IconButton';
import { Menu } from '../ui/Menu';

export function ProductActions({ product }: { product: Product }): ReactNode {
  const { id: productId, name, archived } = product;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  return (
    <View className="flex-row gap-2">
      <IconButton
        look="header"
        icon="create-outline"
        label={t('stock.form.edit')}
        onPress={() => navigation.navigate('ProductForm', { productId })}
      />
      <Menu
        title={name}
        choices={[
          !archived && {
            icon: 'barcode-outline',
            label: t('stock.menu.labels'),
            onPress: () => navigation.navigate('Labels', { productId }),
          },
          {
            icon: 'archive-outline',
            label: t(archived ? 'stock.page.restore' : 'stock.page.archive'),
            hint: archived ? undefined : t('stock.page.archiveHint'),
            onPress: () => changeProduct(shop, productId, { archived: !archived }),
          },
        ]}
      />
    </View>
  );
}
