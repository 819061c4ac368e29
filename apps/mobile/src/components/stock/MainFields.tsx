import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useTypedPrices } from '@/hooks/stock/useTypedPrices';
import { useBooks } from '@/hooks/useBooks';
import { productsNamed } from '@/services/stock/product-search';
import { SideBySide } from '../forms/SideBySide';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { BarcodesField } from './BarcodesField';
import { MarginNotice } from './MarginNotice';
import { PricingFields } from './PricingFields';

interface MainFieldsProps {
  control: ProductControl;
  productId: string | undefined;
}

export function MainFields({ control, productId }: MainFieldsProps): ReactNode {
  const { t } = useTranslation();
  const single = useTypedPrices(control);
  const name = useWatch({ control, name: 'name' });
  const hasNamesake = useBooks((state) =>
    productsNamed(state.product, name).some(({ id }) => id !== productId),
  );
  const level = useBooks((state) => levelOf(state, productId ?? ''));
  const { errors } = useFormState({ control, name: ['unitCostPaisa', 'qty'] });
  const whyRequired = (field: 'unitCostPaisa' | 'qty'): ReactNode =>
    errors[field]?.message === 'required' && <Notice text={t('stock.form.staysKnown')} />;

  return (
    <>
      <Panel>
        <FormField
          control={control}
          name="name"
          label={t('stock.form.name')}
          autoFocus={!productId}
        />
        {hasNamesake && <Notice text={t('stock.form.sameName')} />}
        <PricingFields control={control} level={level}>
          {whyRequired('unitCostPaisa')}
          <MarginNotice {...single} />
        </PricingFields>
      </Panel>
      <Panel>
        <SideBySide>
          <FormField
            control={control}
            name="qty"
            kind="quantity"
            label={t('stock.form.stock')}
            trailing={<UnitSuffix unit={single.unit} />}
          />
          <FormField
            control={control}
            name="lowStockAt"
            kind="quantity"
            label={t('stock.form.lowStockAt')}
            trailing={<UnitSuffix unit={single.unit} />}
          />
        </SideBySide>
        {whyRequired('qty')}
        <BarcodesField control={control} name="barcodes" productId={productId} />
      </Panel>
    </>
  );
}
