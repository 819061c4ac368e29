import { z } from 'zod';
import { id, paisa, positivePaisa } from '../fields/stored';
import { DIRECTIONS, ENTRY_MODES } from '../ledger/direction';
import { partyDocumentBase } from './base';

/** A Gave or a Got. */
export const entrySchema = partyDocumentBase.extend({
  kind: z.literal('entry'),
  contactId: id,
  direction: z.enum(DIRECTIONS),
  amountPaisa: positivePaisa,
  mode: z.enum(ENTRY_MODES),
  /** As on a bill, for a split payment that was taken off one. */
  mobilePaisa: positivePaisa.optional(),
  /**
   * `link` is the adjustment that brings a balance to the agreed starting figure. A `moved` pair
   * carries an entry that cannot be undone from one ledger to another. A `missed` one was
   * taken in from a partner's book.
   */
  source: z.enum(['manual', 'voice', 'opening', 'link', 'moved', 'missed']),
  photoId: id.optional(),
  correctsId: id.optional(),
  /** The bill or return that this pays for, when only one side's record of it showed the payment. */
  paysForId: id.optional(),
});

/** Takes back the whole of an accepted document. Its amount is 0 when that was paid in full. */
export const reversalSchema = partyDocumentBase.extend({
  kind: z.literal('reversal'),
  contactId: id,
  direction: z.enum(DIRECTIONS),
  amountPaisa: paisa,
  correctsId: id,
  /** How a moved entry was paid. Its copy holds that money now, so this takes it back while it waits. */
  ...entrySchema.pick({ mode: true, mobilePaisa: true }).partial().shape,
});

export type Entry = z.infer<typeof entrySchema>;
export type Reversal = z.infer<typeof reversalSchema>;
