import type { Paisa } from '../money/amount';
import type { Contact } from './contact';

/** Whether adding this to a due takes it past the contact's limit. A bill paid in full never does. */
export function isOverCreditLimit(
  contact: Pick<Contact, 'creditLimitPaisa'> | undefined,
  duePaisa: Paisa,
  addedPaisa: Paisa,
): boolean {
  return addedPaisa > 0 && duePaisa + addedPaisa > (contact?.creditLimitPaisa ?? Infinity);
}
