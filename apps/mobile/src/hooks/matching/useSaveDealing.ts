import type { Dealing } from '@jorakhata/domain/documents/document';
import { createContext, use } from 'react';
import { useKhata } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { type AskAboutTwin, saveAskingAboutTwin } from '@/services/matching/twin-answers';

export const AskAboutTwinContext = createContext<AskAboutTwin>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/** Saves a form's dealing, and puts any "same or separate?" to the user over that form. */
export function useSaveDealing(): (input: DocumentInput<Dealing>) => Promise<string | undefined> {
  const khata = useKhata();
  const ask = use(AskAboutTwinContext);
  return (input) => saveAskingAboutTwin(khata, input, ask);
}
