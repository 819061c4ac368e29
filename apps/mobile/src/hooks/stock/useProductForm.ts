import {
  editsOf,
  type FilledProduct,
  formSchemaFor,
  type TypedProduct,
} from '@jorakhata/domain/stock/forms';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import { addProduct, changeProduct } from '@/services/stock/products';
import { toast } from '../toast';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';
import { asTyped } from './typed-product';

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
  const shop = useShop();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id ?? ''));
  const [opened] = useState(() => asTyped(format, product, level));
  const [schema] = useState(() => formSchemaFor(opened));
  const { control, handleSubmit, formState, getFieldState, getValues, reset, setFocus } =
    useSchemaForm(schema, opened);
  const leave = useLeaveGuard(formState.isDirty);

  function add({ qty, unitCostPaisa, ...details }: FilledProduct): Promise<Product> {
    return addProduct(shop, details, { qty, unitCostPaisa });
  }

  function change(productId: string, filled: FilledProduct): Promise<void> {
    const { qty, unitCostPaisa, ...details } = editsOf(opened, getValues(), filled);
    // A pack that the user set back to its old price stays there, whatever its units now cost.
    if (getFieldState('packs').isTouched) details.packs = filled.packs;
    return changeProduct(shop, productId, details, { qty, unitCostPaisa });
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    save: handleSubmit(async (filled) => {
      await (product.id ? change(product.id, filled) : add(filled));
      toast.done(t('kit.saved', { name: filled.name }));
      leave();
    }),
    saveAndAddAnother: handleSubmit(async (filled) => {
      // Goods are entered shelf by shelf, so the next is likely of the same kind.
      const { name, unit, category, published } = await add(filled);
      toast.done(t('kit.saved', { name }));
      setFocus('name');
      reset(asTyped(format, { unit, category, published }, NO_STOCK), { keepFieldsRef: true });
    }),
  };
}
