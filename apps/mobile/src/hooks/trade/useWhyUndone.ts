import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { useStored } from '../useHistory';

/** Why a deleted or reversed document no longer counts. */
export function useWhyUndone({
  id,
  deleted,
  mergedIntoId,
  reversedById,
}: PartyDocument): 'voided' | 'rejected' | 'merged' | 'reversed' {
  const proposal = useStored('proposal', deleted ? id : reversedById);
  if (mergedIntoId || proposal?.history.at(-1)?.action === 'merge') return 'merged';
  if (!deleted) return 'reversed';
  return proposal?.status === 'rejected' ? 'rejected' : 'voided';
}
