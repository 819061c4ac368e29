import { dayOf } from '@jorakhata/domain/calendar';
import type { Product } from '@jorakhata/domain/stock/product';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { PhotoField } from '@/components/forms/PhotoField';
import { SaveButtons } from '@/components/forms/SaveButtons';
import { SideBySide } from '@/components/forms/SideBySide';
import { UnitSuffix } from '@/components/forms/UnitSuffix';
import { WordField } from '@/components/forms/WordField';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { BarcodesField } from '@/components/stock/BarcodesField';
import { DoubleProductNotice } from '@/components/stock/DoubleProductNotice';
import { MarginNotice } from '@/components/stock/MarginNotice';
import { PacksField } from '@/components/stock/PacksField';
import { PricingFields } from '@/components/stock/PricingFields';
import { ShelfLifeFields } from '@/components/stock/ShelfLifeFields';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { levelOf } from '@/database/selectors';
import {
  type CostQuestion,
  type ProductControl,
  useProductForm,
  useTypedPrices,
} from '@/hooks/stock/useProductForm';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { categoriesOnSale } from '@/services/stock/category-filter';

export function ProductFormScreen({
  route,
}: StaticScreenProps<
  { productId?: string; barcode?: string; name?: string } | undefined
>): ReactNode {
  const { productId, barcode, name } = route.params ?? {};
  const { t } = useTranslation();
  const product = useBooks((state) => state.product.get(productId ?? ''));

  if (productId && !product) return <MissingRecord title={t('stock.form.edit')} />;
  return (
    <ProductForm
      key={productId}
      product={product ?? { name, barcodes: barcode ? [barcode] : [] }}
    />
  );
}

function ProductForm({ product }: { product: Partial<Product> }): ReactNode {
  const { t } = useTranslation();
  const { control, costQuestion, ...saving } = useProductForm(product);
  const isNew = product.id === undefined;
  const [isExpanded, setExpanded] = useState(!isNew);

  return (
    <Screen
      title={t(isNew ? 'stock.form.new' : 'stock.form.edit')}
      footer={<SaveButtons isNew={isNew} {...saving} />}
    >
      <Body>
        <MainFields control={control} productId={product.id} />
        {isExpanded ? (
          <FurtherFields control={control} productId={product.id} />
        ) : (
          <Card>
            <Row
              title={t('stock.form.more')}
              subtitle={t('stock.form.moreHint')}
              trailing={<Icon name="chevron-down" ink="primary" />}
              onPress={() => setExpanded(true)}
            />
          </Card>
        )}
      </Body>
      {costQuestion && <CostChangeSheet {...costQuestion} />}
    </Screen>
  );
}

interface MainFieldsProps {
  control: ProductControl;
  productId: string | undefined;
}

function MainFields({ control, productId }: MainFieldsProps): ReactNode {
  const { t } = useTranslation();
  const baseUnit = useTypedPrices(control);
  const level = useBooks((state) => levelOf(state, productId ?? ''));
  const isAlertOff = useBooks((state) => state.product.get(productId ?? '')?.lowStockOff);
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
        <DoubleProductNotice control={control} productId={productId} />
        <PricingFields control={control} level={level}>
          {whyRequired('unitCostPaisa')}
          <MarginNotice {...baseUnit} />
        </PricingFields>
      </Panel>
      <Panel>
        <SideBySide>
          <FormField
            control={control}
            name="qty"
            kind="quantity"
            label={t('stock.form.stock')}
            trailing={<UnitSuffix unit={baseUnit.unit} />}
          />
          <FormField
            control={control}
            name="lowStockAt"
            kind="quantity"
            label={t('stock.form.lowStockAt')}
            placeholder={t(isAlertOff ? 'stock.level.off' : 'stock.level.automatic')}
            trailing={<UnitSuffix unit={baseUnit.unit} />}
          />
        </SideBySide>
        {whyRequired('qty')}
        <BarcodesField control={control} name="barcodes" productId={productId} />
      </Panel>
    </>
  );
}

const MOST_CATEGORIES = 20;

function FurtherFields({
  control,
  productId,
}: {
  control: ProductControl;
  productId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const categories = useBooks((state) => categoriesOnSale(state.product));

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
      <ShelfLifeFields control={control} productId={productId} />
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

/** Asks whether the cost that was typed before was wrong, or has changed since. */
function CostChangeSheet({ typed, unitCostPaisa, answer, dismiss }: CostQuestion): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const figures = {
    old: format.money(typed.unitCostPaisa),
    cost: format.money(unitCostPaisa),
    day: format.day(dayOf(typed.occurredAt), today),
  };
  return (
    <Sheet title={t('stock.costChange.title')} onClose={dismiss}>
      <Text ink="quiet">{t('stock.costChange.body', figures)}</Text>
      <Card>
        <ActionRow
          icon="swap-vertical"
          label={t('stock.costChange.changed')}
          hint={t('stock.costChange.changedHint', figures)}
          onPress={() => answer(false)}
        />
        <ActionRow
          icon="create-outline"
          tone="waiting"
          label={t('stock.costChange.wrong', figures)}
          hint={t('stock.costChange.wrongHint', figures)}
          onPress={() => answer(true)}
        />
      </Card>
    </Sheet>
  );
}
