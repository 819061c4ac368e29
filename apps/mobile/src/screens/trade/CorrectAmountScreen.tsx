import { isBill } from '@jorakhata/domain/documents/document';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { AmountCorrectionForm } from '@/components/trade/AmountCorrectionForm';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { useStored } from '@/hooks/useHistory';

export function CorrectAmountScreen({
  route,
}: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { t } = useTranslation();
  const original = useStored('document', route.params.documentId);
  const corrections = useCorrections(route.params.documentId);

  if (original && corrections && (original.kind === 'entry' || isBill(original))) {
    return <AmountCorrectionForm original={original} corrections={corrections} />;
  }
  const isLoading = original === undefined || corrections === undefined;
  return <Missing title={t('trade.matching.correct.amountTitle')} isLoading={isLoading} />;
}
