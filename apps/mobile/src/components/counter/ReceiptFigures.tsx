import { subtotalOf } from '@jorakhata/domain/counter/cart';
import { isBill } from '@jorakhata/domain/documents/document';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import type { Slip } from '@/services/counter/bill-days';
import { balanceLabel } from '../ledger/wording';
import { ActionRow } from '../ui/ActionRow';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FigureRow, Row } from '../ui/Row';
import { remainderOf } from './wording';

/** The foot of a receipt: the sums, who it was with, and what was noted. */
export function ReceiptFigures({ slip }: { slip: Slip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const contact = useBooks((state) => state.contact.get(slip.contactId ?? ''));
  const balancePaisa = useBooks((state) => balanceOf(state, slip.contactId ?? ''));
  const { totalPaisa, paidPaisa, mode, note, reference } = slip;
  const bill = isBill(slip) ? slip : undefined;
  const hasDiscount = bill !== undefined && bill.discountPaisa > 0;
  const remainder = bill && remainderOf(t, bill.kind, bill);

  return (
    <Card>
      {hasDiscount && <FigureRow label={t('counter.subtotal')} value={money(subtotalOf(bill))} />}
      {hasDiscount && (
        <FigureRow label={t('counter.discount')} value={money(-bill.discountPaisa)} />
      )}
      <FigureRow label={t('counter.total')} value={money(totalPaisa)} />
      {paidPaisa > 0 && (
        <FigureRow
          label={dotted(t(bill ? 'counter.paid' : 'counter.refunded'), t(`ledger.mode.${mode}`))}
          value={money(paidPaisa)}
        />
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
          subtitle={dotted(
            balanceLabel(t, balancePaisa),
            balancePaisa !== 0 && money(Math.abs(balancePaisa)),
          )}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('ContactLedger', { contactId: contact.id })}
        />
      )}
      {!isBill(slip) && !slip.linkState && (
        <ActionRow
          icon="receipt-outline"
          label={t('counter.original')}
          onPress={() =>
            navigation.dispatch(StackActions.push('Receipt', { documentId: slip.correctsId }))
          }
        />
      )}
    </Card>
  );
}
