import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback } from 'react';
import { awaitingOthers, closedProposals } from '@/services/trade/inbox';
import { openInvitations } from '@/services/trade/invitations';
import { useBooks } from '../useBooks';
import { useHistory, usePagedHistory } from '../useHistory';
import { useAwaitingMe } from './useAwaitingMe';
import { usePending } from './usePending';

export const TRAYS = ['forYou', 'sent', 'done'] as const;
export type TrayName = (typeof TRAYS)[number];

interface Tray {
  /** Undefined while loading. */
  proposals: Proposal[] | undefined;
  invitations: Link[];
  loadMore?: () => void;
}

/** The inbox's three trays. What is done is read only while it is shown. */
export function useTrays(shown: TrayName): Record<TrayName, Tray> {
  const pending = usePending();
  const link = useBooks((state) => state.link);
  const sent = useHistory(useCallback((books) => awaitingOthers(books, pending), [pending]));
  const isDoneShown = shown === 'done';
  const { items, loadMore } = usePagedHistory(
    useCallback(
      async (books, limit) => (isDoneShown ? closedProposals(books, limit) : []),
      [isDoneShown],
    ),
  );
  return {
    forYou: { proposals: useAwaitingMe(), invitations: openInvitations({ link }, 'invitee') },
    sent: { proposals: sent, invitations: openInvitations({ link }, 'inviter') },
    done: { proposals: items, invitations: [], loadMore },
  };
}
