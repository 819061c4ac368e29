import { z } from 'zod';
import { problem } from '../fields/problem';
import { day, label, name, paisa, positiveQuantity, quantity } from '../fields/stored';
import { orBlank, typedAmount, typedNote, typedQuantity, typedText } from '../fields/typed';
import { MAX_PAISA, type Paisa } from '../money/amount';
import { SURPLUS_USES } from './cart';
import type { Tender } from './settlement';

export const lineFormSchema = z
  .object({
    name: typedText(name),
    qty: typedQuantity(positiveQuantity),
    unitPricePaisa: typedAmount(paisa),
    totalPaisa: typedAmount(paisa),
    freeQty: orBlank(typedQuantity(quantity)),
  })
  .refine(({ unitPricePaisa, totalPaisa }) => unitPricePaisa !== 0 || totalPaisa === 0, {
    path: ['unitPricePaisa'],
    ...problem('notPositive'),
  });

export function discountFormSchema(
  subtotalPaisa: Paisa,
): z.ZodType<{ discountPaisa?: Paisa }, { discountPaisa: string }> {
  const range = paisa.max(Math.max(subtotalPaisa - 1, 0), problem('discountTooLarge'));
  return z.object({ discountPaisa: orBlank(typedAmount(range)) });
}

export const tenderFormSchema = z
  .object({
    cash: orBlank(typedAmount(paisa)),
    mobile: orBlank(typedAmount(paisa)),
    surplusUse: z.enum(SURPLUS_USES),
  })
  .refine(({ cash = 0, mobile = 0 }) => cash + mobile <= MAX_PAISA, {
    path: ['cash'],
    when: ({ issues }) => issues.length === 0,
    ...problem('amountTooLarge'),
  })
  .transform(({ cash = 0, mobile = 0, surplusUse }): Tender => ({
    tenderedPaisa: cash + mobile,
    mobilePaisa: mobile,
    surplusUse,
  }));

export const billDetailsFormSchema = z.object({
  date: day,
  reference: orBlank(typedText(label)),
  note: typedNote,
});

export const returnDetailsFormSchema = billDetailsFormSchema.omit({ reference: true });

/** How much of a line goes back. Blank or zero is none of it. */
export function returnFormSchema(
  figure: 'qty' | 'totalPaisa',
): z.ZodType<{ part?: number }, { part: string }> {
  return z.object({
    part: orBlank(figure === 'qty' ? typedQuantity(quantity) : typedAmount(paisa)),
  });
}

/** One for each of a product's sale prices, in their order. */
export const salePricesFormSchema = z.object({ prices: z.array(typedAmount(paisa)) });
