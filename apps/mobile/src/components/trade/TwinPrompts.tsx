import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskAboutTwinContext } from '@/hooks/trade/useSaveDealing';
import type { AskAboutTwin, TwinAnswer } from '@/services/trade/twin-answers';
import { Sheet } from '../ui/Sheet';
import { TwinChoice } from './TwinChoice';

interface DuplicateQuestion {
  terms: Terms;
  theirs: Proposal;
  resolve: (answer: TwinAnswer | undefined) => void;
}

/** Shows the "same or separate?" that `useSavePartyDocument` asks, over the form being saved. */
export function TwinPrompts({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<DuplicateQuestion>();
  const ask = useCallback<AskAboutTwin>(
    (terms, theirs) => new Promise((resolve) => setQuestion({ terms, theirs, resolve })),
    [],
  );

  function close(answer?: TwinAnswer): void {
    setQuestion(undefined);
    question?.resolve(answer);
  }

  return (
    <AskAboutTwinContext value={ask}>
      {children}
      {question && (
        <Sheet title={t('trade.matching.twin.title')} onClose={() => close()}>
          <TwinChoice
            own={{ terms: question.terms, role: 'author' }}
            theirs={question.theirs}
            onAnswer={close}
          />
        </Sheet>
      )}
    </AskAboutTwinContext>
  );
}
