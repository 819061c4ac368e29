import { z } from 'zod';
import { profileSchema } from '../account/profile';
import { documentSchema } from '../documents/document';
import { contactSchema } from '../ledger/contact';
import { productSchema } from '../stock/product';
import { mappingSchema } from '../trade/mapping';

/** A record that its owner's phones write and push, with its type. */
export const ownChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), record: profileSchema }),
  z.object({ type: z.literal('contact'), record: contactSchema }),
  z.object({ type: z.literal('product'), record: productSchema }),
  z.object({ type: z.literal('mapping'), record: mappingSchema }),
  z.object({ type: z.literal('document'), record: documentSchema }),
]);

export type OwnChange = z.infer<typeof ownChangeSchema>;
export type OwnType = OwnChange['type'];

/** Two edits of such a record both stand if they change different fields. Others go as a whole. */
export function isMergedByField(type: OwnType): boolean {
  return type === 'profile' || type === 'contact' || type === 'product';
}
