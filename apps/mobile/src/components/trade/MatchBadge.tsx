import { dayOf } from '@jorakhata/domain/calendar';
import type { Link } from '@jorakhata/domain/trade/link';
import { type LinkCheck, matchStatus, type MatchStatus } from '@jorakhata/domain/trade/match-check';
import { type ReactNode, useEffect, useState } from 'react';
import { queuedActionOn } from '@/database/selectors';
import { usePossibleDoubles, useWaitingProposals } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { localLinkFigures } from '@/services/trade/match-checks';
import { checkMatchesQuietly } from '@/services/trade/watch-matches';
import { Section } from '../ui/Card';
import { Pill, WaitingPill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { OwnAndPartnerBalances } from './AmountColumns';

export function MatchBadge({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { status, check } = useMatch(link);

  if (status === 'matched' && check) {
    const day = dayOf(check.checkedAt);
    const when = day === today ? format.time(check.checkedAt) : format.date(day, 'd MMM');
    return (
      <Pill tone="toward" icon="checkmark-done" label={t('trade.matching.matched', { when })} />
    );
  }
  if (status === 'waiting') {
    return <WaitingPill />;
  }
  if (status === 'maybeDoubled') {
    return <Pill tone="waiting" icon="copy-outline" label={t('trade.matching.maybeDoubled')} />;
  }
  if (status === 'notAgreed') {
    return <Pill tone="away" icon="alert-circle-outline" label={t('trade.matching.notAgreed')} />;
  }
  return <Pill tone="quiet" icon="cloud-upload-outline" label={t('kit.notSynced')} />;
}

/** The match badge on a ledger screen. It rechecks on opening, and a tap shows both balances. */
export function MatchDetailsButton({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const { status, check } = useMatch(link);
  const reason = reasonFor(status, link, check);
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    const unmounted = new AbortController();
    void checkMatchesQuietly(shop, [link.id], unmounted.signal);
    return () => unmounted.abort();
  }, [shop, link.id]);

  return (
    <>
      <Tappable
        role="button"
        onPress={() => setOpen(true)}
        className="-my-2 min-h-11 justify-center active:opacity-70"
      >
        <MatchBadge link={link} />
      </Tappable>
      {isOpen && (
        <Sheet title={t('trade.matching.explainTitle')} onClose={() => setOpen(false)}>
          <Text ink="quiet">{t(`trade.matching.explain.${reason}`)}</Text>
          {check && (
            <Section
              title={t('trade.matching.checkedAt', { when: format.moment(check.checkedAt, today) })}
            >
              <OwnAndPartnerBalances
                ownPaisa={check.agreedPaisa}
                theirPaisa={0 - check.partnerAgreedPaisa}
              />
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}

function reasonFor(
  status: MatchStatus,
  link: Link,
  check: LinkCheck | undefined,
): MatchStatus | 'start' | 'partnerAsked' {
  if (status === 'notAgreed' && !link.isStartAgreed) return 'start';
  return status === 'maybeDoubled' && check?.partnerHasQuestion ? 'partnerAsked' : status;
}

function useMatch({ id, contactId, isStartAgreed }: Link): {
  status: MatchStatus;
  check: LinkCheck | undefined;
} {
  const waiting = useWaitingProposals(contactId) ?? [];
  const hasQuestion = usePossibleDoubles(contactId).length > 0;
  const check = useBooks((state) => state.matchChecks.get(id));
  const status = useBooks((state) =>
    matchStatus({
      isStartAgreed,
      hasQuestion,
      check,
      own: localLinkFigures(state, id),
      hasUnsent: waiting.some((each) => queuedActionOn(state, each.id) !== undefined),
    }),
  );
  return { status, check };
}
