import { type ReactNode, useCallback, useState } from 'react';
import { AskAboutDuplicateContext } from '@/hooks/trade/useSavePartyDocument';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import type { AskAboutDuplicate, DuplicateAnswer } from '@/services/trade/duplicates';
import { Sheet } from '../ui/Sheet';
import { DuplicateChoice } from './DuplicateChoice';

interface Prompt {
  question: DuplicateQuestion;
  resolve: (answer: DuplicateAnswer | undefined) => void;
}

/** Shows the "same or separate?" that `useSavePartyDocument` asks, over the form being saved. */
export function DuplicatePrompts({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<Prompt>();
  const ask = useCallback<AskAboutDuplicate>(
    (question) => new Promise((resolve) => setPrompt({ question, resolve })),
    [],
  );

  function close(answer?: DuplicateAnswer): void {
    setPrompt(undefined);
    prompt?.resolve(answer);
  }

  return (
    <AskAboutDuplicateContext value={ask}>
      {children}
      {prompt && (
        <Sheet
          key={prompt.question.theirs.id}
          title={t('trade.matching.duplicate.title')}
          onClose={() => close()}
        >
          <DuplicateChoice question={prompt.question} onAnswer={close} />
        </Sheet>
      )}
    </AskAboutDuplicateContext>
  );
}
