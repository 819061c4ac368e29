import type { Match } from '@jorakhata/domain/trade/answers';
import { concernIn, type LineCheck } from '@jorakhata/domain/trade/inspection';
import { agreedChangeOf } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, type ReturnTerms, type TradeLine } from '@jorakhata/domain/trade/terms';
import type { TFunction } from 'i18next';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import { ownDirection } from '@/services/trade/wording';
import { balanceLabel } from '../ledger/wording';
import { ProductTile } from '../stock/ProductTile';
import { LongCard } from '../ui/LongCard';
import { FigureRow, Row } from '../ui/Row';
import { Quote } from './Quote';
import { TradeLineRow } from './TradeLineRow';

const LINES_AT_FIRST = 12;

type Line = TradeLine | ReturnTerms['items'][number];

interface TermsCardProps {
  proposal: Proposal;
  checks: readonly LineCheck[];
  onMatch: (match: Match) => void;
}

/** What both sides see of a proposal: its lines, its money and its note. */
export function TermsCard({ proposal, checks, onMatch }: TermsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { terms } = proposal;
  const lines: readonly Line[] = 'items' in terms ? terms.items : [];
  // What needs a look is not left below the fold of a long trade. The order then holds still.
  const [pressing] = useState(() =>
    checks.map((check) => checks.length > LINES_AT_FIRST && concernIn([check]) !== undefined),
  );
  const placed = [...lines.entries()].sort(
    ([a], [b]) => Number(pressing[b] ?? false) - Number(pressing[a] ?? false),
  );

  function renderLine([itemIndex, line]: [number, Line]): ReactElement {
    if ('reason' in line) {
      const reason = t(`counter.reason.${line.reason}`);
      return (
        <Row
          key={itemIndex}
          leading={<ProductTile product={line} />}
          title={line.name}
          subtitle={dotted(format.quantity(line.qty, line.unit), reason)}
          value={format.money(line.totalPaisa)}
        />
      );
    }
    return (
      <TradeLineRow
        key={itemIndex}
        kind={terms.kind}
        line={line}
        check={checks[itemIndex]}
        onMatch={(shelf) => onMatch({ ...shelf, itemIndex })}
      />
    );
  }

  return (
    <LongCard items={placed} atFirst={LINES_AT_FIRST} renderItem={renderLine}>
      {amountsOf(t, proposal).map(([label, amountPaisa]) => (
        <FigureRow key={label} label={label} value={format.money(amountPaisa)} />
      ))}
      {terms.date !== today && (
        <FigureRow label={t('trade.part.date')} value={format.day(terms.date, today)} />
      )}
      {terms.reference ? (
        <FigureRow label={t('trade.part.reference')} value={terms.reference} />
      ) : null}
      {terms.note ? <Quote text={terms.note} /> : null}
    </LongCard>
  );
}

function amountsOf(t: TFunction, proposal: Proposal): [label: string, amountPaisa: number][] {
  const { terms, role } = proposal;
  if (terms.kind === 'startingBalance') {
    const label = dotted(
      t('trade.matching.start.figure'),
      balanceLabel(t, agreedChangeOf(proposal)),
    );
    return [[label, Math.abs(terms.balancePaisa)]];
  }
  if (terms.kind === 'reversal') return [];
  if (terms.kind === 'entry') {
    const mode = t(`ledger.mode.${terms.mode}`);
    return [[dotted(t(`ledger.${ownDirection(terms.direction, role)}`), mode), terms.amountPaisa]];
  }
  const unpaidPaisa = terms.totalPaisa - terms.paidPaisa;
  const amounts: [string, number][] = [
    [t('trade.part.discount'), isBillTerms(terms) ? terms.discountPaisa : 0],
    [
      t(terms.mode === 'mobile' ? 'trade.terms.paid.mobile' : 'trade.terms.paid.cash'),
      terms.paidPaisa,
    ],
    [t(isBillTerms(terms) ? 'counter.due' : 'counter.offDues'), unpaidPaisa],
    [t('counter.againstDues'), -unpaidPaisa],
  ];
  return amounts.filter(([, amountPaisa]) => amountPaisa > 0);
}
