import { subtotalOf } from '@jorakhata/domain/counter/cart';
import { isAmountOnly } from '@jorakhata/domain/counter/line';
import type { Settlement } from '@jorakhata/domain/counter/settlement';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import {
  isAgreed,
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { GoodsReturn, ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { Totals } from '@jorakhata/domain/documents/totals';
import { lessReturned, type Returned, returnedIn } from '@jorakhata/domain/ledger/receipt';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { BillSummaryRow } from '@/components/counter/BillSummaryRow';
import { ReceiptActions } from '@/components/counter/ReceiptActions';
import { ReceiptEarnings, useDocumentTotals } from '@/components/counter/ReceiptEarnings';
import {
  freeUnitsText,
  paymentRemainderOf,
  paymentRows,
  qtyTimesPriceText,
  receiptTimeText,
} from '@/components/counter/wording';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures, MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { PrintSheet } from '@/components/ledger/PrintSheet';
import { StatementLinkSheet } from '@/components/ledger/StatementLinkSheet';
import { balanceLabel } from '@/components/ledger/wording';
import { ScanCatcher } from '@/components/stock/barcode/ScanCatcher';
import { AgreementHistory } from '@/components/trade/AgreementHistory';
import { OrderCard } from '@/components/trade/deliveries/OrderRows';
import { ActionRow } from '@/components/ui/ActionRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { FigureRow, Row } from '@/components/ui/Row';
import { balanceOf } from '@/database/selectors';
import { useReturns } from '@/hooks/counter/useReturns';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { BillOrReturn } from '@/services/counter/bill-days';
import { memoOf } from '@/services/ledger/printing';
import { statementLinkFor } from '@/services/ledger/statement-links';

type Params = {
  documentId: string;
  /** Passed straight after saving, to show the change given, which the books do not store. */
  settled?: Settlement;
};

export function ReceiptScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { documentId, settled } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const document = useStored('document', documentId);
  const returns = useReturns(documentId);
  const totals = useDocumentTotals(documentId);
  const name = useContactName(
    document && isPartyDocument(document) ? document.contactId : undefined,
  );

  if (!document || !returns || !(isBill(document) || isReturn(document))) {
    return (
      <MissingRecord title={t('counter.receipt')} isLoading={document === undefined || !returns} />
    );
  }

  const kind = t(`ledger.kind.${document.kind}`);
  const bill = isBill(document) && !document.deleted ? document : undefined;
  const returned = bill && returnedIn(returns);
  const net = lessReturned(document, returned);
  const total = {
    label: t(returned ? 'counter.afterReturns' : 'counter.total'),
    value: format.money(net.totalPaisa),
  };
  const isAsSettled = settled?.totalPaisa === net.totalPaisa && settled.paidPaisa === net.paidPaisa;
  const remainder = bill && paymentRemainderOf(t, bill.kind, isAsSettled ? settled : net);

  function startNext(scanned?: KeyedEntry): void {
    const params = { kind: bill?.kind, scanned };
    // The counter may be open underneath, with its held carts.
    const go = bill?.kind === 'sale' ? 'popTo' : 'replace';
    navigation.dispatch(StackActions[go]('BillForm', params));
  }

  return (
    <Screen
      title={isBill(document) ? `${kind} ${document.receiptNo}` : kind}
      subtitle={joinWithDots(
        format.day(document.date, today),
        receiptTimeText(format, document),
        name,
        document.unsent && t('kit.notSynced'),
      )}
      actions={!document.deleted && <MemoButton document={document} />}
      header={
        remainder ? (
          <MastheadFigures
            figures={[total, { label: remainder.label, value: format.money(remainder.paisa) }]}
          />
        ) : (
          <MastheadTotal {...total}>
            {bill && <Pill tone="toward" icon="checkmark" label={t('ledger.paidInFull')} />}
          </MastheadTotal>
        )
      }
      footer={
        !document.deleted && (
          <>
            <ReceiptLinkButton document={document} />
            {bill && settled && (
              <Button
                icon="add"
                label={t(`counter.${bill.kind}.new`)}
                onPress={() => startNext()}
              />
            )}
          </>
        )
      }
    >
      <ReceiptList document={document} returns={returns} totals={totals} />
      {settled && bill?.kind === 'sale' && <ScanCatcher onScan={startNext} />}
    </Screen>
  );
}

type ReceiptRow = { key: string; item?: BillItem | ReturnItem; goodsReturn?: GoodsReturn };

function ReceiptList({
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

function ReceiptLinkButton({ document }: { document: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [link, setLink] = useState<StatementLink>();
  const subject = { documentId: document.id, contactId: document.contactId };

  if (document.deleted) return null;
  return (
    <>
      <Button
        look="tinted"
        icon="share-social-outline"
        label={t('ledger.sharing.sendReceipt')}
        onPress={async () => setLink(await statementLinkFor(shop, subject))}
      />
      {link && <StatementLinkSheet link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}

function MemoButton({ document }: { document: BillOrReturn }): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  const [isOpen, setOpen] = useState(false);
  const title = t('ledger.sharing.print.memo');
  return (
    <>
      <IconButton look="header" icon="print-outline" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <PrintSheet
          title={title}
          fileName={`memo-${isBill(document) ? document.receiptNo : document.date}`}
          contents={async (wording) => [await memoOf(books, document, wording)]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
