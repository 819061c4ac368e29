import { categoriesOf } from '@jorakhata/domain/stock/categories';
import { type ReactNode, useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useBooks } from '@/hooks/useBooks';
import { searchProducts } from '@/services/stock/product-search';
import { PhotoField } from '../forms/PhotoField';
import { WordField } from '../forms/WordField';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Toggle } from '../ui/Toggle';
import { PacksField } from './PacksField';

const MOST_CATEGORIES = 20;

export function FurtherFields({
  control,
  productId,
}: {
  control: ProductControl;
  productId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const products = useBooks((state) => state.product);
  const categories = useMemo(() => categoriesOf(searchProducts(products, '')), [products]);

  return (
    <>
      <PacksField control={control} productId={productId} />
      <Panel>
        <WordField
          control={control}
          name="category"
          label={t('stock.form.category')}
          ownChip={t('stock.form.newCategory')}
          ownLabel={t('stock.form.ownCategory')}
          words={['', ...categories.slice(0, MOST_CATEGORIES).map(({ name }) => name)]}
          show={(word) => word || t('stock.form.noCategory')}
        />
        <PhotoField control={control} name="photoId" />
        <FormField
          control={control}
          name="wholesalePricePaisa"
          kind="amount"
          label={t('stock.form.wholesale')}
          hint={t('stock.form.wholesaleHint')}
          placeholder={t('stock.form.optional')}
        />
      </Panel>
      <Card>
        <Controller
          control={control}
          name="published"
          render={({ field }) => (
            <Toggle
              label={t('stock.form.published')}
              hint={t('stock.form.publishedHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </>
  );
}
