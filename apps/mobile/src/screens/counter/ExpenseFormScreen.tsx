import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseForm } from '@/components/counter/ExpenseForm';
import { Missing } from '@/components/layout/Missing';
import { useStored } from '@/hooks/useHistory';

export function ExpenseFormScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const stored = useStored('document', documentId);

  if (documentId === undefined) return <ExpenseForm />;
  if (stored?.kind === 'expense') return <ExpenseForm stored={stored} />;
  return <Missing title={t('counter.shop.editExpense')} isLoading={stored === undefined} />;
}
