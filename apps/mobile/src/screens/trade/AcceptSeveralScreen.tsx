import { batchable } from '@jorakhata/domain/trade/batch';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { BatchPage } from '@/components/trade/BatchPage';
import { useAwaitingMe } from '@/hooks/trade/useAwaitingMe';
import { useTwins } from '@/hooks/trade/useTwins';
import { useBooks } from '@/hooks/useBooks';

export function AcceptSeveralScreen(): ReactNode {
  const { t } = useTranslation();
  const awaiting = useAwaitingMe();
  const twins = useTwins();
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);
  const proposals = useMemo(() => twins && batchable(awaiting, twins), [awaiting, twins]);
  if (!proposals || !areProductsLoaded)
    return <Missing title={t('trade.several.title')} isLoading />;
  return <BatchPage proposals={proposals} />;
}
