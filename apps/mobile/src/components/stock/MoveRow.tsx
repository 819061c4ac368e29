import { type Day, lastInstantOf } from '@jorakhata/domain/calendar';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { countDifferenceOf, pricePaidFor } from '@jorakhata/domain/stock/level';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useTranslation } from '@/providers/LanguageProvider';
import type { MoveWithDocument } from '@/services/stock/stock-history';
import { WaitingPill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { differenceText, goodUntilText, signedQuantityText } from './wording';

export function MoveRow({
  move,
  unit,
  today,
}: {
  move: MoveWithDocument;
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
          title={t(rate ? 'stock.move.cost' : 'stock.expiry.date')}
          subtitle={joinWithDots(when, goodUntilText(t, format, change))}
          value={rate}
          onPress={() => open(source)}
        />
      );
    }
    const differingQty = countDifferenceOf(before, qty)?.qty;
    return (
      <Row
        title={t('stock.move.count')}
        subtitle={joinWithDots(when, rate, goodUntilText(t, format, change))}
        value={format.quantity(qty, unit)}
        caption={differingQty ? differenceText(t, format, differingQty, unit) : undefined}
        onPress={() => open(source)}
      />
    );
  }

  if (change.kind === 'saleReturn' && change.damagedQty !== undefined) {
    return (
      <Row
        title={t('stock.move.saleReturn')}
        subtitle={joinWithDots(when, party)}
        value={format.quantity(change.damagedQty, unit)}
        caption={t('stock.reason.damaged')}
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
      subtitle={joinWithDots(
        when,
        party,
        change.kind === 'purchase' && format.rate(pricePaidFor(change), unit),
        change.kind === 'purchase' && goodUntilText(t, format, change),
      )}
      value={signedQuantityText(format, change.qty, unit)}
      valueInk={change.qty > 0 ? 'toward' : 'away'}
      caption={
        after.isTracked
          ? t('stock.move.after', { qty: format.quantity(after.stockQty, unit) })
          : undefined
      }
      onPress={() => open(source)}
    >
      {bill?.linkState === 'waiting' && <WaitingPill />}
    </Row>
  );
}
