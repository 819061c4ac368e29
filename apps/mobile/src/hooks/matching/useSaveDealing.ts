import type { Dealing } from '@jorakhata/domain/documents/document';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { createContext, use } from 'react';
import { useKhata } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { saveDocument } from '@/services/documents';
import { answerSeparate, saveAsSame, termsOfInput, twinOfInput } from '@/services/matching/twins';

export type TwinAnswer = 'same' | 'separate';
/** Gives no answer when the question is dismissed. */
export type AskAboutTwin = (own: Terms, theirs: Proposal) => Promise<TwinAnswer | undefined>;

export const AskAboutTwinContext = createContext<AskAboutTwin>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/**
 * Saves a dealing from a form, first asking "same or separate?" if a linked partner seems to have
 * recorded it too. Gives the id of the record that stands for it, or nothing if the user backed out.
 */
export function useSaveDealing(): (input: DocumentInput<Dealing>) => Promise<string | undefined> {
  const khata = useKhata();
  const ask = use(AskAboutTwinContext);

  return async (input) => {
    const twin = await twinOfInput(khata, input);
    if (twin) {
      const answer = await ask(termsOfInput(input), twin);
      if (!answer) return undefined;
      if (answer === 'same') {
        await saveAsSame(khata, input, twin);
        return twin.id;
      }
      await answerSeparate(khata, twin.id, input.id);
    }
    await saveDocument(khata, input);
    return input.id;
  };
}
