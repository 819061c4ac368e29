import type { ProposalView } from '@jorakhata/domain/trade/duplicates';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { DuplicateAnswer } from '@/services/trade/duplicates';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { type AmountColumn, AmountColumns } from './AmountColumns';
import { titleInLedger } from './wording';

type ComparedRecord = ProposalView & Partial<Pick<Proposal, 'status'>>;

interface DuplicateChoiceProps {
  own: ComparedRecord;
  theirs: Proposal;
  onAnswer: (answer: DuplicateAnswer) => unknown;
}

/** Shows two records that may be duplicates side by side, and asks "same or separate?". */
export function DuplicateChoice({ own, theirs, onAnswer }: DuplicateChoiceProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(theirs.contactId);

  const kept = own.status === 'accepted' ? own : theirs;
  const columnOf = (heading: string, { terms, role, status }: ComparedRecord): AmountColumn => ({
    heading,
    amountPaisa: termsTotal(terms),
    details: [
      titleInLedger(t, { terms, role }),
      paidOn(terms) > 0 && t('counter.paidOf', { amount: format.money(paidOn(terms)) }),
      format.day(terms.date, today),
      terms.reference,
      status === 'accepted' && t('trade.matching.duplicate.accepted'),
      role === kept.role && t('trade.matching.duplicate.kept'),
    ],
  });
  const amount = format.money(termsTotal(kept.terms));
  const differs = [termsTotal, paidOn].some((figure) => figure(own.terms) !== figure(theirs.terms));

  return (
    <View className="gap-2.5">
      <Notice
        icon="copy-outline"
        text={
          differs
            ? t('trade.matching.duplicate.bodyDiffers', { amount })
            : t('trade.matching.duplicate.body', { name })
        }
      />
      <AmountColumns
        columns={[
          columnOf(t('trade.matching.duplicate.yours'), own),
          columnOf(t('trade.matching.duplicate.theirs'), theirs),
        ]}
      />
      <Button
        icon="checkmark"
        label={t('trade.matching.duplicate.same')}
        onPress={() => onAnswer('same')}
      />
      <Button
        look="outline"
        label={t('trade.matching.duplicate.separate')}
        onPress={() => onAnswer('separate')}
      />
    </View>
  );
}

function paidOn(terms: Terms): number {
  return 'paidPaisa' in terms ? terms.paidPaisa : 0;
}
