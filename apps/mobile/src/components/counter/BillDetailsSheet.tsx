import { dateOf, type Day, type Instant } from '@jorakhata/domain/calendar';
import type { Cart } from '@jorakhata/domain/counter/cart';
import { billDetailsFormSchema } from '@jorakhata/domain/counter/forms';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { FormDay, FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { receiptTimeText } from './wording';

const SHOP_HOURS = Array.from({ length: 18 }, (_, index) => 6 + index);
const UNTIMED = 0;

type Details = Pick<Cart, 'date' | 'timedAt' | 'note' | 'reference'>;

interface BillDetailsSheetProps {
  cart: Details;
  /** The bill that is edited or copied. It keeps its time while it keeps its date. */
  original?: Bill;
  /** The note is then the reason, which goes to the partner. */
  isCorrection?: boolean;
  onDone: (details: Details) => void;
  onClose: () => void;
}

export function BillDetailsSheet({
  cart,
  original,
  isCorrection,
  onDone,
  onClose,
}: BillDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useShop();
  const today = useToday();
  const { control, handleSubmit, formState } = useSchemaForm(billDetailsFormSchema, {
    date: cart.date ?? today,
    note: cart.note ?? '',
    reference: cart.reference ?? '',
  });
  const date = useWatch({ control, name: 'date' });
  const [chosenAt, choose] = useState(cart.timedAt);
  const hours = hoursOf(date).filter((hour) => hour <= clock.now());
  const timedAt = hours.find((hour) => hour === chosenAt);
  const keptTime = original?.date === date ? receiptTimeText(format, original) : undefined;
  const untimed = keptTime ?? t(date === today ? 'counter.late.now' : 'counter.late.endOfDay');

  const close = useCloseGuard(formState.isDirty || timedAt !== cart.timedAt, onClose);
  const done = handleSubmit((details) =>
    onDone({ ...details, timedAt, date: date === today && !timedAt ? undefined : date }),
  );
  return (
    <Sheet
      title={t('counter.details')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <FormDay control={control} name="date" label={t('kit.date')} />
      {!isCorrection && (
        <Labelled label={t('counter.late.time')}>
          <Chips
            scrolls
            label={t('counter.late.time')}
            options={[
              { value: UNTIMED, label: untimed },
              ...hours.map((value) => ({ value, label: format.time(value) })),
            ]}
            value={timedAt ?? UNTIMED}
            onChange={choose}
          />
        </Labelled>
      )}
      <FormField
        control={control}
        name="reference"
        autoCapitalize="characters"
        label={t('ledger.entry.reference')}
        hint={t('ledger.entry.referenceHint')}
      />
      <FormField
        control={control}
        name="note"
        label={t(isCorrection ? 'trade.matching.correct.why' : 'kit.privateNote')}
      />
    </Sheet>
  );
}

function hoursOf(day: Day): Instant[] {
  return SHOP_HOURS.map((hour) => dateOf(day).setHours(hour));
}
