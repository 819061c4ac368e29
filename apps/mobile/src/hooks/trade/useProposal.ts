import { useCallback } from 'react';
import { type ProposalFile, readProposalFile } from '@/services/trade/proposal-file';
import { useHistory } from '../useHistory';

/** Undefined while loading, and null when the books have no such proposal. */
export function useProposal(id: string | undefined): ProposalFile | null | undefined {
  return useHistory(useCallback(async (books) => (id ? readProposalFile(books, id) : null), [id]));
}
