import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import { countProduct } from '@/services/stock/counts';
import { SideBySide } from '../forms/SideBySide';
import { Button } from '../ui/Button';
import { CountSheet } from './CountSheet';
import { WriteOffSheet } from './WriteOffSheet';

export function StockButtons({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [sheet, setSheet] = useState<'count' | 'writeOff'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <SideBySide>
        <Button
          look="outline"
          icon="remove-circle-outline"
          label={t('stock.adjust.action')}
          onPress={() => setSheet('writeOff')}
        />
        <Button
          icon="clipboard-outline"
          label={t('stock.count.action')}
          onPress={() => setSheet('count')}
        />
      </SideBySide>
      {sheet === 'writeOff' && <WriteOffSheet product={product} onClose={close} />}
      {sheet === 'count' && (
        <CountSheet
          product={product}
          submitLabel={t('kit.save')}
          onSubmit={(qty) => countProduct(shop, product.id, qty).then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
