import { z } from 'zod';
import { day, id, label, name, paisa, positivePaisa } from '../fields/stored';
import { orBlank, typedAmount, typedNote, typedPhone, typedText } from '../fields/typed';
import { parsePhone } from '../text/phone';
import { CONTACT_TYPES, PRICE_LISTS } from './contact';
import { DIRECTIONS, ENTRY_MODES } from './direction';

export const contactFormSchema = z.object({
  name: typedText(name),
  phone: orBlank(typedPhone),
  type: z.enum(CONTACT_TYPES),
  openingPaisa: orBlank(typedAmount(paisa)),
  openingDirection: z.enum(DIRECTIONS),
});

export const partyFormSchema = contactFormSchema.pick({ name: true, phone: true });

/** The phone is required here, because a link invitation is sent to it. */
export const inviteeFormSchema = partyFormSchema.extend({ phone: typedPhone });

export const buyerFormSchema = z.object({
  priceList: z.enum(PRICE_LISTS),
  creditLimitPaisa: orBlank(typedAmount(paisa)),
});

export const ownPriceFormSchema = z.object({ pricePaisa: typedAmount(positivePaisa) });

export const entryFormSchema = z
  .object({
    amountPaisa: typedAmount(positivePaisa),
    direction: z.enum(DIRECTIONS),
    mode: z.enum(ENTRY_MODES),
    /** Asked only of a split payment. */
    mobilePaisa: orBlank(typedAmount(positivePaisa)),
    date: day,
    note: typedNote,
    reference: orBlank(typedText(label)),
    photoId: orBlank(id),
  })
  .transform((filled) => {
    const { mode, amountPaisa, mobilePaisa = amountPaisa } = filled;
    const isSplit = mode === 'mobile' && mobilePaisa !== amountPaisa;
    return { ...filled, mobilePaisa: isSplit ? mobilePaisa : undefined };
  });

/** Prefills a new contact from a search that found nobody: the query is its phone or its name. */
export function nameOrPhone(query: string): { name: string; phone: string } {
  const typed = query.trim();
  return parsePhone(typed) ? { name: '', phone: typed } : { name: typed, phone: '' };
}
