import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';
import { Text } from '../ui/Text';

/** Shows a reversed paid bill's total. It is read from the bill: a reversal has only the unpaid part. */
export function ReversedBillTotal({ billId }: { billId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const bill = useStored('document', billId);
  if (bill?.id !== billId || !('totalPaisa' in bill)) return null;
  return (
    <Text size="small" ink="quiet">
      {t('ledger.undoesPaid', { amount: format.money(bill.totalPaisa) })}
    </Text>
  );
}
