import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { ProposalPage } from '@/components/trade/ProposalPage';
import { useProposal } from '@/hooks/trade/useProposal';
import { useTwins } from '@/hooks/trade/useTwins';
import { useBooks } from '@/hooks/useBooks';

export function ProposalScreen({ route }: StaticScreenProps<{ proposalId: string }>): ReactNode {
  const { t } = useTranslation();
  const file = useProposal(route.params.proposalId);
  const twins = useTwins();
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);
  if (!file || !twins || !areProductsLoaded) {
    return <Missing title={t('trade.inbox.title')} isLoading={file !== null} />;
  }
  // Matches are chosen by line, so they start afresh with each revision.
  const { id, revision } = file.proposal;
  return <ProposalPage key={`${id}/${revision}`} file={file} twin={twins.get(id)} />;
}
