import { type CostChange, priceKeepingMargin } from '@jorakhata/domain/counter/cost-change';
import { salePricesFormSchema } from '@jorakhata/domain/counter/forms';
import { measuresOf } from '@jorakhata/domain/counter/line';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { changeSalePrices } from '@/services/counter/sale-prices';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { costChangeText } from './wording';

interface SalePriceSheetProps {
  product: Product;
  change: CostChange;
  onSaved: () => void;
  onClose: () => void;
}

/** Offers sale prices that keep the margin after a change of cost. */
export function SalePriceSheet({
  product,
  change,
  onSaved,
  onClose,
}: SalePriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const format = useFormat();
  const measures = measuresOf(product);
  const { control, handleSubmit } = useSchemaForm(salePricesFormSchema, {
    prices: measures.map(({ pricePaisa }) =>
      format.moneyAsTyped(priceKeepingMargin(pricePaisa, change)),
    ),
  });

  const save = handleSubmit(async ({ prices }) => {
    await changeSalePrices(khata, product.id, prices);
    onSaved();
    toast.done(t('counter.priceSaved'));
  });

  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={<Button label={t('counter.savePrice')} onPress={save} />}
    >
      <View>
        <Text bold>{costChangeText(t, format, change, product.unit)}</Text>
        <Text ink="quiet">{t('counter.keepMargin')}</Text>
      </View>
      {measures.map(({ name, pricePaisa }, index) => (
        <FormField
          key={index}
          control={control}
          name={`prices.${index}`}
          kind="amount"
          selectTextOnFocus
          label={t('counter.priceOf', { unit: format.unit(name) })}
          hint={t('counter.priceNow', { price: format.money(pricePaisa) })}
        />
      ))}
    </Sheet>
  );
}
