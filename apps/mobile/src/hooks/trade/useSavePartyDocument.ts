import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { createContext, use } from 'react';
import { useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { type AskAboutDuplicate, saveAskingIfDuplicate } from '@/services/trade/duplicates';

export const AskAboutDuplicateContext = createContext<AskAboutDuplicate>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/** Saves a party document, first asking "same or separate?" if it may be a duplicate. */
export function useSavePartyDocument(): (
  input: DocumentInput<PartyDocument>,
) => Promise<string | undefined> {
  const shop = useShop();
  const ask = use(AskAboutDuplicateContext);
  return (input) => saveAskingIfDuplicate(shop, input, ask);
}
