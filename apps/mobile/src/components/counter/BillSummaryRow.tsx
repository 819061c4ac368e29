import { isUndone } from '@jorakhata/domain/documents/base';
import { isBill } from '@jorakhata/domain/documents/document';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useWhyUndone } from '@/hooks/trade/useWhyUndone';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { BillOrReturn } from '@/services/counter/bill-days';
import { NotSyncedPill } from '../sync/NotSyncedPill';
import { Pill, WaitingPill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { paidByText, receiptTimeText } from './wording';

/** A bill or a return in a list. It opens the receipt. `day` is for a list with no day headings. */
export function BillSummaryRow({
  document,
  day,
}: {
  document: BillOrReturn;
  day?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const party = useContactName(document.contactId);
  const { items, totalPaisa, paidPaisa } = document;
  const name = items[0]?.name ?? '';
  const goods = items.length > 1 ? t('counter.andMore', { name, count: items.length - 1 }) : name;
  const duePaisa = isBill(document) ? totalPaisa - paidPaisa : 0;
  const onCredit =
    paidPaisa > 0 ? `${t('counter.due')} ${format.money(duePaisa)}` : t('counter.due');

  const figures = isUndone(document)
    ? ({ valueInk: 'quiet', trailing: <UndonePill document={document} /> } as const)
    : ({
        valueInk: isBill(document) ? 'ink' : 'away',
        caption: duePaisa > 0 ? undefined : paidByText(t, document),
        trailing: duePaisa > 0 && <Pill tone="waiting" label={onCredit} />,
      } as const);

  return (
    <Row
      title={party ?? goods}
      subtitle={joinWithDots(
        isBill(document) ? document.receiptNo : t(`ledger.kind.${document.kind}`),
        day,
        receiptTimeText(format, document),
        party && goods,
      )}
      value={format.money(isBill(document) ? totalPaisa : -totalPaisa)}
      {...figures}
      onPress={() => navigation.dispatch(StackActions.push('Receipt', { documentId: document.id }))}
    >
      {document.linkState === 'waiting' && !document.deleted && <WaitingPill />}
      {document.unsent && <NotSyncedPill />}
    </Row>
  );
}

const UNDONE_LABELS = {
  voided: 'counter.money.voided',
  rejected: 'trade.status.rejected',
  merged: 'trade.matching.duplicate.dropped',
  reversed: 'ledger.kind.reversal',
} as const;

function UndonePill({ document }: { document: BillOrReturn }): ReactNode {
  const { t } = useTranslation();
  const why = useWhyUndone(document);
  return <Pill tone={why === 'merged' ? 'quiet' : 'away'} label={t(UNDONE_LABELS[why])} />;
}
