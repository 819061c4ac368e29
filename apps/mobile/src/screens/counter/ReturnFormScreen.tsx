import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReturnForm } from '@/components/counter/ReturnForm';
import { Missing } from '@/components/layout/Missing';
import { useReturns } from '@/hooks/counter/useReturns';
import { useBooks } from '@/hooks/useBooks';
import { useStored } from '@/hooks/useHistory';

/** `documentId` edits a return, or starts a new one from a rejected one. */
export function ReturnFormScreen({
  route,
}: StaticScreenProps<{ billId: string; documentId?: string }>): ReactNode {
  const { billId, documentId } = route.params;
  const { t } = useTranslation();
  const bill = useStored('document', billId);
  const edited = useStored('document', documentId);
  const returns = useReturns(billId);
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);

  const isLoading = bill === undefined || edited === undefined || !returns || !areProductsLoaded;
  if (isLoading || !bill || !isBill(bill)) {
    return <Missing title={t('counter.returnTitle')} isLoading={isLoading} />;
  }
  return (
    <ReturnForm
      bill={bill}
      returns={returns}
      edited={edited && isReturn(edited) ? edited : undefined}
    />
  );
}
