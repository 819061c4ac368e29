import type { Session } from '@jorakhata/domain/account/session';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { sessionIfApproved } from '@/services/account/claims';
import { reportUnexpected } from '@/services/errors';
import { isRefusal } from '@/services/sync/refusals';
import { toast } from '../toast';

const CHECK_EVERY_MS = 3000;

type Settle = (ask: () => Promise<Session | null>) => Promise<void>;

/**
 * Keeps checking whether a claim was approved, and gives a function to settle it another way.
 * The two take turns, or a check could find the claim spent and take it for expired.
 */
export function useClaim(
  claimToken: string,
  onSession: (session: Session) => Promise<void>,
  onEnded: () => void,
): Settle {
  const { t } = useTranslation();
  const { apiUrl, crashes } = useDevice();
  const [inTurn] = useState(() => pLimit(1));
  const isSettled = useRef(false);

  const settle: Settle = (ask) =>
    inTurn(async () => {
      const session = isSettled.current ? null : await ask();
      if (!session) return;
      await onSession(session);
      isSettled.current = true;
    });

  const check = useEffectEvent(() => {
    if (inTurn.activeCount > 0) return;
    settle(() => sessionIfApproved(apiUrl, claimToken)).catch((error: unknown) => {
      reportUnexpected(crashes, error);
      if (!isRefusal(error, 'claimEnded')) return;
      toast.problem(t('problems.refusal.claimEnded'));
      onEnded();
    });
  });

  useEffect(() => {
    const timer = setInterval(() => check(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return settle;
}
