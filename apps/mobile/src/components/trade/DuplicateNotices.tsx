import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useDuplicatesOf, usePossibleDoubles } from '@/hooks/trade/useProposals';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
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
  const keptApart = useDuplicatesOf(proposal.id).filter((each) => each.keptApart);
  const [isChanging, setChanging] = useState(false);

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
  const answered = question ? [question] : keptApart;
  const outcome = answered[0]?.keptApart ?? 'claimed';
  return (
    <>
      {!question && proposal.duplicates?.some(({ state }) => state === 'merged') && (
        <Notice
          tone="toward"
          icon="git-merge-outline"
          text={t('trade.matching.duplicate.outcome.merged')}
        />
      )}
      {answered.length > 0 && (
        <Notice
          tone={outcome === 'separate' ? 'primary' : 'waiting'}
          icon="copy-outline"
          text={t(`trade.matching.duplicate.outcome.${outcome}`, { name })}
          action={{ label: t('trade.matching.duplicate.change'), onPress: () => setChanging(true) }}
        />
      )}
      {isChanging && <AnswerAgainSheet questions={answered} onClose={() => setChanging(false)} />}
    </>
  );
}

/** Asks "same or separate?" again, so that the user can change their answer. */
export function AnswerAgainSheet({
  questions,
  onClose,
}: {
  questions: readonly DuplicateQuestion[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <Sheet title={t('trade.matching.duplicate.title')} onClose={onClose}>
      {questions.map((question) => (
        <DuplicateChoice
          key={question.ids.join()}
          question={question}
          onAnswer={async (answer) => {
            await answerDuplicate(shop, question, answer);
            onClose();
            toast.done(t('trade.matching.duplicate.answered'));
          }}
        />
      ))}
    </Sheet>
  );
}

/** In a contact's ledger: warns that the balance may count something twice. */
export function DuplicateWarning({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proposals = usePossibleDoubles(contactId).map(({ proposal }) => proposal);
  const proposalId = proposals.find(({ status }) => status === 'accepted')?.id;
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
