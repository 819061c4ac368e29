import { orBlank } from '@jorakhata/domain/fields/typed';
import { hasBadCheckDigit, typedBarcode } from '@jorakhata/domain/stock/barcode/code';
import { MAX_BARCODES } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { newInStoreCode } from '@/services/stock/barcode/assign-code';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import type { FieldBinding } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScanSheet } from './barcode/ScanSheet';

/** The form's value is one string per input, and always has at least one. */
export function BarcodesField<Values extends FieldValues, Saved>({
  productId,
  ...bound
}: FieldBinding<Values, Saved, string[]> & { productId: string | undefined }): ReactNode {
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
            onChange(value.map((other, index) => (index === place ? typed : other)))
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

const codeSchema = orBlank(typedBarcode);

interface BarcodeFieldProps {
  label: string;
  productId: string | undefined;
  value: string;
  onChange: (value: string) => void;
  onRemove: () => void;
}

/** One barcode, typed or scanned. A doubtful or shared code is warned of and still saved. */
function BarcodeField({
  label,
  productId,
  value,
  onChange,
  onRemove,
}: BarcodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const products = useBooks((state) => state.product);
  const [isScanning, setScanning] = useState(false);
  const { data: code, error } = codeSchema.safeParse(value);
  const duplicate =
    code && productsWithCode(products, code).find(({ product }) => product.id !== productId);

  return (
    <View className="gap-2">
      <Field
        label={label}
        placeholder={t('stock.form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        error={error && explainError(t, error)}
        trailing={
          <View className="-mr-2">
            {value === '' ? (
              <IconButton
                icon="barcode-outline"
                label={t('stock.scanner.title')}
                onPress={() => setScanning(true)}
              />
            ) : (
              <IconButton icon="close" label={t('stock.barcode.remove')} onPress={onRemove} />
            )}
          </View>
        }
      />
      {hasBadCheckDigit(value) && <Notice text={t('stock.barcode.badCheckDigit')} />}
      {duplicate ? (
        <Notice text={t('stock.barcode.shared', { name: duplicate.product.name })} />
      ) : null}
      {isScanning && <ScanSheet onCode={onChange} onClose={() => setScanning(false)} />}
    </View>
  );
}
