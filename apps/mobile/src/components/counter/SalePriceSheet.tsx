import {
  type CostChange,
  priceKeepingMargin,
  salePricesOf,
} from '@jorakhata/domain/counter/cost-change';
import { salePricesFormSchema } from '@jorakhata/domain/counter/forms';
import { priceDoubts } from '@jorakhata/domain/doubts';
import { lineTotal } from '@jorakhata/domain/money/arithmetic';
import { ONE } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from '@/hooks/toast';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeSalePrices } from '@/services/stock/products';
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
  const shop = useShop();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const current = salePricesOf(product);
  const { control, handleSubmit, formState } = useSchemaForm(salePricesFormSchema, {
    prices: current.map(({ pricePaisa }) =>
      format.moneyAsTyped(priceKeepingMargin(pricePaisa, change)),
    ),
  });
  const close = useCloseGuard(formState.isDirty, onClose);

  const save = handleSubmit(async ({ prices }) => {
    const changed = current.map((price, index) => ({
      ...price,
      pricePaisa: prices[index] ?? price.pricePaisa,
    }));
    const doubts = current.flatMap(({ unit, pricePaisa }, index) =>
      priceDoubts({ name: product.name, unit }, prices[index] || undefined, {
        usualPaisa: pricePaisa,
        costPaisa: lineTotal(
          product.packs.find(({ name }) => name === unit)?.factor ?? ONE,
          change.toPaisa,
        ),
      }),
    );
    if (!(await confirmFigures(doubts))) return;
    await changeSalePrices(shop, product.id, changed);
    onSaved();
    toast.done(t('counter.priceSaved'));
  });

  return (
    <Sheet
      title={product.name}
      onClose={close}
      footer={<Button label={t('counter.savePrice')} onPress={save} />}
    >
      <View>
        <Text bold>{costChangeText(t, format, change, product.unit)}</Text>
        <Text ink="quiet">{t('counter.keepMargin')}</Text>
      </View>
      {current.map(({ unit, isWholesale, pricePaisa }, index) => (
        <FormField
          key={index}
          control={control}
          name={`prices.${index}`}
          kind="amount"
          selectTextOnFocus
          label={t(isWholesale ? 'counter.wholesaleOf' : 'counter.priceOf', {
            unit: format.unit(unit),
          })}
          hint={t('counter.priceNow', { price: format.money(pricePaisa) })}
        />
      ))}
    </Sheet>
  );
}
