import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskAboutTwinContext } from '@/hooks/trade/useSaveDealing';
import type { AskAboutTwin, TwinAnswer } from '@/services/trade/twin-answers';
import { Sheet } from '../ui/Sheet';
import { TwinChoice } from './TwinChoice';

interface Asked {
  terms: Terms;
  theirs: Proposal;
  resolve: (answer: TwinAnswer | undefined) => void;
}

/** Shows the "same or separate?" that `useSaveDealing` asks, over whichever form is saving. */
export function TwinPrompts({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked>();
  const ask = useCallback<AskAboutTwin>(
    (terms, theirs) => new Promise((resolve) => setAsked({ terms, theirs, resolve })),
    [],
  );

  function close(answer?: TwinAnswer): void {
    setAsked(undefined);
    asked?.resolve(answer);
  }

  return (
    <AskAboutTwinContext value={ask}>
      {children}
      {asked && (
        <Sheet title={t('trade.matching.twin.title')} onClose={() => close()}>
          <TwinChoice
            own={{ terms: asked.terms, role: 'author' }}
            theirs={asked.theirs}
            onAnswer={close}
          />
        </Sheet>
      )}
    </AskAboutTwinContext>
  );
}
