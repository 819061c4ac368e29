import { subtotalOf } from '@jorakhata/domain/counter/cart';
import { isAmountOnly } from '@jorakhata/domain/counter/line';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isAgreed, isBill } from '@jorakhata/domain/documents/document';
import type { GoodsReturn, ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { Totals } from '@jorakhata/domain/documents/totals';
import { lessReturned, type Returned, returnedIn } from '@jorakhata/domain/ledger/receipt';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { BillOrReturn } from '@/services/counter/bill-days';
import { CardList } from '../layout/CardList';
import { balanceLabel } from '../ledger/wording';
import { AgreementHistory } from '../trade/AgreementHistory';
import { OrderCard } from '../trade/deliveries/OrderRows';
import { ActionRow } from '../ui/ActionRow';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FigureRow, Row } from '../ui/Row';
import { BillSummaryRow } from './BillSummaryRow';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptEarnings } from './ReceiptEarnings';
import { freeUnitsText, paymentRemainderOf, paymentRows, qtyTimesPriceText } from './wording';

type ReceiptRow = { key: string; item?: BillItem | ReturnItem; goodsReturn?: GoodsReturn };

export function ReceiptList({
  document,
  returns,
  totals,
}: {
  document: BillOrReturn;
  returns: GoodsReturn[];
  totals: Totals | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function describe(item: BillItem | ReturnItem): string | undefined {
    if ('reason' in item) {
      const qty = item.productId && format.quantity(item.qty, item.unit);
      return joinWithDots(qty, t(`counter.reason.${item.reason}`));
    }
    return isAmountOnly(item)
      ? undefined
      : joinWithDots(qtyTimesPriceText(format, item), freeUnitsText(t, format, item));
  }

  function renderRow({ item, goodsReturn }: ReceiptRow): ReactNode {
    if (goodsReturn)
      return <BillSummaryRow document={goodsReturn} day={format.day(goodsReturn.date, today)} />;
    if (!item) return <ReceiptFigures document={document} returned={returnedIn(returns)} />;
    return (
      <Row title={item.name} subtitle={describe(item)} value={format.money(item.totalPaisa)} />
    );
  }

  return (
    <CardList<ReceiptRow>
      sections={[
        { items: document.items.map((item, index) => ({ key: String(index), item })) },
        { items: [{ key: 'figures' }] },
        {
          title: t('counter.returns'),
          // A linked bill's returns are already listed in its agreement history.
          items: document.linkState
            ? []
            : returns.map((goodsReturn) => ({ key: goodsReturn.id, goodsReturn })),
        },
      ]}
      keyOf={({ key }) => key}
      renderItem={renderRow}
      header={<ReceiptActions document={document} hasReturns={returns.length > 0} />}
      footer={
        <>
          {isBill(document) && document.orderId && <OrderCard orderId={document.orderId} />}
          {totals && <ReceiptEarnings kind={document.kind} totals={totals} />}
          {isAgreed(document) && <AgreementHistory document={document} />}
        </>
      }
    />
  );
}

/** The foot of a receipt: the sums, who it was with, and what was noted. */
function ReceiptFigures({
  document,
  returned,
}: {
  document: BillOrReturn;
  returned?: Returned;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const contact = useBooks((state) => state.contact.get(document.contactId ?? ''));
  const balancePaisa = useBooks((state) => balanceOf(state, document.contactId ?? ''));
  const { totalPaisa, paidPaisa, note, reference } = document;
  const bill = isBill(document) ? document : undefined;
  const hasDiscount = bill !== undefined && bill.discountPaisa > 0;
  const remainder = bill && paymentRemainderOf(t, bill.kind, lessReturned(bill, returned));
  const paid = paymentRows(t, document, (mode) =>
    joinWithDots(t(bill ? 'counter.paid' : 'counter.refunded'), t(`ledger.mode.${mode}`)),
  );

  return (
    <Card>
      {hasDiscount && <FigureRow label={t('counter.subtotal')} value={money(subtotalOf(bill))} />}
      {hasDiscount && (
        <FigureRow label={t('counter.discount')} value={money(-bill.discountPaisa)} />
      )}
      <FigureRow label={t('counter.total')} value={money(totalPaisa)} />
      {paid.map(([label, amountPaisa]) => (
        <FigureRow key={label} label={label} value={money(amountPaisa)} />
      ))}
      {returned && <FigureRow label={t('counter.returns')} value={money(-returned.totalPaisa)} />}
      {returned && returned.paidPaisa > 0 && (
        <FigureRow label={t('counter.refunded')} value={money(returned.paidPaisa)} />
      )}
      {remainder && (
        <FigureRow label={remainder.label} value={money(remainder.paisa)} ink={remainder.tone} />
      )}
      {!bill && paidPaisa < totalPaisa && (
        <FigureRow label={t('counter.offDues')} value={money(totalPaisa - paidPaisa)} />
      )}
      {reference && <FigureRow label={t('counter.reference')} value={reference} />}
      {note && <FigureRow label={t('counter.note')} value={note} />}
      {contact && (
        <Row
          leading={<Avatar name={contact.name} />}
          title={contact.name}
          subtitle={joinWithDots(
            balanceLabel(t, balancePaisa),
            balancePaisa !== 0 && money(Math.abs(balancePaisa)),
          )}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('ContactLedger', { contactId: contact.id })}
        />
      )}
      {!isBill(document) && document.correctsId !== undefined && !document.linkState && (
        <ActionRow
          icon="receipt-outline"
          label={t('counter.original')}
          onPress={() =>
            navigation.dispatch(StackActions.push('Receipt', { documentId: document.correctsId }))
          }
        />
      )}
    </Card>
  );
}
