import type { z } from 'zod';
import { id, label, name, positiveQuantity, recordBase } from '../fields/stored';

/** "Their sack is 50 of my kg": one of a partner's items as one of the owner's products. */
export const mappingSchema = recordBase.extend({
  contactId: id,
  partnerItem: name,
  partnerName: name,
  partnerUnit: label,
  productId: id,
  /** The owner's base units in one of the partner's units. */
  factor: positiveQuantity,
});

export type Mapping = z.infer<typeof mappingSchema>;
