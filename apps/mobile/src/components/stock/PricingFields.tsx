import { hasMoved, type StockLevel } from '@jorakhata/domain/stock/level';
import { BASE_UNITS } from '@jorakhata/domain/stock/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { SideBySide } from '../forms/SideBySide';
import { WordField } from '../forms/WordField';
import { Labelled } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

interface PricingFieldsProps {
  control: ProductControl;
  level: StockLevel;
  autoFocus?: boolean;
  /** Notices under the price and the cost. */
  children?: ReactNode;
}

/** What one unit sells for and costs, and what that unit is. */
export function PricingFields({
  control,
  level,
  autoFocus,
  children,
}: PricingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useWatch({ control, name: 'unit' });

  return (
    <>
      <SideBySide>
        <FormField
          control={control}
          name="salePricePaisa"
          kind="amount"
          label={t('stock.form.price')}
          autoFocus={autoFocus}
        />
        <FormField
          control={control}
          name="unitCostPaisa"
          kind="amount"
          label={t('stock.form.cost')}
          placeholder={level.costMilliPaisa === undefined ? t('stock.form.optional') : undefined}
        />
      </SideBySide>
      {children}
      {hasMoved(level) ? (
        <Labelled label={t('stock.form.unit')} hint={t('stock.form.unitFixed')}>
          <Text bold>{format.unit(unit)}</Text>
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
    </>
  );
}
