import type { Pack } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { Row } from '../../ui/Row';

export function PackRow({
  pack,
  unit,
  onPress,
}: {
  pack: Pack;
  unit: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, factor, pricePaisa, wholesalePricePaisa, barcodes } = pack;
  return (
    <Row
      title={t('stock.pack.of', { pack: format.unit(name), holds: format.quantity(factor, unit) })}
      subtitle={dotted(
        wholesalePricePaisa !== undefined &&
          t('counter.wholesale', { price: format.money(wholesalePricePaisa) }),
        ...barcodes,
      )}
      value={format.money(pricePaisa)}
      onPress={onPress}
    />
  );
}
