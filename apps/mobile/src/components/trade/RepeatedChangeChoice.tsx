import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import type { ProposalView } from '@jorakhata/domain/trade/duplicates';
import { agreedChangeOf } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeOnce } from '@/services/trade/repeated-changes';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { type AmountColumn, AmountColumns } from './AmountColumns';
import { titleInLedger } from './wording';

interface RepeatedChangeChoiceProps {
  proposal: Proposal;
  own: PartyDocument;
  matches: readonly LineMatch[];
  onSeparate: () => void;
}

/** Asks "same or separate?" about a correction, and another record that changes the debt by as much. */
export function RepeatedChangeChoice({
  proposal,
  own,
  matches,
  onSeparate,
}: RepeatedChangeChoiceProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(proposal.contactId);
  // The partner's own record is still wrong, if their correction of it is turned down.
  const areCorrections = own.kind === 'correction' && proposal.terms.kind === 'correction';
  const note = t(`trade.matching.${areCorrections ? 'correct.start.moved' : 'duplicate.dropped'}`);

  const columnOf = (side: 'yours' | 'theirs', view: ProposalView): AmountColumn => ({
    heading: t(`trade.matching.duplicate.${side}`),
    amountPaisa: Math.abs(agreedChangeOf(view)),
    details: [titleInLedger(t, view), format.day(view.terms.date, today)],
  });
  const columns = [
    columnOf('yours', { terms: termsOf(own, new Map()), role: 'author' }),
    columnOf('theirs', proposal),
  ];

  return (
    <Section title={t('trade.matching.duplicate.title')}>
      <Notice icon="copy-outline" text={t('trade.matching.duplicate.why.change', { name })} />
      <AmountColumns columns={columns} />
      <Button
        icon="checkmark"
        label={t('trade.matching.duplicate.same')}
        onPress={() => changeOnce(shop, proposal, own, { matches, note })}
      />
      <Button look="outline" label={t('trade.matching.duplicate.separate')} onPress={onSeparate} />
    </Section>
  );
}
