import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useShop } from '@/providers/contexts';
import { answerSame, answerSeparate, type TwinAnswer } from '@/services/trade/twin-answers';
import { Section } from '../ui/Card';
import { TwinChoice } from './TwinChoice';

/** Stands in place of Accept. After "separate", the proposal is answered like any other. */
export function TwinQuestion({
  proposal,
  twin,
}: {
  proposal: Proposal;
  twin: Proposal;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();

  async function take(answer: TwinAnswer): Promise<void> {
    if (answer === 'separate') return answerSeparate(shop, proposal.id, twin.id);
    await answerSame(shop, proposal, twin);
    toast.done(t('trade.matching.twin.counted'));
  }

  return (
    <Section title={t('trade.matching.twin.title')}>
      <TwinChoice own={twin} theirs={proposal} onAnswer={take} />
    </Section>
  );
}
