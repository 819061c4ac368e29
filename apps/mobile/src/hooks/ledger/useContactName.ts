import { useBooks } from '../useBooks';

export function useContactName(contactId = ''): string | undefined {
  return useBooks((state) => state.contact.get(contactId)?.name);
}
