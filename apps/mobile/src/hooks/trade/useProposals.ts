import { hasTakenGoods } from '@jorakhata/domain/trade/batch';
import { unansweredNotes } from '@jorakhata/domain/trade/duplicate-notes';
import { type ReservedStock, reserveStock } from '@jorakhata/domain/trade/inspection';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback, useMemo } from 'react';
import {
  type DuplicateQuestion,
  duplicatesOf,
  openDuplicates,
  possibleDoubles,
} from '@/services/trade/duplicate-questions';
import {
  awaitingMe,
  inboxCount,
  type ProposalWithDocuments,
  questionedProposals,
  readProposalWithDocuments,
} from '@/services/trade/inbox';
import { allWaiting, type PendingProposals, stockSpokenFor } from '@/services/trade/waiting';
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
  const orders = useBooks((state) => state.openOrders);
  return useMemo(() => stockSpokenFor(inventory, pending, orders), [inventory, pending, orders]);
}

/** The stock that one proposal cannot have. An order also comes after the purchases that wait. */
export function useStockAheadOf({ terms: { kind } }: Proposal): ReservedStock {
  const inventory = useInventory();
  const reserved = useReservedStock();
  const awaiting = useProposalsToAnswer();
  return useMemo(() => {
    if (kind !== 'order') return reserved;
    const ahead = new Map(reserved);
    for (const other of awaiting.filter(hasTakenGoods)) {
      // A possible double of the user's own sale has come off the stock already.
      if (other.role === 'receiver' && unansweredNotes(other).length === 0)
        reserveStock(ahead, inventory, other);
    }
    return ahead;
  }, [kind, reserved, awaiting, inventory]);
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
    id ? undefined : null,
  );
}

/** By proposal: the first "same or separate?" that is not settled about it. */
export function useDuplicates(
  onlyContactId?: string,
): ReadonlyMap<string, DuplicateQuestion> | undefined {
  const requests = useBooks((state) => state.requests);
  const mapping = useBooks((state) => state.mapping);
  return useHistory(
    useCallback(
      async (books) => {
        const state = { ...books.state.getState(), requests, mapping };
        const open = await openDuplicates(books, state, onlyContactId);
        return new Map(open.reverse().map((question) => [question.proposal.id, question]));
      },
      [requests, mapping, onlyContactId],
    ),
  );
}

/** Every "same or separate?" about one record, those that were answered "separate" too. */
export function useDuplicatesOf(id: string): DuplicateQuestion[] {
  const requests = useBooks((state) => state.requests);
  return useHistory(
    useCallback(
      (books) => duplicatesOf(books, id, { ...books.state.getState(), requests }),
      [id, requests],
    ),
    [],
  );
}

export function usePossibleDoubles(contactId: string | undefined): DuplicateQuestion[] {
  return useHistory(possibleDoubles, []).filter(({ own }) => own.contactId === contactId);
}

export function useQuestionedProposals(): Proposal[] {
  const requests = useBooks((state) => state.requests);
  return useHistory(
    useCallback(
      (books) => questionedProposals(books, { ...books.state.getState(), requests }),
      [requests],
    ),
    [],
  );
}

export function useInboxCount(): number {
  return useBooks(inboxCount) + useQuestionedProposals().length;
}
