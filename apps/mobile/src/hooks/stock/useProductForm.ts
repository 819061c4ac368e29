import { dayOf } from '@jorakhata/domain/calendar';
import { productDoubts } from '@jorakhata/domain/doubts';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { MAX_QUANTITY } from '@jorakhata/domain/money/quantity';
import {
  type FilledProduct,
  productEditSchemaFor,
  productEditsOf,
  productFormSchema,
  type TypedProduct,
} from '@jorakhata/domain/stock/forms';
import { costOf, NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import { asFormPack, pricedPacks } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { DEFAULT_UNIT } from '@jorakhata/domain/stock/units';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { levelOf } from '@/database/selectors';
import type { Format } from '@/language/format';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { ownPriceDoubts } from '@/services/counter/buyers';
import { addProduct, changeProduct } from '@/services/stock/products';
import { lastTypedCostOf, type TypedCost } from '@/services/stock/typed-costs';
import { toast } from '../toast';
import { useBooks } from '../useBooks';
import { useConfirmFigures } from '../useConfirmFigures';
import { useFormat } from '../useFormat';
import { useLeaveGuard } from '../useLeaveGuard';
import { useOpened } from '../useOpened';
import { useSchemaForm } from '../useSchemaForm';

export type ProductControl = Control<TypedProduct, unknown, FilledProduct>;

/** Holds up a save that changes a cost at which goods may have moved. */
export interface CostQuestion {
  typed: TypedCost;
  unitCostPaisa: Paisa;
  answer: (wasCostWrong: boolean) => Promise<void>;
  dismiss: () => void;
}

interface ProductForm {
  control: ProductControl;
  costQuestion?: CostQuestion;
  isSaving: boolean;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

/** Edits the product if it has an id. Otherwise its fields prefill a new product. */
export function useProductForm(product: Partial<Product>): ProductForm {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id ?? ''));
  const original = useOpened(useBooks((state) => state.product.get(product.id ?? '')));
  const [opened] = useState(() => productFormValues(format, product, level));
  const [schema] = useState(() => productEditSchemaFor(opened));
  const { control, handleSubmit, formState, getValues, reset, setFocus } = useSchemaForm(
    schema,
    opened,
  );
  const leave = useLeaveGuard(formState.isDirty);
  const [costQuestion, setCostQuestion] = useState<CostQuestion>();

  const confirmFigures = useConfirmFigures();

  function isMeant(filled: FilledProduct): Promise<boolean> {
    const units = { unit: filled.unit, packs: pricedPacks(filled.packs, filled.salePricePaisa) };
    const { contact } = shop.books.state.getState();
    return confirmFigures([
      ...productDoubts(filled, schema.safeParse(opened).data),
      ...(original ? ownPriceDoubts(contact, original, { ...original, ...units }) : []),
    ]);
  }

  function add({ qty, unitCostPaisa, expiresOn, ...details }: FilledProduct): Promise<Product> {
    const packs = pricedPacks(details.packs, details.salePricePaisa);
    return addProduct(shop, { ...details, packs }, { qty, unitCostPaisa, expiresOn });
  }

  function finish({ name }: FilledProduct): void {
    toast.done(t('kit.saved', { name }));
    leave();
  }

  async function change(productId: string, filled: FilledProduct): Promise<void> {
    const { qty, unitCostPaisa, expiresOn, ...details } = productEditsOf(
      opened,
      getValues(),
      filled,
    );
    if (details.packs) details.packs = pricedPacks(details.packs, filled.salePricePaisa);

    const dismiss = (): void => setCostQuestion(undefined);
    async function answer(wasCostWrong: boolean): Promise<void> {
      const counted = { qty, unitCostPaisa, expiresOn, wasCostWrong };
      await changeProduct(shop, productId, details, counted, original);
      dismiss();
      finish(filled);
    }

    if (unitCostPaisa === undefined) return answer(false);
    const typed = await lastTypedCostOf(shop.books, productId);
    if (!typed || typed.unitCostPaisa === unitCostPaisa) return answer(false);
    if (typed.isUsed) return setCostQuestion({ typed, unitCostPaisa, answer, dismiss });
    // A slip that is caught the same day must not stay on record, where a late sale would take it.
    return answer(dayOf(typed.occurredAt) === shop.clock.today());
  }

  return {
    control,
    costQuestion,
    isSaving: formState.isSubmitting,
    save: handleSubmit(async (filled) => {
      if (!(await isMeant(filled))) return;
      if (product.id) return change(product.id, filled);
      await add(filled);
      finish(filled);
    }),
    saveAndAddAnother: handleSubmit(async (filled) => {
      if (!(await isMeant(filled))) return;
      // Similar goods are entered together, so the next product starts with the same settings.
      const { name, unit, category, published } = await add(filled);
      toast.done(t('kit.saved', { name }));
      setFocus('name');
      reset(productFormValues(format, { unit, category, published }, NO_STOCK), {
        keepFieldsRef: true,
      });
    }),
  };
}

export function productFormValues(
  format: Format,
  product: Partial<Product>,
  level: StockLevel,
): TypedProduct {
  // Stock can exceed the form's limit. Leave it blank then, so that other edits can be saved.
  const showsStock = level.isTracked && Math.abs(level.stockQty) <= MAX_QUANTITY;
  return {
    name: product.name ?? '',
    salePricePaisa: format.moneyAsTyped(product.salePricePaisa),
    unitCostPaisa: format.moneyAsTyped(costOf(level)),
    unit: product.unit ?? DEFAULT_UNIT,
    qty: showsStock ? format.quantity(level.stockQty) : '',
    lowStockAt: product.lowStockAt === undefined ? '' : format.quantity(product.lowStockAt),
    barcodes: product.barcodes?.length ? product.barcodes : [''],
    packs: product.packs?.map((pack) => asFormPack(pack, product.salePricePaisa)) ?? [],
    hasExpiry: product.hasExpiry,
    shelfLifeDays: format.digits(product.shelfLifeDays ?? ''),
    expiresOn: '',
    category: product.category ?? '',
    photoId: product.photoId ?? '',
    wholesalePricePaisa: format.moneyAsTyped(product.wholesalePricePaisa),
    published: product.published ?? false,
  };
}

export interface TypedPrices {
  unit: string;
  pricePaisa: Paisa | undefined;
  costPaisa: Paisa | undefined;
}

/** The product form's price and cost of one unit, as far as they can be read yet. */
export function useTypedPrices(control: ProductControl): TypedPrices {
  const [unit, price, cost] = useWatch({
    control,
    name: ['unit', 'salePricePaisa', 'unitCostPaisa'],
  });
  const { salePricePaisa, unitCostPaisa } = productFormSchema.shape;
  return {
    unit,
    pricePaisa: salePricePaisa.safeParse(price).data,
    costPaisa: unitCostPaisa.safeParse(cost).data,
  };
}
