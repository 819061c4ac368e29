import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '@/providers/contexts';
import { publishProducts } from '@/services/trade/publishing';
import { Button } from '../ui/Button';

/** Adds or removes all that the search and the filter have left in the list. */
export function BulkButtons({ products }: { products: readonly Product[] }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <View className="flex-row gap-2">
      {[true, false].map((isIn) => {
        const ids = products.filter(({ published }) => published !== isIn).map(({ id }) => id);
        return (
          ids.length > 0 && (
            <Button
              key={String(isIn)}
              look={isIn ? 'tinted' : 'outline'}
              shape="compact"
              className="flex-1"
              label={t(isIn ? 'trade.publish.addAll' : 'trade.publish.removeAll', {
                count: ids.length,
              })}
              onPress={() => publishProducts(shop, ids, isIn)}
            />
          )
        );
      })}
    </View>
  );
}
