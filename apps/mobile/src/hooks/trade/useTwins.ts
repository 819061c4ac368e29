import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback } from 'react';
import { twinsToAnswer } from '@/services/trade/twins';
import { useBooks } from '../useBooks';
import { useHistory } from '../useHistory';

/** For each proposal that awaits this user's answer and may be a double, the record that it resembles. */
export function useTwins(): ReadonlyMap<string, Proposal> | undefined {
  const requests = useBooks((state) => state.requests);
  const separateFrom = useBooks((state) => state.separateFrom);
  return useHistory(
    useCallback(
      (books) => twinsToAnswer(books, { ...books.state.getState(), requests, separateFrom }),
      [requests, separateFrom],
    ),
  );
}
