import { productDoubts } from '@jorakhata/domain/doubts';
import { productFormSchema } from '@jorakhata/domain/stock/forms';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { productFormValues } from '@/hooks/stock/useProductForm';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { addProduct } from '@/services/stock/products';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { DoubleProductNotice } from './DoubleProductNotice';
import { PricingFields } from './PricingFields';

interface QuickProductSheetProps {
  name?: string;
  barcode?: string;
  onSaved: (product: Product) => void;
  onClose: () => void;
}

/** Adds a product without leaving the work at hand. */
export function QuickProductSheet({
  name = '',
  barcode,
  onSaved,
  onClose,
}: QuickProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const blank = productFormValues(format, { name }, NO_STOCK);
  const { control, formState, handleSubmit } = useSchemaForm(productFormSchema, blank);
  const unit = useWatch({ control, name: 'unit' });
  const close = useCloseGuard(formState.isDirty, onClose);

  const save = handleSubmit(async (filled) => {
    if (!(await confirmFigures(productDoubts(filled)))) return;
    const { qty, unitCostPaisa, ...details } = filled;
    const barcodes = barcode ? [barcode] : [];
    onSaved(await addProduct(shop, { ...details, barcodes }, { qty, unitCostPaisa }));
  });

  return (
    <Sheet
      title={t('stock.form.new')}
      onClose={close}
      footer={<Button label={t('kit.save')} onPress={save} />}
    >
      {barcode ? <Notice tone="primary" icon="barcode-outline" text={barcode} /> : null}
      <Panel>
        <FormField
          control={control}
          name="name"
          label={t('stock.form.name')}
          autoFocus={name === ''}
        />
        <DoubleProductNotice control={control} />
        <PricingFields control={control} level={NO_STOCK} autoFocus={name !== ''} />
        <FormField
          control={control}
          name="qty"
          kind="quantity"
          label={t('stock.form.stockBefore')}
          placeholder={t('stock.form.optional')}
          trailing={<UnitSuffix unit={unit} />}
        />
      </Panel>
    </Sheet>
  );
}
