import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { lineFormSchema } from '@jorakhata/domain/counter/forms';
import {
  inMeasure,
  isAmountOnly,
  type Measure,
  type Stocked,
  usualPrice,
} from '@jorakhata/domain/counter/line';
import { figureAfter, type Figures, figuresIn } from '@jorakhata/domain/counter/line-figures';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { useFormat } from '../useFormat';
import { useSchemaForm } from '../useSchemaForm';

type Figure = keyof Figures;
type LineControl = Control<
  z.input<typeof lineFormSchema>,
  unknown,
  z.output<typeof lineFormSchema>
>;

interface LineForm extends Pick<CartLine, 'unit' | 'factor'> {
  control: LineControl;
  figures: Figures;
  isAmountOnly: boolean;
  /** Types into one figure's field, and brings the others in line. */
  enter: (name: Figure, text: string) => void;
  figureField: (name: Figure) => { control: LineControl; name: Figure } & TextInputProps;
  measureIn: (measure: Measure, stocked: Stocked) => void;
  submit: () => Promise<void>;
}

/** One line's quantity, price and total, each of which can be typed. */
export function useLineForm(
  kind: Cart['kind'],
  start: CartLine,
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
  const checking = { shouldValidate: formState.isSubmitted };

  const submit = handleSubmit(({ freeQty, ...typed }) =>
    onDone({ ...line, ...typed, freeQty: freeQty || undefined, needsPrice: undefined }),
  );

  function enter(name: Figure, text: string): void {
    const totalSets = kind === 'sale' && !isAmountOnly(start) ? 'qty' : 'unitPricePaisa';
    const derived = figureAfter(name, figuresIn({ ...getValues(), [name]: text }), totalSets);
    setValue(name, text, checking);
    if (!derived) return;
    const show = derived.name === 'qty' ? format.quantity : format.moneyAsTyped;
    setValue(derived.name, show(derived.value), checking);
  }

  return {
    control,
    figures,
    unit: line.unit,
    factor: line.factor,
    isAmountOnly: isAmountOnly(start),
    enter,
    submit,
    figureField: (name) => ({
      control,
      name,
      selectTextOnFocus: true,
      onChangeText: (text) => enter(name, text),
      onSubmitEditing: () => void submit(),
    }),
    measureIn(measure, { level }) {
      setLine(inMeasure(start, measure));
      enter('unitPricePaisa', format.moneyAsTyped(usualPrice(kind, level, measure)));
    },
  };
}
