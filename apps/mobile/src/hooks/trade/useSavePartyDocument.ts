import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { createContext, use } from 'react';
import { useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { doubtsAbout } from '@/services/doubts';
import { type AskAboutDuplicate, saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { useConfirmFigures } from '../useConfirmFigures';
import { useAskAboutOrder } from './deliveries/useAskAboutOrder';

export const AskAboutDuplicateContext = createContext<AskAboutDuplicate>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/** Saves a party document, first asking about unusual figures, its order, and whether it is a duplicate. */
export function useSavePartyDocument(): (
  input: DocumentInput<PartyDocument>,
) => Promise<string | undefined> {
  const shop = useShop();
  const ask = use(AskAboutDuplicateContext);
  const confirmFigures = useConfirmFigures();
  const askAboutOrder = useAskAboutOrder();
  return async (input) => {
    if (!(await confirmFigures(await doubtsAbout(shop.books, input)))) return undefined;
    const answered = await askAboutOrder(input);
    return answered && saveAskingIfDuplicate(shop, answered, ask);
  };
}
