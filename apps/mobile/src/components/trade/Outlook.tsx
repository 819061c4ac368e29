import { isBill } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Match } from '@jorakhata/domain/trade/answers';
import { forecastOf, foresee, type Foreseen } from '@jorakhata/domain/trade/forecast';
import { balanceIfAccepted } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { ownFigures } from '@/services/trade/match-checks';
import type { ProposalFile } from '@/services/trade/proposal-file';
import { toneOfBalance } from '@/theme/colours';
import { balanceLabel } from '../ledger/wording';
import { Section } from '../ui/Card';
import { FigureRow } from '../ui/Row';
import { ForecastCard } from './ForecastCard';

/** What accepting one proposal will do to the user's own books. */
export function Outlook({
  file,
  matches,
}: {
  file: ProposalFile;
  matches: readonly Match[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { proposal, corrected } = file;
  const products = useBooks((state) => state.product);
  const { balancePaisa, agreedPaisa } = useSlices((state) => ownFigures(state, proposal.linkId));
  const afterPaisa = balanceIfAccepted({ balancePaisa, agreedPaisa }, [proposal]);
  const changesSides = balancePaisa * afterPaisa < 0;
  const figure = (amountPaisa: Paisa): string => {
    const amount = format.money(Math.abs(amountPaisa));
    return changesSides ? `${balanceLabel(t, amountPaisa)} ${amount}` : amount;
  };
  const foreseen =
    proposal.role === 'receiver'
      ? foresee(proposal.terms, { matches, products, corrected })
      : stillToCome(file);

  return (
    <Section title={t(`trade.forecast.${headingOf(proposal)}`)}>
      <ForecastCard forecast={forecastOf(foreseen)}>
        <FigureRow
          label={changesSides ? t('trade.forecast.balance') : balanceLabel(t, afterPaisa)}
          from={figure(balancePaisa)}
          value={figure(afterPaisa)}
          ink={toneOfBalance(afterPaisa)}
        />
      </ForecastCard>
    </Section>
  );
}

/** An author's goods and cash have moved already, except those of an order. */
function stillToCome({ own }: ProposalFile): Foreseen[] {
  if (!own || !isBill(own) || own.linkState !== 'ordered') return [];
  return [{ document: { ...own, linkState: 'accepted' }, sign: 1 }];
}

function headingOf({ role, terms }: Proposal): 'theirs' | 'mine' | 'sale' | 'purchase' {
  if (role === 'author') return 'theirs';
  if (!isBillTerms(terms)) return 'mine';
  return terms.kind === 'sale' ? 'purchase' : 'sale';
}
