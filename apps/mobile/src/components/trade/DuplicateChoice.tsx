import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { planMerge } from '@jorakhata/domain/trade/merge';
import {
  amountOf,
  haveRivalFigures,
  isFromBeforeLink,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import type { DuplicateAnswer } from '@/services/trade/duplicates';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { type AmountColumn, AmountColumns } from './AmountColumns';
import { DuplicateDifferences } from './DuplicateDifferences';
import { titleInLedger } from './wording';

interface DuplicateChoiceProps {
  question: DuplicateQuestion;
  onAnswer: (answer: DuplicateAnswer) => unknown;
}

/** A bill counts as the record of whoever put the payment on it, who need not be its author. */
type Heading = 'yours' | 'theirs' | 'yourPayment' | 'theirPayment';

/** Shows two records that may be duplicates side by side, and asks "same or separate?". */
export function DuplicateChoice({ question, onAnswer }: DuplicateChoiceProps): ReactNode {
  const { own, theirs, proposal, saidSame } = question;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(proposal.contactId);

  function columnOf(heading: Heading, document: MergeableDocument): AmountColumn {
    const paidPaisa = document.kind === 'entry' ? 0 : document.paidPaisa;
    const view =
      document.id === proposal.id && proposal.status !== 'accepted'
        ? proposal
        : ({ terms: termsOf(document, new Map()), role: 'author' } as const);
    return {
      heading: t(`trade.matching.duplicate.${heading}`),
      amountPaisa: amountOf(document),
      details: [
        document.linkState === 'ordered' ? t('trade.kind.order') : titleInLedger(t, view),
        paidPaisa > 0 && t('counter.paidOf', { amount: format.money(paidPaisa) }),
        format.day(document.date, today),
        own.reference === theirs.reference && document.reference,
        document.linkState === 'accepted' && t('trade.matching.duplicate.accepted'),
        isFromBeforeLink(document) && t('trade.matching.duplicate.beforeLink'),
      ],
    };
  }

  const ownColumn = columnOf(own.recordedBy === 'partner' ? 'yourPayment' : 'yours', own);
  const theirColumn = columnOf(theirs.recordedBy === 'me' ? 'theirPayment' : 'theirs', theirs);
  const entry = own.kind === 'entry' ? own : theirs;
  const amount = format.money(amountOf(entry));
  const isRival = haveRivalFigures(own, theirs);
  const mayNeedPartner = planMerge(question, 'own').needsPartner && saidSame !== 'partner';

  return (
    <View className="gap-2.5">
      {saidSame === 'partner' && (
        <Notice
          tone="primary"
          icon="git-merge-outline"
          text={t('trade.matching.duplicate.partnerSays', { name })}
        />
      )}
      <Notice
        icon="copy-outline"
        text={t(`trade.matching.duplicate.why.${reasonToAsk(question)}`, { name, amount })}
      />
      <AmountColumns columns={[ownColumn, theirColumn]} />
      <DuplicateDifferences pair={question} />
      <Button
        icon="checkmark"
        label={t(`trade.matching.duplicate.${isRival ? 'sameAsTheirs' : 'same'}`)}
        onPress={() => onAnswer('same')}
      />
      {isRival && (
        <Button
          icon="checkmark"
          label={t('trade.matching.duplicate.sameAsMine')}
          onPress={() => onAnswer('sameAsMine')}
        />
      )}
      <Button
        look="outline"
        label={t('trade.matching.duplicate.separate')}
        onPress={() => onAnswer('separate')}
      />
      {mayNeedPartner && (
        <Text size="small" ink="quiet">
          {t('trade.matching.duplicate.partnerConfirms', { name })}
        </Text>
      )}
    </View>
  );
}

function reasonToAsk({
  own,
  theirs,
  parts,
}: DuplicateQuestion): 'alike' | 'rival' | 'money' | 'total' | 'unpaid' {
  if (own.kind === theirs.kind) return haveRivalFigures(own, theirs) ? 'rival' : 'alike';
  if (!parts.includes('goods')) return 'money';
  return amountOf(own) === amountOf(theirs) ? 'total' : 'unpaid';
}
