import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { ratioIn, ratioOf, type UnitRatio } from '@jorakhata/domain/stock/unit-ratio';
import { factorFormSchema } from '@jorakhata/domain/trade/forms';
import { asTyped, type Larger } from '@jorakhata/domain/trade/mapping';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormat } from '../useFormat';
import { useSchemaForm } from '../useSchemaForm';

export interface RatioForm {
  control: Control<{ factor: string }, unknown, { factor: Quantity }>;
  larger: Larger;
  setLarger: (larger: Larger) => void;
  /** Undefined until a size has been typed. */
  ratio: UnitRatio | undefined;
  isDirty: boolean;
  restart: (known: UnitRatio | undefined) => void;
  submit: (onDone: (ratio: UnitRatio) => unknown) => Promise<unknown>;
}

/** A match of two units, typed as the size of the larger one: "1 sack = 60 kg". */
export function useRatioForm(first: UnitRatio | undefined, likely: Larger): RatioForm {
  const format = useFormat();
  const [known, setKnown] = useState(first);
  const [chosen, setLarger] = useState<Larger>();
  const textOf = (ratio?: UnitRatio): { factor: string } => ({
    factor: ratio ? format.quantity(asTyped(ratio).size) : '',
  });
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    factorFormSchema,
    textOf(first),
  );
  const shown = known && asTyped(known);
  const larger = chosen ?? shown?.larger ?? likely;
  const typed = factorFormSchema.safeParse(useWatch({ control })).data;

  function ratioFor(size: Quantity): UnitRatio {
    // What is shown may be rounded, so a size that was left alone keeps its exact ratio.
    if (shown?.size === size && shown.larger === larger) return ratioIn(known);
    return ratioIn(larger === 'theirs' ? ratioOf(size, ONE) : ratioOf(ONE, size));
  }

  return {
    control,
    larger,
    setLarger,
    ratio: typed && ratioFor(typed.factor),
    isDirty: formState.isDirty,
    restart(ratio) {
      setKnown(ratio);
      setLarger(undefined);
      reset(textOf(ratio));
    },
    submit: (onDone) => handleSubmit(({ factor }) => onDone(ratioFor(factor)))(),
  };
}
