import { requestedTerms } from '@jorakhata/domain/trade/edits';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProposalForms } from '@/hooks/trade/useProposalForms';
import { useConfirm, useShop } from '@/providers/contexts';
import { cancelProposal, takeRequestedEdits } from '@/services/trade/revisions';
import { Button } from '../ui/Button';
import { NudgeButton } from './NudgeButton';

interface AuthorButtonsProps {
  proposal: Proposal;
  name: string;
  /** It has reached the partner, and nothing keeps them from accepting it. */
  mayNudge: boolean;
}

export function AuthorButtons({ proposal, name, mayNudge }: AuthorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const { revise } = useProposalForms(proposal);
  const asked = requestedTerms(proposal);
  const isAnythingLeft = !asked || termsTotal(asked) > 0;
  const take = t(
    proposal.history.at(-1)?.action === 'reprice' ? 'trade.takePrices' : 'trade.takeEdits',
  );

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.cancelTitle'),
      body: t('trade.cancelBody', { name }),
      yes: t('trade.cancel'),
      no: t('kit.keep'),
      isDestructive: true,
    });
    if (isSure) await cancelProposal(shop, proposal);
  }

  return (
    <>
      {proposal.status === 'sent' && mayNudge && <NudgeButton proposal={proposal} />}
      {proposal.status === 'changeRequested' && isAnythingLeft && revise && (
        <Button
          icon="checkmark"
          label={asked ? take : t('trade.sendAgain')}
          onPress={() => takeRequestedEdits(shop, proposal)}
        />
      )}
      <View className="flex-row gap-3">
        <Button look="danger" className="flex-1" label={t('trade.cancel')} onPress={cancel} />
        {revise && (
          <Button look="outline" className="flex-1" label={t('kit.edit')} onPress={revise} />
        )}
      </View>
    </>
  );
}
