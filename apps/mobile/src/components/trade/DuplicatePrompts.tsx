import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskAboutDuplicateContext } from '@/hooks/trade/useSavePartyDocument';
import type { AskAboutDuplicate, DuplicateAnswer } from '@/services/trade/duplicates';
import { Sheet } from '../ui/Sheet';
import { DuplicateChoice } from './DuplicateChoice';

interface DuplicateQuestion {
  terms: Terms;
  theirs: Proposal;
  resolve: (answer: DuplicateAnswer | undefined) => void;
}

/** Shows the "same or separate?" that `useSavePartyDocument` asks, over the form being saved. */
export function DuplicatePrompts({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<DuplicateQuestion>();
  const ask = useCallback<AskAboutDuplicate>(
    (terms, theirs) => new Promise((resolve) => setQuestion({ terms, theirs, resolve })),
    [],
  );

  function close(answer?: DuplicateAnswer): void {
    setQuestion(undefined);
    question?.resolve(answer);
  }

  return (
    <AskAboutDuplicateContext value={ask}>
      {children}
      {question && (
        <Sheet title={t('trade.matching.duplicate.title')} onClose={() => close()}>
          <DuplicateChoice
            own={{ terms: question.terms, role: 'author' }}
            theirs={question.theirs}
            onAnswer={close}
          />
        </Sheet>
      )}
    </AskAboutDuplicateContext>
  );
}
