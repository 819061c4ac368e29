import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { ONE } from '@jorakhata/domain/money/quantity';
import { stockValueOf } from '@jorakhata/domain/stock/level';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeProduct } from '@/services/stock/products';
import { IconButton } from '../ui/IconButton';
import { Menu, type MenuChoice } from '../ui/Menu';

/** The buttons in the header of a product's page. */
export function ProductActions({ product, level }: ProductWithStock): ReactNode {
  const { id: productId, name, unit, archived } = product;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const format = useFormat();
  const confirm = useConfirm();

  function askAboutStock(): Promise<boolean> {
    const valuePaisa = stockValueOf(level);
    const stock =
      format.quantity(level.stockQty, unit) + (valuePaisa ? ` (${format.money(valuePaisa)})` : '');
    return confirm({
      title: t('stock.page.archiveAsk', { name }),
      body: t('stock.page.archiveBody', { stock }),
      yes: t('stock.page.archive'),
    });
  }

  async function toggleArchived(): Promise<void> {
    if (archived || level.stockQty <= 0 || (await askAboutStock()))
      await changeProduct(shop, productId, { archived: !archived });
  }

  const returning = (kind: GoodsReturn['kind'], contactId?: string): MenuChoice => ({
    icon: kind === 'saleReturn' ? 'return-down-forward' : 'return-up-back-outline',
    label: t(`stock.noBill.${kind}`),
    onPress: () =>
      navigation.navigate('ReturnWithoutBill', {
        kind,
        contactId,
        goods: [{ productId, qty: ONE, reason: 'returned' }],
      }),
  });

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
          returning('purchaseReturn', level.supplierIds?.[0]),
          returning('saleReturn'),
          {
            icon: 'archive-outline',
            label: t(archived ? 'stock.page.restore' : 'stock.page.archive'),
            hint: archived ? undefined : t('stock.page.archiveHint'),
            onPress: toggleArchived,
          },
        ]}
      />
    </View>
  );
}
