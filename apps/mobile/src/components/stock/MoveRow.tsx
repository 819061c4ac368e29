import { type Day, lastInstantOf } from '@jorakhata/domain/calendar';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { differenceOf, pricePaidFor } from '@jorakhata/domain/stock/level';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { dotted } from '@/language/dotted';
import type { ToldMove } from '@/services/stock/stock-history';
import { PendingPill } from '../ui/PendingPill';
import { Row } from '../ui/Row';
import { changeText, differenceText } from './wording';

export function MoveRow({
  move,
  unit,
  today,
}: {
  move: ToldMove;
  unit: string;
  today: Day;
}): ReactNode {
  const { change, source, before, after } = move;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const bill = isPartyDocument(source) ? source : undefined;
  const party = useContactName(bill?.contactId);
  const isBackDated = move.occurredAt === lastInstantOf(source.date);
  const when = isBackDated ? format.day(source.date, today) : format.moment(move.occurredAt, today);

  if (change.kind === 'count') {
    const { qty, unitCostPaisa } = change;
    const rate = unitCostPaisa === undefined ? undefined : format.rate(unitCostPaisa, unit);
    if (qty === undefined) {
      return (
        <Row
          title={t('stock.move.cost')}
          subtitle={when}
          value={rate}
          onPress={() => open(source)}
        />
      );
    }
    const differingQty = differenceOf(before, qty)?.qty;
    return (
      <Row
        title={t('stock.move.count')}
        subtitle={dotted(when, rate)}
        value={format.quantity(qty, unit)}
        caption={differingQty ? differenceText(t, format, differingQty, unit) : undefined}
        onPress={() => open(source)}
      />
    );
  }

  return (
    <Row
      title={
        source.kind === 'writeOff'
          ? t(`stock.reason.${source.reason}`)
          : t(`stock.move.${change.kind}`)
      }
      subtitle={dotted(
        when,
        party,
        change.kind === 'purchase' && format.rate(pricePaidFor(change), unit),
      )}
      value={changeText(format, change.qty, unit)}
      valueInk={change.qty > 0 ? 'toward' : 'away'}
      caption={t('stock.move.after', { qty: format.quantity(after.stockQty, unit) })}
      onPress={() => open(source)}
    >
      {bill?.linkState === 'waiting' && <PendingPill reason="waiting" />}
    </Row>
  );
}
