import type { Pack } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { Row } from '../ui/Row';
import { packText } from './wording';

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
  const { pricePaisa, wholesalePricePaisa, barcodes } = pack;
  return (
    <Row
      title={packText(t, format, pack, unit)}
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
