import type { Link } from '@jorakhata/domain/trade/link';
import { type LinkCheck, matchStatus, type MatchStatus } from '@jorakhata/domain/trade/match-check';
import { queuedActionOn } from '@/database/selectors';
import { ownFigures } from '@/services/trade/match-checks';
import { useBooks } from '../useBooks';
import { useWaiting } from './useWaiting';

export function useMatch({ id, contactId, isStartAgreed }: Link): {
  status: MatchStatus;
  check: LinkCheck | undefined;
} {
  const waiting = useWaiting(contactId) ?? [];
  const check = useBooks((state) => state.matchChecks.get(id));
  const status = useBooks((state) =>
    matchStatus({
      isStartAgreed,
      check,
      own: ownFigures(state, id),
      hasUnsent: waiting.some((each) => queuedActionOn(state, each.id) !== undefined),
    }),
  );
  return { status, check };
}
