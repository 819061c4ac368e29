import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { lineFormSchema } from '@jorakhata/domain/counter/forms';
import {
  inMeasure,
  isAmountOnly,
  type Measure,
  measuresOf,
  type ProductWithStock,
  usualPrice,
} from '@jorakhata/domain/counter/line';
import {
  canTotalSetQty,
  derivedFigure,
  type LineFigures,
  parseLineFigures,
  quickQuantities,
} from '@jorakhata/domain/counter/line-figures';
import { type ReactNode, useRef, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';
import type { z } from 'zod';
import { useProductWithStock } from '@/hooks/counter/useProductWithStock';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

interface LineSheetProps {
  kind: Cart['kind'];
  line: CartLine;
  /** A quantity of zero removes the line. */
  onDone: (line: CartLine) => void;
  onClose: () => void;
}

export function LineSheet({ kind, line, onDone, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stocked = useProductWithStock(line.productId);
  const form = useLineForm(kind, line, stocked, onDone);
  const { control, unit, figures, enter } = form;
  const close = useCloseGuard(form.isDirty, onClose);
  const measures = stocked ? measuresOf(stocked.product) : [];
  const place = measures.findIndex(({ name, factor }) => name === unit && factor === form.factor);
  const { pricePaisa, wholesalePricePaisa } = measures[place] ?? {};

  return (
    <Sheet
      title={line.name}
      onClose={close}
      footer={
        <View className="flex-row gap-3">
          <Button
            look="danger"
            className="flex-1"
            label={t('counter.remove')}
            onPress={() => onDone({ ...line, qty: 0 })}
          />
          <Button className="flex-1" label={t('kit.done')} onPress={form.submit} />
        </View>
      }
    >
      {form.isAmountOnly ? (
        <>
          <FormField {...form.figureField('totalPaisa')} kind="amount" label={t('kit.amount')} />
          <FormField control={control} name="name" selectTextOnFocus label={t('counter.what')} />
        </>
      ) : (
        <>
          {stocked && measures.length > 1 && (
            <Chips
              label={t('counter.unit')}
              options={measures.map(({ name, factor }, value) => ({
                value,
                label:
                  format.unit(name) +
                  (value > 0 ? ` (${format.quantity(factor, stocked.product.unit)})` : ''),
              }))}
              value={place}
              onChange={(chosen) => measures[chosen] && form.measureIn(measures[chosen])}
            />
          )}
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormField {...form.figureField('qty')} kind="quantity" label={t('kit.quantity')} />
            </View>
            <View className="flex-1">
              <FormField
                {...form.figureField('unitPricePaisa')}
                kind="amount"
                autoFocus={line.needsPrice}
                label={t('counter.price', { unit: format.unit(unit) })}
              />
            </View>
          </View>
          <Chips
            scrolls
            label={t('counter.quick')}
            options={quickQuantities(unit).map((value) => ({
              value,
              label: format.quantity(value),
            }))}
            value={figures.qty}
            onChange={(qty) => enter('qty', format.quantity(qty))}
          />
          {kind === 'sale' &&
          pricePaisa &&
          wholesalePricePaisa &&
          wholesalePricePaisa !== pricePaisa ? (
            <Chips
              label={t('counter.whichPrice')}
              options={[
                {
                  value: pricePaisa,
                  label: t('counter.retail', { price: format.money(pricePaisa) }),
                },
                {
                  value: wholesalePricePaisa,
                  label: t('counter.wholesale', { price: format.money(wholesalePricePaisa) }),
                },
              ]}
              value={figures.unitPricePaisa}
              onChange={(price) => enter('unitPricePaisa', format.moneyAsTyped(price))}
            />
          ) : null}
          <FormField
            {...form.figureField('totalPaisa')}
            kind="amount"
            label={t('counter.total')}
            hint={t(`counter.lineTotal.${kind}`)}
          />
          <FormField
            control={control}
            name="freeQty"
            kind="quantity"
            label={t('counter.freeQty')}
            trailing={<UnitSuffix unit={unit} />}
          />
        </>
      )}
    </Sheet>
  );
}

const FIGURES = ['qty', 'unitPricePaisa', 'totalPaisa'] as const;
type Figure = (typeof FIGURES)[number];
type LineControl = Control<
  z.input<typeof lineFormSchema>,
  unknown,
  z.output<typeof lineFormSchema>
>;

interface LineForm extends Pick<CartLine, 'unit' | 'factor'> {
  control: LineControl;
  figures: LineFigures;
  isAmountOnly: boolean;
  isDirty: boolean;
  /** Sets one figure's text, and recalculates the figure that depends on it. */
  enter: (name: Figure, text: string) => void;
  figureField: (name: Figure) => { control: LineControl; name: Figure } & TextInputProps;
  measureIn: (measure: Measure) => void;
  submit: () => Promise<void>;
}

/** One line's quantity, price and total, each of which can be typed. */
function useLineForm(
  kind: Cart['kind'],
  start: CartLine,
  stocked: ProductWithStock | undefined,
  onDone: (line: CartLine) => void,
): LineForm {
  const format = useFormat();
  const [line, setLine] = useState(start);
  const { control, getValues, setValue, handleSubmit, formState } = useSchemaForm(lineFormSchema, {
    name: start.name,
    qty: format.quantity(start.qty),
    unitPricePaisa: start.needsPrice ? '' : format.moneyAsTyped(start.unitPricePaisa),
    totalPaisa: start.needsPrice ? '' : format.moneyAsTyped(start.totalPaisa),
    freeQty: start.freeQty ? format.quantity(start.freeQty) : '',
  });
  const figures = parseLineFigures(useWatch({ control }));
  // The figures before the user began typing a total. Every keystroke recalculates from these, so
  // that rounding from a half-typed total does not carry over.
  const beforeTotal = useRef<Record<Figure, string>>(undefined);
  const checking = { shouldValidate: formState.isSubmitted, shouldDirty: true };

  const submit = handleSubmit(({ freeQty, ...typed }) =>
    onDone({ ...line, ...typed, freeQty: freeQty || undefined, needsPrice: undefined }),
  );

  function enter(name: Figure, text: string): void {
    beforeTotal.current = name === 'totalPaisa' ? (beforeTotal.current ?? getValues()) : undefined;
    const texts = { ...(beforeTotal.current ?? getValues()), [name]: text };
    const typed = parseLineFigures(texts);
    const totalSetsQty =
      kind === 'sale' && stocked && canTotalSetQty(typed, line.factor, stocked.product.unit);
    const derived = derivedFigure(name, typed, totalSetsQty ? 'qty' : 'unitPricePaisa');
    const show = derived?.name === 'qty' ? format.quantity : format.moneyAsTyped;
    if (derived) texts[derived.name] = show(derived.value);
    for (const figure of FIGURES) setValue(figure, texts[figure], checking);
  }

  return {
    control,
    figures,
    unit: line.unit,
    factor: line.factor,
    isAmountOnly: isAmountOnly(start),
    isDirty: formState.isDirty,
    enter,
    submit,
    figureField: (name) => ({
      control,
      name,
      selectTextOnFocus: true,
      onChangeText: (text) => enter(name, text),
      onSubmitEditing: () => void submit(),
    }),
    measureIn(measure) {
      setLine(inMeasure(start, measure));
      const pricePaisa = stocked && usualPrice(kind, stocked.level, measure);
      enter('unitPricePaisa', format.moneyAsTyped(pricePaisa));
    },
  };
}
