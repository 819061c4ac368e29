import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useQuestionedProposals } from '@/hooks/trade/useProposals';
import { useShop } from '@/providers/contexts';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { DuplicateChoice } from './DuplicateChoice';

/** On a proposal's page: "same or separate?", or what has come of the answer. */
export function DuplicateStatus({
  proposal,
  question,
}: {
  proposal: Proposal;
  question?: DuplicateQuestion;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const name = useContactName(proposal.contactId);

  if (question && question.saidSame !== 'me') {
    return (
      <Section title={t('trade.matching.duplicate.title')}>
        <DuplicateChoice
          question={question}
          onAnswer={(answer) => answerDuplicate(shop, question, answer)}
        />
      </Section>
    );
  }
  const states = proposal.duplicates?.map(({ state }) => state);
  const outcome = question
    ? 'claimed'
    : states?.findLast((state) => state === 'merged' || state === 'disputed');
  if (!outcome) return null;
  const text = t(`trade.matching.duplicate.outcome.${outcome}`, { name });
  return (
    <Notice
      tone={outcome === 'merged' ? 'toward' : 'waiting'}
      icon="git-merge-outline"
      text={text}
    />
  );
}

/** In a contact's ledger: warns that the balance may count something twice. */
export function DuplicateWarning({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proposalId = useQuestionedProposals().find((each) => each.contactId === contactId)?.id;
  if (!proposalId) return null;
  return (
    <Notice
      icon="copy-outline"
      text={t('trade.matching.duplicate.warning')}
      action={{
        label: t('trade.matching.start.see'),
        onPress: () => navigation.navigate('Proposal', { proposalId }),
      }}
    />
  );
}
