import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { type ProductMatch, sizeKey } from '@/services/stock/barcode/product-codes';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ProductTile } from '../ProductTile';

interface MatchListProps {
  matches: readonly ProductMatch[];
  onPick: (match: ProductMatch) => void;
}

/** Products and packs to choose between, told apart by size and price. */
export function MatchList({ matches, onPick }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {matches.map(({ product, pack }) => (
        <Row
          key={sizeKey({ product, pack })}
          leading={<ProductTile product={product} />}
          title={product.name}
          subtitle={
            pack
              ? t('stock.scanner.packOf', {
                  pack: format.unit(pack.name),
                  contents: format.quantity(pack.factor, product.unit),
                })
              : t('stock.scanner.single', { unit: format.unit(product.unit) })
          }
          value={format.money(pack?.pricePaisa ?? product.salePricePaisa)}
          onPress={() => onPick({ product, pack })}
        />
      ))}
    </Card>
  );
}
