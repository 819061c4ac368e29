import { isBill } from '@jorakhata/domain/documents/document';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import type { Slip } from '@/services/counter/bill-days';
import { PendingPill } from '../ui/PendingPill';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { settledBy, slipTime } from './wording';

/** A bill or a return in a list. It opens the receipt. `day` is for a list with no day headings. */
export function SlipRow({ slip, day }: { slip: Slip; day?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const party = useContactName(slip.contactId);
  const { items, totalPaisa, paidPaisa } = slip;
  const name = items[0]?.name ?? '';
  const goods = items.length > 1 ? t('counter.andMore', { name, count: items.length - 1 }) : name;
  const duePaisa = isBill(slip) ? totalPaisa - paidPaisa : 0;
  const onCredit =
    paidPaisa > 0 ? `${t('counter.due')} ${format.money(duePaisa)}` : t('counter.due');

  return (
    <Row
      title={party ?? goods}
      subtitle={dotted(
        isBill(slip) ? slip.receiptNo : t(`ledger.kind.${slip.kind}`),
        day,
        slipTime(format, slip),
        party && goods,
      )}
      value={format.money(isBill(slip) ? totalPaisa : -totalPaisa)}
      valueInk={isBill(slip) ? 'ink' : 'away'}
      caption={duePaisa > 0 ? undefined : settledBy(t, slip.mode)}
      trailing={duePaisa > 0 && <Pill tone="waiting" label={onCredit} />}
      onPress={() => navigation.dispatch(StackActions.push('Receipt', { documentId: slip.id }))}
    >
      {slip.linkState === 'waiting' && <PendingPill reason="waiting" />}
      {slip.unsent && <PendingPill reason="notSynced" />}
    </Row>
  );
}
