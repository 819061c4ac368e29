import type { z } from 'zod';
import { profileSchema } from '../account/profile';
import { documentSchema } from '../documents/document';
import { groupRecordSchemas } from '../groups/records';
import { contactSchema } from '../ledger/contact';
import { statementLinkSchema } from '../ledger/statement-link';
import { productSchema } from '../stock/product';
import { linkSchema } from '../trade/link';
import { mappingSchema } from '../trade/mapping';
import { proposalSchema } from '../trade/proposal';
import { conflictSchema } from './conflict';

/** Every type of record that a pull can bring. */
export const recordSchemas = {
  profile: profileSchema,
  contact: contactSchema,
  product: productSchema,
  mapping: mappingSchema,
  document: documentSchema,
  conflict: conflictSchema,
  link: linkSchema,
  proposal: proposalSchema,
  statementLink: statementLinkSchema,
  ...groupRecordSchemas,
};

export type RecordType = keyof typeof recordSchemas;
export type Records = { [Type in RecordType]: z.infer<(typeof recordSchemas)[Type]> };

/** A record with its type. */
export type Change<Type extends RecordType = RecordType> = {
  [Each in Type]: { type: Each; record: Records[Each] };
}[Type];

/** A record as the server holds it. Versions are unique and rising within one user's books. */
export type VersionedChange<Type extends RecordType = RecordType> = {
  [Each in Type]: { type: Each; record: Records[Each]; version: number };
}[Type];

/** A local record as a change, without the sync fields that the phone keeps on it. */
export function changeOf<Type extends RecordType>(type: Type, local: Records[Type]): Change<Type> {
  const schemas: { [Each in RecordType]: z.ZodType<Records[Each]> } = recordSchemas;
  return { type, record: schemas[type].parse(local) };
}

function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(recordSchemas, name);
}

export const RECORD_TYPES: readonly RecordType[] = Object.keys(recordSchemas).filter(isRecordType);
