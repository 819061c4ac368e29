import { agreedChangeOf } from '@jorakhata/domain/matching/outlook';
import type { Match } from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import type { LineCheck } from '@/services/trade/inspection';
import { ownDirection } from '@/services/trade/wording';
import { balanceLabel } from '../../ledger/wording';
import { ProductTile } from '../../stock/ProductTile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow, Row } from '../../ui/Row';
import { Quote } from './Quote';
import { TradeLineRow } from './TradeLineRow';

const LINES_AT_FIRST = 40;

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
  const [limit, setLimit] = useState(LINES_AT_FIRST);
  const { terms } = proposal;
  const count = 'items' in terms ? terms.items.length : 0;

  return (
    <Card>
      {isBillTerms(terms) &&
        terms.items
          .slice(0, limit)
          .map((line, itemIndex) => (
            <TradeLineRow
              key={itemIndex}
              kind={terms.kind}
              line={line}
              check={checks[itemIndex]}
              onMatch={(shelf) => onMatch({ ...shelf, itemIndex })}
            />
          ))}
      {(terms.kind === 'saleReturn' || terms.kind === 'purchaseReturn') &&
        terms.items
          .slice(0, limit)
          .map((item, index) => (
            <Row
              key={index}
              leading={<ProductTile product={item} />}
              title={item.name}
              subtitle={dotted(
                format.quantity(item.qty, item.unit),
                t(`trade.terms.reason.${item.reason}`),
              )}
              value={format.money(item.totalPaisa)}
            />
          ))}
      {count > limit && (
        <Button
          look="plain"
          label={t('trade.terms.showAll', { count })}
          onPress={() => setLimit(count)}
        />
      )}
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
    </Card>
  );
}

function amountsOf(t: TFunction, proposal: Proposal): [label: string, amountPaisa: number][] {
  const { terms, role } = proposal;
  if (terms.kind === 'startingBalance') {
    return [[balanceLabel(t, agreedChangeOf(proposal)), Math.abs(terms.balancePaisa)]];
  }
  if ('direction' in terms) {
    const mode = terms.kind === 'entry' && t(`ledger.mode.${terms.mode}`);
    return [[dotted(t(`ledger.${ownDirection(terms.direction, role)}`), mode), terms.amountPaisa]];
  }
  const unpaidPaisa = terms.totalPaisa - terms.paidPaisa;
  const amounts: [string, number][] = [
    [t('trade.part.discount'), isBillTerms(terms) ? terms.discountPaisa : 0],
    [
      t(terms.mode === 'mobile' ? 'trade.terms.paid.mobile' : 'trade.terms.paid.cash'),
      terms.paidPaisa,
    ],
    [t(isBillTerms(terms) ? 'trade.terms.onCredit' : 'trade.terms.offDues'), unpaidPaisa],
    [t('trade.terms.oldDues'), -unpaidPaisa],
  ];
  return amounts.filter(([, amountPaisa]) => amountPaisa > 0);
}
