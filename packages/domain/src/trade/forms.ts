import { z } from 'zod';
import { note, paisa, positivePaisa, positiveQuantity, quantity } from '../fields/stored';
import { orBlank, typedAmount, typedQuantity, typedText } from '../fields/typed';
import { MAX_PAISA } from '../money/amount';
import type { ChangeRequest } from './answers';
import { termsAskedFor } from './edits';
import { isBillTerms, type Terms, termsTotal } from './terms';

export const noteFormSchema = z.object({ note: orBlank(typedText(note)) });

export const factorFormSchema = z.object({ factor: typedQuantity(positiveQuantity) });

/** How many of each way to buy one product. */
export const offersFormSchema = z.object({
  offers: z.array(z.object({ qty: orBlank(typedQuantity(quantity)) })),
});

export const editFormSchema = noteFormSchema.extend({
  lines: z.array(z.object({ qty: typedQuantity(quantity), unitPricePaisa: typedAmount(paisa) })),
  amountPaisa: orBlank(typedAmount(positivePaisa)),
});

type EditForm = z.infer<typeof editFormSchema>;
type Edits = Omit<ChangeRequest, 'revision'>;

/** Only what the form changed of the terms. */
export function editsIn(terms: Terms, form: EditForm): Edits {
  const sent = isBillTerms(terms) ? terms.items : [];
  const items = form.lines.flatMap((line, itemIndex) => {
    const { qty, unitPricePaisa } = sent[itemIndex] ?? line;
    return line.qty === qty && line.unitPricePaisa === unitPricePaisa ? [] : { ...line, itemIndex };
  });
  const amountPaisa = form.amountPaisa === termsTotal(terms) ? undefined : form.amountPaisa;
  return { items, amountPaisa, note: form.note };
}

export function editsProblem(
  terms: Terms,
  edits: Edits,
): 'unchanged' | 'nothingLeft' | 'tooLarge' | undefined {
  const asked = termsAskedFor(terms, edits);
  if (!asked) return edits.note ? undefined : 'unchanged';
  if (termsTotal(asked) > MAX_PAISA) return 'tooLarge';
  return termsTotal(asked) === 0 ? 'nothingLeft' : undefined;
}
