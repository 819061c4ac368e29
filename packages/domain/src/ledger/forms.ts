import { z } from 'zod';
import { day, id, label, name, note, paisa, positivePaisa } from '../fields/stored';
import { orBlank, typedAmount, typedPhone, typedText } from '../fields/typed';
import { CONTACT_TYPES } from './contact';
import { DIRECTIONS, ENTRY_MODES } from './direction';

export const contactFormSchema = z.object({
  name: typedText(name),
  phone: orBlank(typedPhone),
  type: z.enum(CONTACT_TYPES),
  openingPaisa: orBlank(typedAmount(paisa)),
  openingDirection: z.enum(DIRECTIONS),
});

export const entryFormSchema = z.object({
  amountPaisa: typedAmount(positivePaisa),
  direction: z.enum(DIRECTIONS),
  mode: z.enum(ENTRY_MODES),
  date: day,
  note: orBlank(typedText(note)),
  reference: orBlank(typedText(label)),
  photoId: orBlank(id),
});
