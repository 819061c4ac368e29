import type { Link } from '@jorakhata/domain/trade/link';
import { balanceIfAccepted } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type LedgerLine, ledgerOf } from '@/database/history';
import { runsBy } from '@/services/runs';
import { ownFigures } from '@/services/trade/match-checks';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import { usePagedHistory } from '../useHistory';
import { useWaiting } from './useWaiting';

type Part = 'agreed' | 'frozen' | 'notAgreed';

interface LedgerSections {
  sections: { title?: string; items: (LedgerLine | Proposal)[] }[] | undefined;
  loadMore: () => void;
}

/** A contact's ledger. A linked one opens with what waits, and names what is agreed and what is not. */
export function useLedgerSections(contactId: string, link: Link | undefined): LedgerSections {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useWaiting(contactId);
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => ledgerOf(books, contactId, limit), [contactId]),
  );
  const outlookPaisa = useBooks((state) =>
    link && waiting ? balanceIfAccepted(ownFigures(state, link.id), waiting) : 0,
  );

  if (!items || !waiting) return { sections: undefined, loadMore };
  if (!link) return { sections: [{ items }], loadMore };

  const amount = format.money(Math.abs(outlookPaisa));
  const outlook =
    outlookPaisa === 0
      ? t('trade.matching.ifAcceptedSettled')
      : t(outlookPaisa > 0 ? 'trade.matching.ifAcceptedGet' : 'trade.matching.ifAcceptedGive', {
          amount,
        });
  // Lines stay in date order, so that the running balance can be followed down the page.
  const runs = runsBy(items, (line) => partOf(line, link)).map((run) => ({
    ...run,
    title: t(`trade.matching.part.${run.key}`),
  }));
  return { sections: [{ title: outlook, items: waiting }, ...runs], loadMore };
}

function partOf({ linkId, linkState }: LedgerLine, link: Link): Part {
  if (linkId !== link.id) return 'notAgreed';
  return linkState === 'frozen' ? 'frozen' : 'agreed';
}
