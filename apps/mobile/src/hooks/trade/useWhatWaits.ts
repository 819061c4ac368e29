import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import { localLinkFigures } from '@/services/trade/match-checks';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import { useWaitingProposals } from './useProposals';

/** The sentence that tells a contact what their balance leaves out, if anything waits. */
export function useWhatWaits(contactId: string): string | undefined {
  const { language } = useFormat();
  const waiting = useWaitingProposals(contactId) ?? [];
  return useBooks(
    (state) =>
      waiting[0] && whatWaits(language, localLinkFigures(state, waiting[0].linkId), waiting),
  );
}
