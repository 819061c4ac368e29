import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { createContext, use } from 'react';
import { useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { doubtsAbout } from '@/services/doubts';
import { type AskAboutDuplicate, saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { useConfirmFigures } from '../useConfirmFigures';
import { useCountQuestions } from '../useCountQuestions';
import { useAskAboutOrder } from './deliveries/useAskAboutOrder';

export const AskAboutDuplicateContext = createContext<AskAboutDuplicate>(() =>
  Promise.reject(new Error('Used outside its provider')),
);

/**
 * Saves a party document. It first asks about unusual figures, an open order that it may
 * deliver, a count that may include it already, and a partner's record of the same event.
 */
export function useSavePartyDocument(): (
  input: DocumentInput<PartyDocument>,
) => Promise<string | undefined> {
  const shop = useShop();
  const ask = use(AskAboutDuplicateContext);
  const confirmFigures = useConfirmFigures();
  const askAboutOrder = useAskAboutOrder();
  const { askAboutStock, askingAboutMoney } = useCountQuestions();
  return async (input) => {
    if (!(await confirmFigures(await doubtsAbout(shop.books, input)))) return undefined;
    const withOrder = await askAboutOrder(input);
    const timed = withOrder && (await askAboutStock(withOrder));
    return timed && askingAboutMoney(timed.id, () => saveAskingIfDuplicate(shop, timed, ask));
  };
}
