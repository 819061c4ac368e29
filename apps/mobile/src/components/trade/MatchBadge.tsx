import { dayOf } from '@jorakhata/domain/calendar';
import type { Link } from '@jorakhata/domain/trade/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatch } from '@/hooks/trade/useMatch';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { PendingPill } from '../ui/PendingPill';
import { Pill } from '../ui/Pill';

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
    return <PendingPill reason="waiting" />;
  }
  if (status === 'notAgreed') {
    return <Pill tone="away" icon="alert-circle-outline" label={t('trade.matching.notAgreed')} />;
  }
  return <Pill tone="quiet" icon="cloud-upload-outline" label={t('kit.notSynced')} />;
}
