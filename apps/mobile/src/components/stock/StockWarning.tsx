import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useShop } from '@/providers/contexts';
import { changeProduct } from '@/services/stock/products';
import { Notice } from '../ui/Notice';

/** What is amiss with a product, and the way to put it right. */
export function StockWarning({
  product,
  level,
}: {
  product: Product;
  level: StockLevel;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const [attempt] = useAttempt();

  if (product.archived) {
    const restore = (): void => attempt(() => changeProduct(shop, product.id, { archived: false }));
    return (
      <Notice
        tone="primary"
        icon="archive-outline"
        text={t('stock.page.archived')}
        action={{ label: t('stock.page.restore'), onPress: restore }}
      />
    );
  }
  if (!needsRestocking(product, level)) return null;
  return (
    <>
      <Notice
        tone={level.stockQty > 0 ? 'waiting' : 'away'}
        text={t(level.stockQty > 0 ? 'stock.status.low' : 'stock.status.out')}
        action={{ label: t('stock.reorder.title'), onPress: () => navigation.navigate('Reorder') }}
      />
      {level.stockQty < 0 && <Notice icon="help-circle-outline" text={t('stock.page.negative')} />}
    </>
  );
}
