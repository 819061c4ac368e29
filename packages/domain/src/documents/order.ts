import { z } from 'zod';
import { problem } from '../fields/problem';
import { day, id } from '../fields/stored';
import { documentBase, MAX_ITEMS } from './base';
import { billItemSchema } from './bill';

/**
 * Goods that are to be sold or bought later. It posts nothing: each delivery is a bill that names
 * it. A line's price is zero while it is not known.
 */
export const orderSchema = documentBase.extend({
  kind: z.enum(['saleOrder', 'purchaseOrder']),
  contactId: id,
  dueOn: day,
  items: z.array(billItemSchema).min(1).max(MAX_ITEMS, problem('tooManyItems')),
  /** Set when what is left of it is no longer wanted. */
  isClosed: z.boolean().optional(),
  /** The link that it was promised through. While that lasts, the partner holds it too. */
  promisedInLinkId: id.optional(),
});

export type Order = z.infer<typeof orderSchema>;

/** The kind of bill that delivers each kind of order. */
export const DELIVERY_KINDS = { saleOrder: 'sale', purchaseOrder: 'purchase' } as const;
