import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useKhata } from '@/providers/contexts';
import { answerSame, answerSeparate, type TwinAnswer } from '@/services/matching/twin-answers';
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
  const khata = useKhata();

  async function take(answer: TwinAnswer): Promise<void> {
    if (answer === 'separate') return answerSeparate(khata, proposal.id, twin.id);
    await answerSame(khata, proposal, twin);
    toast.done(t('matching.twin.counted'));
  }

  return (
    <Section title={t('matching.twin.title')}>
      <TwinChoice own={twin} theirs={proposal} onAnswer={take} />
    </Section>
  );
}
