import { orBlank } from '@jorakhata/domain/fields/typed';
import { hasBadCheckDigit, typedBarcode } from '@jorakhata/domain/stock/barcode/code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { explain } from '@/services/explain';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScanSheet } from './barcode/ScanSheet';

const codeSchema = orBlank(typedBarcode);

interface BarcodeFieldProps {
  label: string;
  productId: string | undefined;
  value: string;
  onChange: (value: string) => void;
  onRemove: () => void;
}

/** One barcode, typed or scanned. A doubtful or shared code is warned of and still saved. */
export function BarcodeField({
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
  const rival =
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
        error={error && explain(t, error)}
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
      {rival ? <Notice text={t('stock.barcode.shared', { name: rival.product.name })} /> : null}
      {isScanning && <ScanSheet onCode={onChange} onClose={() => setScanning(false)} />}
    </View>
  );
}
