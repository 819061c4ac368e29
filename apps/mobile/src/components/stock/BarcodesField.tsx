import { MAX_BARCODES } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '@/providers/contexts';
import { newInStoreCode } from '@/services/stock/barcode/in-store-codes';
import { Button } from '../ui/Button';
import type { Bound } from '../ui/FormField';
import { BarcodeField } from './BarcodeField';

/** The form holds one text per box, and never none. */
export function BarcodesField<Values extends FieldValues, Saved>({
  productId,
  ...bound
}: Bound<Values, Saved, string[]> & { productId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { field } = useController(bound);
  const { onChange } = field;
  const value: readonly string[] = field.value;
  return (
    <View className="gap-2">
      {value.map((code, place) => (
        <BarcodeField
          key={place}
          label={
            place === 0 ? t('stock.barcode.first') : t('stock.barcode.nth', { place: place + 1 })
          }
          productId={productId}
          value={code}
          onChange={(typed) =>
            onChange(value.map((held, index) => (index === place ? typed : held)))
          }
          onRemove={() =>
            onChange(value.length > 1 ? value.filter((_, index) => index !== place) : [''])
          }
        />
      ))}
      {value.join('') === '' && (
        <Button
          look="plain"
          shape="compact"
          icon="pricetag-outline"
          label={t('stock.barcode.make')}
          onPress={async () => onChange([await newInStoreCode(shop)])}
        />
      )}
      {!value.includes('') && value.length < MAX_BARCODES && (
        <Button
          look="plain"
          shape="compact"
          icon="add"
          label={t('stock.barcode.add')}
          onPress={() => onChange([...value, ''])}
        />
      )}
    </View>
  );
}
