import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { lineFormSchema } from '@jorakhata/domain/counter/forms';
import {
  inMeasure,
  isAmountOnly,
  type Measure,
  type Stocked,
  usualPrice,
} from '@jorakhata/domain/counter/line';
import {
  canSellWorth,
  figureAfter,
  type Figures,
  figuresIn,
} from '@jorakhata/domain/counter/line-figures';
import { useRef, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { useFormat } from '../useFormat';
import { useSchemaForm } from '../useSchemaForm';

const FIGURES = ['qty', 'unitPricePaisa', 'totalPaisa'] as const;
type Figure = (typeof FIGURES)[number];
type LineControl = Control<
  z.input<typeof lineFormSchema>,
  unknown,
  z.output<typeof lineFormSchema>
>;

interface LineForm extends Pick<CartLine, 'unit' | 'factor'> {
  control: LineControl;
  figures: Figures;
  isAmountOnly: boolean;
  isDirty: boolean;
  /** Types into one figure's field, and brings the others in line. */
  enter: (name: Figure, text: string) => void;
  figureField: (name: Figure) => { control: LineControl; name: Figure } & TextInputProps;
  measureIn: (measure: Measure) => void;
  submit: () => Promise<void>;
}

/** One line's quantity, price and total, each of which can be typed. */
export function useLineForm(
  kind: Cart['kind'],
  start: CartLine,
  stocked: Stocked | undefined,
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
  const figures = figuresIn(useWatch({ control }));
  // Each digit of a total is worked out from these, and not from what the last digit made of them.
  const beforeTotal = useRef<Record<Figure, string>>(undefined);
  const checking = { shouldValidate: formState.isSubmitted, shouldDirty: true };

  const submit = handleSubmit(({ freeQty, ...typed }) =>
    onDone({ ...line, ...typed, freeQty: freeQty || undefined, needsPrice: undefined }),
  );

  function enter(name: Figure, text: string): void {
    beforeTotal.current = name === 'totalPaisa' ? (beforeTotal.current ?? getValues()) : undefined;
    const texts = { ...(beforeTotal.current ?? getValues()), [name]: text };
    const typed = figuresIn(texts);
    const isWorth =
      kind === 'sale' && stocked && canSellWorth(typed, line.factor, stocked.product.unit);
    const derived = figureAfter(name, typed, isWorth ? 'qty' : 'unitPricePaisa');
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
