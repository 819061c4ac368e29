import { z } from 'zod';
import { lineSchema } from '../../counter/line';
import { paymentFields } from '../../documents/payment';
import { day, id, paisa, quantity } from '../../fields/stored';
import { orBlank, typedAmount, typedQuantity } from '../../fields/typed';
import { MONEY_MODES } from '../../money/amount';

export const goodsLineFormSchema = z.object({
  qty: typedQuantity(quantity),
  unitPricePaisa: orBlank(typedAmount(paisa)),
});

export const paidFormSchema = z.object({
  paidPaisa: orBlank(typedAmount(paisa)),
  mode: z.enum(MONEY_MODES),
});

/** The lines of a list that were changed or added, by their place in it. */
const lineEditsSchema = z.record(z.string(), lineSchema.extend({ qty: z.number() }));

export type LineEdits = z.infer<typeof lineEditsSchema>;

export const unsavedCountSchema = z.object({
  edits: lineEditsSchema,
  paid: z.object(paymentFields).optional(),
  scanned: z.array(z.int()),
});

export const unsavedOrderSchema = z.object({
  edits: lineEditsSchema,
  contactId: id.optional(),
  dueOn: day,
  note: z.string(),
});
