import type { Bill } from '@jorakhata/domain/documents/bill';
import { PAYMENT_MODES } from '@jorakhata/domain/documents/payment';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import type { RefundChoice } from '@/hooks/counter/useRefund';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { TotalLine } from '../forms/TotalLine';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { paymentModeText } from './wording';

interface RefundFooterProps {
  bill: Pick<Bill, 'kind' | 'contactId'> & { discountPaisa?: Paisa };
  totalPaisa: Paisa;
  refund: RefundChoice;
  goesToPartner: boolean;
  onSave: () => Promise<void>;
}

/** The foot of a return's form: what is refunded and how, and Save. */
export function RefundFooter({
  bill,
  totalPaisa,
  refund,
  goesToPartner,
  onSave,
}: RefundFooterProps): ReactNode {
  const { kind, contactId, discountPaisa = 0 } = bill;
  const { t } = useTranslation();
  const format = useFormat();
  const modes = PAYMENT_MODES.filter((mode) => mode !== 'credit' || contactId !== undefined);
  return (
    <>
      <TotalLine
        label={t(`counter.${kind}.refund`)}
        value={format.money(totalPaisa - refund.offDuesPaisa)}
      >
        {discountPaisa > 0 && (
          <Text size="small" ink="quiet">
            {t('counter.afterDiscount')}
          </Text>
        )}
      </TotalLine>
      <Chips
        label={t('counter.mode')}
        options={modes.map((value) => ({ value, label: paymentModeText(t, value) }))}
        value={refund.mode}
        onChange={refund.setMode}
      />
      {refund.duePaisa > 0 && (
        <Toggle
          role="checkbox"
          label={t('counter.money.duesFirst', { amount: format.money(refund.duePaisa) })}
          value={refund.offDuesPaisa > 0}
          onChange={refund.setDueTaken}
        />
      )}
      <Button
        label={t(goesToPartner ? 'ledger.entry.send' : 'counter.returnSave')}
        onPress={onSave}
      />
    </>
  );
}
