import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useDevice, useShop } from '@/providers/contexts';
import { LABELS_PER_PAGE } from '@/services/stock/barcode/label-sheet';
import { MAX_LABELS, prepareLabels } from '@/services/stock/barcode/labels';
import type { ProductMatch } from '@/services/stock/barcode/product-codes';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Labelled } from '../../ui/Field';

const COPIES = [1, 4, 8, 20, LABELS_PER_PAGE];

export function PrintBar({ goods }: { goods: readonly ProductMatch[] }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { sharer } = useDevice();
  const format = useFormat();
  const [copies, setCopies] = useState(1);
  const count = goods.length * copies;
  const isTooMany = count > MAX_LABELS;
  return (
    <>
      <Labelled
        label={t('stock.scanner.copies')}
        error={isTooMany ? t('stock.scanner.tooManyLabels', { count: MAX_LABELS }) : undefined}
      >
        <Chips
          label={t('stock.scanner.copies')}
          value={copies}
          onChange={setCopies}
          options={COPIES.map((value) => ({ value, label: format.digits(value) }))}
        />
      </Labelled>
      <Button
        icon="print-outline"
        label={count === 0 ? t('stock.scanner.chooseToPrint') : t('stock.scanner.print', { count })}
        disabled={count === 0 || isTooMany}
        onPress={async () => sharer.print(await prepareLabels(shop, goods, { copies, format }))}
      />
    </>
  );
}
