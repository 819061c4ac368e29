import type { Settlement } from '@jorakhata/domain/counter/settlement';
import {
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { lessReturned, returnedIn } from '@jorakhata/domain/ledger/receipt';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useDocumentTotals } from '@/components/counter/ReceiptEarnings';
import { ReceiptList } from '@/components/counter/ReceiptList';
import { paymentRemainderOf, receiptTimeText } from '@/components/counter/wording';
import { MastheadFigures, MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { PrintSheet } from '@/components/ledger/PrintSheet';
import { StatementLinkSheet } from '@/components/ledger/StatementLinkSheet';
import { ScanCatcher } from '@/components/stock/barcode/ScanCatcher';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useReturns } from '@/hooks/counter/useReturns';
import { useContactName } from '@/hooks/ledger/useContactName';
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
