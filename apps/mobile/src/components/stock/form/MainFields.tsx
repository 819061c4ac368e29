import { hasMoved } from '@jorakhata/domain/stock/level';
import { BASE_UNITS } from '@jorakhata/domain/stock/units';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useTypedPrices } from '@/hooks/stock/useTypedPrices';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { productsNamed } from '@/services/stock/product-search';
import { Panel } from '../../ui/Card';
import { Labelled } from '../../ui/Field';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SideBySide } from '../SideBySide';
import { UnitSuffix } from '../UnitSuffix';
import { WordField } from '../WordField';
import { BarcodesField } from './BarcodesField';
import { MarginNotice } from './MarginNotice';

interface MainFieldsProps {
  control: ProductControl;
  productId: string | undefined;
}

export function MainFields({ control, productId }: MainFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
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
        <SideBySide>
          <FormField
            control={control}
            name="salePricePaisa"
            kind="amount"
            label={t('stock.form.price')}
          />
          <FormField
            control={control}
            name="unitCostPaisa"
            kind="amount"
            label={t('stock.form.cost')}
            placeholder={level.costMilliPaisa === undefined ? t('stock.form.optional') : undefined}
          />
        </SideBySide>
        {whyRequired('unitCostPaisa')}
        <MarginNotice {...single} />
        {hasMoved(level) ? (
          <Labelled label={t('stock.form.unit')} hint={t('stock.form.unitFixed')}>
            <Text bold>{format.unit(single.unit)}</Text>
          </Labelled>
        ) : (
          <WordField
            control={control}
            name="unit"
            label={t('stock.form.unit')}
            ownLabel={t('stock.form.ownUnit')}
            words={BASE_UNITS}
            show={format.unit}
          />
        )}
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
        <Controller
          control={control}
          name="barcodes"
          render={({ field }) => (
            <BarcodesField productId={productId} value={field.value} onChange={field.onChange} />
          )}
        />
      </Panel>
    </>
  );
}
