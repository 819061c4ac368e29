import type { Promised } from '@jorakhata/domain/trade/inspection';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback, useMemo } from 'react';
import { awaitingMe } from '@/services/trade/inbox';
import { type ProposalFile, readProposalFile } from '@/services/trade/proposal-file';
import { twinsToAnswer } from '@/services/trade/twins';
import { allWaiting, type Pending, promisedInQueue } from '@/services/trade/waiting';
import { useBooks, useSlices } from '../useBooks';
import { useHistory } from '../useHistory';
import { useShelves } from './useShelves';

export function usePending(): Pending {
  return useSlices(({ openProposals, requests }) => ({ openProposals, requests }));
}

export function useAwaitingMe(): Proposal[] {
  const pending = usePending();
  return useMemo(() => awaitingMe(pending), [pending]);
}

export function usePromised(): Promised {
  const inventory = useShelves();
  const pending = usePending();
  return useMemo(() => promisedInQueue(inventory, pending), [inventory, pending]);
}

/** The open proposals between the user and one contact, newest first. */
export function useWaiting(contactId: string | undefined): Proposal[] | undefined {
  const waiting = useHistory(allWaiting);
  return useMemo(
    () => waiting?.filter((each) => each.contactId === contactId),
    [waiting, contactId],
  );
}

/** Undefined while loading, and null when the books have no such proposal. */
export function useProposal(id: string | undefined): ProposalFile | null | undefined {
  return useHistory(useCallback(async (books) => (id ? readProposalFile(books, id) : null), [id]));
}

/** Maps the id of each proposal awaiting the user's answer to the one that it may duplicate. */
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
