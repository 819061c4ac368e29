import { z } from 'zod';
import { paidByMode, type Payment } from '../documents/payment';
import { paisa, positivePaisa, positiveQuantity, quantity } from '../fields/stored';
import { noteFormSchema, orBlank, typedAmount, typedQuantity } from '../fields/typed';
import { DIRECTIONS } from '../ledger/direction';
import { MAX_PAISA, type Paisa } from '../money/amount';
import { type Edits, termsAskedFor } from './edits';
import { isReturnTerms, type Terms, termsTotal, type TradeLine } from './terms';

export const startingBalanceFormSchema = noteFormSchema.extend({
  amountPaisa: typedAmount(paisa),
  direction: z.enum(DIRECTIONS),
});

export const factorFormSchema = z.object({ factor: typedQuantity(positiveQuantity) });

/** How many of each way to buy one product. */
export const offersFormSchema = z.object({
  offers: z.array(z.object({ qty: orBlank(typedQuantity(quantity)) })),
});

export const editFormSchema = noteFormSchema.extend({
  lines: z.array(
    z.object({ qty: typedQuantity(quantity), unitPricePaisa: orBlank(typedAmount(paisa)) }),
  ),
  amountPaisa: orBlank(typedAmount(positivePaisa)),
});

/** Every line as it now stands, and whatever else the user could change. */
interface EditForm extends Pick<Edits, 'added' | 'amountPaisa' | 'note'> {
  lines: readonly Pick<EditableLine, 'qty' | 'unitPricePaisa'>[];
  payment?: Payment;
}

/** A return's lines have no price to ask about. */
export type EditableLine = Pick<TradeLine, 'name' | 'unit' | 'qty'> & { unitPricePaisa?: Paisa };

export function editableLines(terms: Terms): readonly EditableLine[] {
  return 'items' in terms ? terms.items : [];
}

/** Only what the form changed of the terms. */
export function editsIn(terms: Terms, form: EditForm): Edits {
  const sent = editableLines(terms);
  const items = form.lines.flatMap((line, itemIndex) => {
    const { qty, unitPricePaisa } = sent[itemIndex] ?? line;
    const isSame = line.qty === qty && (line.unitPricePaisa ?? unitPricePaisa) === unitPricePaisa;
    return isSame ? [] : { itemIndex, qty: line.qty, unitPricePaisa: line.unitPricePaisa };
  });
  const amountPaisa = form.amountPaisa === termsTotal(terms) ? undefined : form.amountPaisa;
  const payment = 'paidPaisa' in terms ? paymentEdit(terms, form.payment) : undefined;
  return { items, added: form.added, payment, amountPaisa, note: form.note };
}

function paymentEdit(sent: Payment, right = sent): Edits['payment'] {
  const [{ paidPaisa }, mobilePaisa] = [right, paidByMode(right).mobile];
  const isSame = paidPaisa === sent.paidPaisa && mobilePaisa === paidByMode(sent).mobile;
  return isSame ? undefined : { paidPaisa, mobilePaisa };
}

export function editsProblem(
  terms: Terms,
  edits: Edits,
): 'unchanged' | 'nothingLeft' | 'tooLarge' | 'onlyFewer' | undefined {
  const asked = termsAskedFor(terms, edits);
  if (!asked) return edits.note ? undefined : 'unchanged';
  const asksMore = edits.items.some(
    ({ itemIndex, qty }) => qty > (editableLines(terms)[itemIndex]?.qty ?? 0),
  );
  if (isReturnTerms(terms) && asksMore) return 'onlyFewer';
  if (termsTotal(asked) > MAX_PAISA) return 'tooLarge';
  return termsTotal(asked) === 0 ? 'nothingLeft' : undefined;
}
