// SCAFFOLD
import type { Dealing } from '@jorakhata/domain/documents/document';
import { useKhata } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { saveDocument } from '@/services/documents';

/**
 * Saves a dealing from a form, first asking "same or separate?" if a linked partner seems to have
 * recorded it too. Gives the id of the record that stands for it, or nothing if the user backed out.
 */
export function useSaveDealing(): (input: DocumentInput<Dealing>) => Promise<string | undefined> {
  const khata = useKhata();
  return async (input) => {
    await saveDocument(khata, input);
    return input.id;
  };
}
