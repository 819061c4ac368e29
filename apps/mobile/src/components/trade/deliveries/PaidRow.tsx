import { paidLike, type Payment } from '@jorakhata/domain/documents/payment';
import { MONEY_MODES, type Paisa } from '@jorakhata/domain/money/amount';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { paidFormSchema } from '@jorakhata/domain/trade/deliveries/forms';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { paidByText } from '../../counter/wording';
import { AmountField } from '../../forms/AmountField';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Card';
import { FormChips } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

interface PaidProps {
  label: string;
  payment: Payment;
  totalPaisa: Paisa;
  onChange: (payment: Payment) => void;
}

/** What was paid on a bill. A tap changes it. */
export function PaidRow(props: PaidProps): ReactNode {
  const { label, payment } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        title={joinWithDots(label, payment.paidPaisa > 0 && paidByText(t, payment))}
        value={format.money(payment.paidPaisa)}
        valueInk="primary"
        onPress={() => setOpen(true)}
      />
      {isOpen && <PaidSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function PaidSheet(props: PaidProps & { onClose: () => void }): ReactNode {
  const { label, payment, totalPaisa, onChange, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(paidFormSchema, {
    paidPaisa: format.moneyAsTyped(payment.paidPaisa || undefined),
    mode: payment.mode === 'mobile' ? 'mobile' : 'cash',
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const done = handleSubmit(({ paidPaisa = 0, mode }) => {
    const isSameWay = mode === payment.mode && paidPaisa > 0;
    onChange(paidLike(isSameWay ? payment : { paidPaisa, mode }, paidPaisa));
    onClose();
  });

  return (
    <Sheet title={label} onClose={close} footer={<Button label={t('kit.done')} onPress={done} />}>
      <Panel>
        <AmountField control={control} name="paidPaisa" autoFocus selectTextOnFocus />
        <Button
          look="tinted"
          shape="compact"
          label={joinWithDots(t('trade.orders.door.whole'), format.money(totalPaisa))}
          onPress={() =>
            setValue('paidPaisa', format.moneyAsTyped(totalPaisa), { shouldDirty: true })
          }
        />
        <FormChips
          control={control}
          name="mode"
          label={t('trade.part.mode')}
          options={MONEY_MODES.map((value) => ({ value, label: t(`ledger.mode.${value}`) }))}
        />
      </Panel>
    </Sheet>
  );
}
