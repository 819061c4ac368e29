import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ExpiryField } from './ExpiryField';

interface ShelfLifeFieldsProps {
  control: ProductControl;
  productId: string | undefined;
}

/** The product form's switch for expiry dates, with the usual shelf life and the date of undated stock. */
export function ShelfLifeFields({ control, productId = '' }: ShelfLifeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: hasExpiry = false, onChange: setHasExpiry } = useController({
    control,
    name: 'hasExpiry',
  }).field;
  const { value: expiresOn, onChange: setExpiresOn } = useController({
    control,
    name: 'expiresOn',
  }).field;
  const { onChange: setShelfLife } = useController({ control, name: 'shelfLifeDays' }).field;
  const hasStock = useWatch({ control, name: 'qty' }) !== '';
  const isDated = useBooks(({ stock }) => stock.get(productId)?.batches !== undefined);

  function turn(isOn: boolean): void {
    setHasExpiry(isOn);
    setShelfLife('');
    setExpiresOn('');
  }

  return (
    <Card>
      <Toggle
        label={t('stock.expiry.has')}
        hint={t('stock.expiry.hasHint')}
        value={hasExpiry}
        onChange={turn}
      />
      {hasExpiry && (
        <Panel>
          <FormField
            control={control}
            name="shelfLifeDays"
            kind="digits"
            label={t('stock.expiry.shelfLife')}
            hint={t('stock.expiry.shelfLifeHint')}
            placeholder={t('stock.form.optional')}
            trailing={
              <Text size="small" ink="quiet">
                {t('stock.expiry.days')}
              </Text>
            }
          />
          {hasStock && !isDated && (
            <ExpiryField
              value={expiresOn || undefined}
              hint={t('stock.expiry.countHint')}
              onChange={(day = '') => setExpiresOn(day)}
            />
          )}
        </Panel>
      )}
    </Card>
  );
}
