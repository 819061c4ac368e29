import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { EditRequestForm } from '@/components/trade/EditRequestForm';
import { useStored } from '@/hooks/useHistory';

export function RequestEditScreen({ route }: StaticScreenProps<{ proposalId: string }>): ReactNode {
  const { t } = useTranslation();
  const proposal = useStored('proposal', route.params.proposalId);
  if (!proposal)
    return <Missing title={t('trade.requestEdit')} isLoading={proposal === undefined} />;
  return <EditRequestForm proposal={proposal} />;
}
