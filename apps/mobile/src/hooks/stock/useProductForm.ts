import { MAX_QUANTITY } from '@jorakhata/domain/money/quantity';
import {
  editsOf,
  type FilledProduct,
  formSchemaFor,
  type TypedProduct,
} from '@jorakhata/domain/stock/forms';
import { costOf, NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { DEFAULT_UNIT } from '@jorakhata/domain/stock/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import type { Format } from '@/language/format';
import { useKhata } from '@/providers/contexts';
import { addProduct, changeProduct } from '@/services/stock/products';
import { toast } from '../toast';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

export type ProductControl = Control<TypedProduct, unknown, FilledProduct>;

interface ProductForm {
  control: ProductControl;
  isSaving: boolean;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

/** Edits the product if it has an id. Otherwise what it holds starts a new one. */
export function useProductForm(product: Partial<Product>): ProductForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const khata = useKhata();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id ?? ''));
  const [opened] = useState(() => asTyped(format, product, level));
  const [schema] = useState(() => formSchemaFor(opened));
  const { control, handleSubmit, formState, getFieldState, getValues, reset, setFocus } =
    useSchemaForm(schema, opened);
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function add({ qty, unitCostPaisa, ...details }: FilledProduct): Promise<Product> {
    return addProduct(khata, details, { qty, unitCostPaisa });
  }

  function change(productId: string, filled: FilledProduct): Promise<void> {
    const { qty, unitCostPaisa, ...details } = editsOf(opened, getValues(), filled);
    // A pack that the user set back to its old price stays there, whatever its units now cost.
    if (getFieldState('packs').isTouched) details.packs = filled.packs;
    return changeProduct(khata, productId, details, { qty, unitCostPaisa });
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    save: handleSubmit(async (filled) => {
      await (product.id ? change(product.id, filled) : add(filled));
      toast.done(t('stock.form.saved', { name: filled.name }));
      allowLeaving();
      navigation.goBack();
    }),
    saveAndAddAnother: handleSubmit(async (filled) => {
      // Goods are entered shelf by shelf, so the next is likely of the same kind.
      const { name, unit, category, published } = await add(filled);
      toast.done(t('stock.form.saved', { name }));
      setFocus('name');
      reset(asTyped(format, { unit, category, published }, NO_STOCK), { keepFieldsRef: true });
    }),
  };
}

function asTyped(format: Format, product: Partial<Product>, level: StockLevel): TypedProduct {
  // Purchases can add up to more than may be typed, which must not stop other edits.
  const showsStock = level.isTracked && Math.abs(level.stockQty) <= MAX_QUANTITY;
  return {
    name: product.name ?? '',
    salePricePaisa: format.moneyAsTyped(product.salePricePaisa),
    unitCostPaisa: format.moneyAsTyped(costOf(level)),
    unit: product.unit ?? DEFAULT_UNIT,
    qty: showsStock ? format.quantity(level.stockQty) : '',
    lowStockAt: product.lowStockAt === undefined ? '' : format.quantity(product.lowStockAt),
    barcodes: product.barcodes?.length ? product.barcodes : [''],
    packs: product.packs ?? [],
    category: product.category ?? '',
    photoId: product.photoId ?? '',
    wholesalePricePaisa: format.moneyAsTyped(product.wholesalePricePaisa),
    published: product.published ?? false,
  };
}
