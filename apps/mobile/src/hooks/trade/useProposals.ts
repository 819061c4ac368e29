import type { ReservedStock } from '@jorakhata/domain/trade/inspection';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback, useMemo } from 'react';
import { duplicatesToAnswer } from '@/services/trade/duplicates';
import {
  awaitingMe,
  inboxCount,
  type ProposalWithDocuments,
  readProposalWithDocuments,
} from '@/services/trade/inbox';
import { allWaiting, type PendingProposals, stockReservedInQueue } from '@/services/trade/waiting';
import { useBooks, useSlices } from '../useBooks';
import { useHistory } from '../useHistory';
import { useInventory } from './useInventory';

export function usePendingProposals(): PendingProposals {
  return useSlices(({ openProposals, requests }) => ({ openProposals, requests }));
}

export function useProposalsToAnswer(): Proposal[] {
  const pending = usePendingProposals();
  return useMemo(() => awaitingMe(pending), [pending]);
}

export function useReservedStock(): ReservedStock {
  const inventory = useInventory();
  const pending = usePendingProposals();
  return useMemo(() => stockReservedInQueue(inventory, pending), [inventory, pending]);
}

/** The open proposals between the user and one contact, newest first. */
export function useWaitingProposals(contactId: string | undefined): Proposal[] | undefined {
  const waiting = useHistory(allWaiting);
  return useMemo(
    () => waiting?.filter((each) => each.contactId === contactId),
    [waiting, contactId],
  );
}

/** Undefined while loading, and null when the books have no such proposal. */
export function useProposal(id: string | undefined): ProposalWithDocuments | null | undefined {
  return useHistory(
    useCallback(async (books) => (id ? readProposalWithDocuments(books, id) : null), [id]),
  );
}

/** Maps the id of each proposal awaiting the user's answer to the one that it may duplicate. */
export function useDuplicates(): ReadonlyMap<string, Proposal> | undefined {
  const requests = useBooks((state) => state.requests);
  const separateFrom = useBooks((state) => state.separateFrom);
  return useHistory(
    useCallback(
      (books) => duplicatesToAnswer(books, { ...books.state.getState(), requests, separateFrom }),
      [requests, separateFrom],
    ),
  );
}

export function useInboxCount(): number {
  return useBooks(inboxCount);
}
