import type { Link } from '@jorakhata/domain/trade/link';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useMatch } from '@/hooks/trade/useMatch';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { checkQuietly } from '@/services/trade/watch-matches';
import { Section } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BothBooks } from './FacingPages';
import { MatchBadge } from './MatchBadge';

/** The badge of an open ledger. It is checked afresh, and a tap shows what both books came to. */
export function MatchProof({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const { status, check } = useMatch(link);
  const reason = status === 'notAgreed' && !link.isStartAgreed ? 'start' : status;
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    const left = new AbortController();
    void checkQuietly(shop, [link.id], left.signal);
    return () => left.abort();
  }, [shop, link.id]);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="-my-2 min-h-11 justify-center active:opacity-70"
      >
        <MatchBadge link={link} />
      </Pressable>
      {isOpen && (
        <Sheet title={t('trade.matching.explainTitle')} onClose={() => setOpen(false)}>
          <Text ink="quiet">{t(`trade.matching.explain.${reason}`)}</Text>
          {check && (
            <Section
              title={t('trade.matching.checkedAt', { when: format.moment(check.checkedAt, today) })}
            >
              <BothBooks ownPaisa={check.agreedPaisa} theirPaisa={0 - check.partnerAgreedPaisa} />
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}
