import { z } from 'zod';
import { problem } from '../../fields/problem';
import { positivePaisa, positiveQuantity } from '../../fields/stored';
import { orBlank, typedAmount, typedQuantity } from '../../fields/typed';
import { ONE } from '../../money/quantity';
import type { SampleLabel } from './scale-label';

export const sampleLabelFormSchema = z
  .object({
    item: typedQuantity(positiveQuantity),
    kg: orBlank(typedQuantity(positiveQuantity)),
    totalPaisa: orBlank(typedAmount(positivePaisa)),
  })
  .refine(({ kg, totalPaisa }) => (kg ?? totalPaisa) !== undefined, {
    path: ['kg'],
    ...problem('required'),
  })
  .transform(({ item, kg, totalPaisa }): SampleLabel => ({
    itemNumber: item / ONE,
    grams: kg,
    totalPaisa,
  }));
