import type { Settlement } from '@jorakhata/domain/counter/settlement';
import { isBill, isPartyDocument, isReturn } from '@jorakhata/domain/documents/document';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptList } from '@/components/counter/ReceiptList';
import { remainderOf, slipTime } from '@/components/counter/wording';
import { MastheadFigures, MastheadTotal } from '@/components/layout/Masthead';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { ReceiptLinkButton } from '@/components/ledger/ReceiptLinkButton';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { useReturns } from '@/hooks/counter/useReturns';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';

type Params = {
  documentId: string;
  /** Given straight after saving. Change is no part of the books, so only this tells of it. */
  settled?: Settlement;
  /** Whether the camera was on, and so should be for the next customer. */
  scan?: boolean;
};

export function ReceiptScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { documentId, settled, scan } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const slip = useStored('document', documentId);
  const returns = useReturns(documentId);
  const name = useContactName(slip && isPartyDocument(slip) ? slip.contactId : undefined);

  if (!slip || !returns || !(isBill(slip) || isReturn(slip))) {
    return <Missing title={t('counter.receipt')} isLoading={slip === undefined || !returns} />;
  }

  const kind = t(`ledger.kind.${slip.kind}`);
  const bill = isBill(slip) && !slip.deleted ? slip : undefined;
  const total = { label: t('counter.total'), value: format.money(slip.totalPaisa) };
  const isAsSettled =
    settled?.totalPaisa === slip.totalPaisa && settled.paidPaisa === slip.paidPaisa;
  const remainder = bill && remainderOf(t, bill.kind, isAsSettled ? settled : bill);

  return (
    <Screen
      title={isBill(slip) ? `${kind} ${slip.receiptNo}` : kind}
      subtitle={dotted(
        format.day(slip.date, today),
        slipTime(format, slip),
        name,
        slip.unsent && t('kit.notSynced'),
      )}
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
        !slip.deleted && (
          <>
            <ReceiptLinkButton dealing={slip} />
            {bill && settled && (
              <Button
                icon="add"
                label={t(`counter.${bill.kind}.new`)}
                onPress={() =>
                  navigation.dispatch(StackActions.replace('BillForm', { kind: bill.kind, scan }))
                }
              />
            )}
          </>
        )
      }
    >
      <ReceiptList slip={slip} returns={returns} />
    </Screen>
  );
}
