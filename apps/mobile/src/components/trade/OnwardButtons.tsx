import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { wasTurnedBack } from '@jorakhata/domain/trade/proposal';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAwaitingMe } from '@/hooks/trade/useAwaitingMe';
import { useProposalForms } from '@/hooks/trade/useProposalForms';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { ProposalFile } from '@/services/trade/proposal-file';
import { Button } from '../ui/Button';
import { NudgeButton } from './NudgeButton';

/** Where to go from a proposal that the user has nothing more to decide on. */
export function OnwardButtons({
  file,
  isQueued,
}: {
  file: ProposalFile;
  isQueued: boolean;
}): ReactNode {
  const { proposal, own } = file;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const { copy } = useProposalForms(proposal);
  const others = useAwaitingMe().filter(({ id }) => id !== proposal.id);
  const [next] = others;

  function openBooks(): void {
    if (own && proposal.status === 'accepted') openDocument(own);
    else navigation.navigate('ContactLedger', { contactId: proposal.contactId });
  }

  let first = (
    <Button look="outline" icon="book-outline" label={t('trade.openRecord')} onPress={openBooks} />
  );
  if (isOpen(proposal) && !isQueued) first = <NudgeButton proposal={proposal} />;
  if (wasTurnedBack(proposal))
    first = <Button icon="copy-outline" label={t('trade.sendCopy')} onPress={copy} />;

  // Next is not where Accept was, so that taps in one place cannot run on into another order.
  return (
    <>
      {first}
      {next && (
        <Button
          look="tinted"
          icon="arrow-forward"
          label={t('trade.next', { count: others.length })}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Proposal', { proposalId: next.id }))
          }
        />
      )}
    </>
  );
}
