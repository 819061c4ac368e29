import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { createContext, use } from 'react';
import { useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { type AskAboutTwin, saveAskingAboutTwin } from '@/services/trade/twin-answers';

export const AskAboutTwinContext = createContext<AskAboutTwin>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/** Saves a party document, first asking "same or separate?" if it may be a duplicate. */
export function useSaveDealing(): (
  input: DocumentInput<PartyDocument>,
) => Promise<string | undefined> {
  const shop = useShop();
  const ask = use(AskAboutTwinContext);
  return (input) => saveAskingAboutTwin(shop, input, ask);
}
