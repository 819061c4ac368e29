import type { Day } from '@jorakhata/domain/calendar';
import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { lineFormSchema } from '@jorakhata/domain/counter/forms';
import { freeGoodsOf, freeMeasuresOf } from '@jorakhata/domain/counter/free-goods';
import {
  isAmountOnly,
  type Measure,
  type ProductWithStock,
  usualPrice,
} from '@jorakhata/domain/counter/line';
import {
  canSellByAmount,
  figureFollowing,
  type LineFigures,
  parseLineFigures,
} from '@jorakhata/domain/counter/line-figures';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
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
  figures: LineFigures;
  isAmountOnly: boolean;
  /** Whether a typed total would set the quantity, and not the price. */
  sellsByAmount: boolean;
  isDirty: boolean;
  freeQty: Quantity;
  freeUnit: string;
  /** Empty until some goods are free. */
  freeUnits: string[];
  setFreeUnit: (unit: string) => void;
  expiresOn: Day | undefined;
  setExpiresOn: (day: Day | undefined) => void;
  /** Sets one figure's text, and recalculates the figure that depends on it. */
  enter: (name: Figure, text: string) => void;
  figureField: (name: Figure) => { control: LineControl; name: Figure } & TextInputProps;
  measureIn: (measure: Measure) => void;
  submit: () => Promise<void>;
}

/** One line's quantity, price and total, each of which can be typed, and its free goods. */
export function useLineForm(
  kind: Cart['kind'],
  start: CartLine,
  stocked: ProductWithStock | undefined,
  onDone: (line: CartLine) => void,
): LineForm {
  const format = useFormat();
  const [line, setLine] = useState(start);
  const [isQtyChosen, setQtyChosen] = useState(
    (start.isQtyChosen ?? start.qty !== ONE) && !start.isWorth,
  );
  const [expiresOn, setExpiresOn] = useState(start.expiresOn);
  const [isTotalKept, setTotalKept] = useState(false);
  const [freeUnit, setFreeUnit] = useState(
    start.freeQty ? (start.freeUnit ?? start.unit) : undefined,
  );
  const { control, getValues, setValue, handleSubmit, formState } = useSchemaForm(lineFormSchema, {
    name: start.name,
    qty: format.quantity(start.qty),
    unitPricePaisa: start.needsPrice ? '' : format.moneyAsTyped(start.unitPricePaisa),
    totalPaisa: start.needsPrice ? '' : format.moneyAsTyped(start.totalPaisa),
    freeQty: start.freeQty ? format.quantity(start.freeQty) : '',
  });
  const watched = useWatch({ control });
  const figures = parseLineFigures(watched);
  const freeQty = lineFormSchema.shape.freeQty.safeParse(watched.freeQty).data ?? 0;
  const freeMeasures = stocked ? freeMeasuresOf(line, stocked.product) : [];
  const freeMeasure = freeMeasures.find(({ name }) => name === freeUnit) ?? freeMeasures[0];
  const looseUnit = line.unit === stocked?.product.unit ? line.unit : undefined;
  const entry = { kind, looseUnit, isQtyChosen, isTotalKept };
  // The figures before the user began typing a total. Every keystroke recalculates from these, so
  // that rounding from a half-typed total does not carry over.
  const beforeTotal = useRef<Record<Figure, string>>(undefined);
  const checking = { shouldValidate: formState.isSubmitted, shouldDirty: true };

  const submit = handleSubmit((typed) => {
    const free = freeMeasure && freeGoodsOf(line, typed.freeQty, freeMeasure);
    const date = expiresOn !== start.expiresOn && { expiresOn, expiryShares: undefined };
    onDone({ ...line, ...typed, ...free, ...date, needsPrice: undefined });
  });

  function enter(name: Figure, text: string): void {
    beforeTotal.current = name === 'totalPaisa' ? (beforeTotal.current ?? getValues()) : undefined;
    const texts = { ...(beforeTotal.current ?? getValues()), [name]: text };
    const derived = figureFollowing(name, parseLineFigures(texts), entry);
    const isWorth = derived?.name === 'qty' || undefined;
    if (derived)
      texts[derived.name] = (isWorth ? format.quantity : format.moneyAsTyped)(derived.value);
    for (const figure of FIGURES) setValue(figure, texts[figure], checking);

    setLine((current) => ({ ...current, isWorth }));
    if (name === 'qty') setQtyChosen(true);
    else setTotalKept(kind === 'purchase' && name === 'totalPaisa' && text !== '');
  }

  function measureIn(measure: Measure): void {
    const usualPaisa = stocked && usualPrice(kind, stocked, measure);
    setLine({ ...start, unit: measure.name, ...ratioIn(measure), usualPaisa });
    // A purchase that has a price of its own was copied from a memo, and only its unit was wrong.
    if (kind === 'purchase' && (isTotalKept || figures.unitPricePaisa !== line.usualPaisa))
      setTotalKept(true);
    else enter('unitPricePaisa', format.moneyAsTyped(usualPaisa));
  }

  return {
    control,
    figures,
    unit: line.unit,
    factor: line.factor,
    isAmountOnly: isAmountOnly(start),
    sellsByAmount: canSellByAmount(entry),
    isDirty: formState.isDirty || line.unit !== start.unit || expiresOn !== start.expiresOn,
    freeQty,
    freeUnit: freeMeasure?.name ?? freeUnit ?? line.unit,
    freeUnits: freeQty > 0 ? freeMeasures.map(({ name }) => name) : [],
    setFreeUnit,
    expiresOn,
    setExpiresOn,
    enter,
    submit,
    measureIn,
    figureField: (name) => ({
      control,
      name,
      selectTextOnFocus: true,
      onChangeText: (text) => enter(name, text),
      onSubmitEditing: () => void submit(),
    }),
  };
}
