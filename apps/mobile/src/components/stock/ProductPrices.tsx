import { costOf, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { Card } from '../ui/Card';
import { FigureRow, Row } from '../ui/Row';
import { ProductTile } from './ProductTile';
import { packText } from './wording';

export function ProductPrices({
  product,
  level,
}: {
  product: Product;
  level: StockLevel;
}): ReactNode {
  const { unit, packs, salePricePaisa, wholesalePricePaisa } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const costPaisa = costOf(level);
  return (
    <Card>
      <Row
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={dotted(...product.barcodes) || t('stock.barcode.none')}
      />
      <FigureRow label={t('stock.form.price')} value={format.rate(salePricePaisa, unit)} />
      {packs.map((pack) => (
        <FigureRow
          key={pack.name}
          label={packText(t, format, pack, unit)}
          value={format.money(pack.pricePaisa)}
        />
      ))}
      {wholesalePricePaisa !== undefined && (
        <FigureRow
          label={t('stock.form.wholesale')}
          value={format.rate(wholesalePricePaisa, unit)}
        />
      )}
      <FigureRow
        label={t('stock.page.averageCost')}
        value={costPaisa === undefined ? t('stock.page.unknown') : format.rate(costPaisa, unit)}
        ink={costPaisa === undefined ? 'waiting' : 'ink'}
      />
    </Card>
  );
}
