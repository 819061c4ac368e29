import { z } from 'zod';
import { id, paisa } from '../fields/stored';
import { DIRECTIONS } from '../ledger/direction';
import { MAX_ITEMS, partyDocumentBase } from './base';
import { billSchema } from './bill';
import { entrySchema } from './entry';

const versionSchema = z.discriminatedUnion('kind', [entrySchema, billSchema]);

/**
 * Puts an agreed entry or bill right. The original takes the right version under its own id, so
 * stock, money and profit follow. The correction's own amount is only the ledger's difference.
 */
export const correctionSchema = partyDocumentBase.extend({
  kind: z.literal('correction'),
  contactId: id,
  direction: z.enum(DIRECTIONS),
  amountPaisa: paisa,
  correctsId: id,
  /** The original as it stood. Its `correctedById` names the version that is being corrected. */
  before: versionSchema,
  after: versionSchema,
  /** The original and its returns, where the starting balance already counts them as they should be. */
  countedIds: z.array(id).max(MAX_ITEMS).optional(),
});

export type Correction = z.infer<typeof correctionSchema>;
export type EntryOrBill = z.infer<typeof versionSchema>;
