import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentForm } from '@/components/counter/AdjustmentForm';
import { OpeningCashForm } from '@/components/counter/OpeningCashForm';
import { Missing } from '@/components/layout/Missing';
import { useHistory, useStored } from '@/hooks/useHistory';
import { beginningOf } from '@/services/counter/cashbox';

export function CashAdjustmentScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const document = useStored('document', documentId);
  const stored = document?.kind === 'cashAdjustment' ? document : undefined;
  const beginning = useHistory(beginningOf);
  const isLoading = document === undefined || beginning === undefined;

  if (documentId === OPENING_CASH_ID && !isLoading) {
    return <OpeningCashForm stored={stored} firstDay={beginning.firstDay} />;
  }
  if (documentId === undefined || stored) return <AdjustmentForm stored={stored} />;
  return <Missing title={t('counter.shop.cashbox')} isLoading={isLoading} />;
}
