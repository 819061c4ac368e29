import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useMemo } from 'react';
import { allWaiting } from '@/services/trade/waiting';
import { useHistory } from '../useHistory';

/** What waits for an answer between the user and one contact, newest first. */
export function useWaiting(contactId: string | undefined): Proposal[] | undefined {
  const waiting = useHistory(allWaiting);
  return useMemo(
    () => waiting?.filter((each) => each.contactId === contactId),
    [waiting, contactId],
  );
}
