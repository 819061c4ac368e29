import { batchable } from '@jorakhata/domain/trade/batch';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { BatchPage } from '@/components/trade/inbox/BatchPage';
import { useTwins } from '@/hooks/matching/useTwins';
import { useAwaitingMe } from '@/hooks/trade/useAwaitingMe';
import { useBooks } from '@/hooks/useBooks';

export function AcceptSeveralScreen(): ReactNode {
  const { t } = useTranslation();
  const awaiting = useAwaitingMe();
  const twins = useTwins();
  const isShelfLoaded = useBooks((state) => state.isShelfLoaded);
  const proposals = useMemo(() => twins && batchable(awaiting, twins), [awaiting, twins]);
  if (!proposals || !isShelfLoaded) return <Missing title={t('trade.several.title')} isLoading />;
  return <BatchPage proposals={proposals} />;
}
