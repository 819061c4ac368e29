import { useMemo } from 'react';
import { type ReviewItem, reviewItems } from '@/services/sync/review';
import { useBooks } from '../useBooks';

export function useReviewItems(): ReviewItem[] {
  const conflict = useBooks((state) => state.conflict);
  const refused = useBooks((state) => state.refused);
  const openProposals = useBooks((state) => state.openProposals);
  const requests = useBooks((state) => state.requests);
  return useMemo(
    () => reviewItems({ conflict, refused, openProposals, requests }),
    [conflict, refused, openProposals, requests],
  );
}
