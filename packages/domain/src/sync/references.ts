import { contactIdOf, itemsOf } from '../documents/document';
import type { Change } from './records';

export interface Reference {
  type: 'contact' | 'product';
  id: string;
}

/** The records that must exist before this one can. */
export function referencesOf({ type, record }: Change): Reference[] {
  if (type === 'mapping') {
    return [
      { type: 'contact', id: record.contactId },
      { type: 'product', id: record.productId },
    ];
  }
  if (type !== 'document') return [];

  const references: Reference[] = [];
  const contactId = contactIdOf(record);
  if (contactId) references.push({ type: 'contact', id: contactId });
  for (const { productId } of itemsOf(record)) {
    if (productId) references.push({ type: 'product', id: productId });
  }
  return references;
}
