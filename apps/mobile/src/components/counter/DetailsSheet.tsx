import type { Cart } from '@jorakhata/domain/counter/cart';
import { billDetailsFormSchema } from '@jorakhata/domain/counter/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { Button } from '../ui/Button';
import { FormDay, FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

type Details = Pick<Cart, 'date' | 'note' | 'reference'>;

interface DetailsSheetProps {
  cart: Details;
  onDone: (details: Details) => void;
  onClose: () => void;
}

export function DetailsSheet({ cart, onDone, onClose }: DetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, note = '', reference = '' } = cart;
  const { control, handleSubmit, formState } = useSchemaForm(billDetailsFormSchema, {
    date,
    note,
    reference,
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const done = handleSubmit((details) =>
    onDone({ ...details, date: details.date === today ? undefined : details.date }),
  );
  return (
    <Sheet
      title={t('counter.details')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <FormDay control={control} name="date" label={t('kit.date')} />
      <FormField
        control={control}
        name="reference"
        autoCapitalize="characters"
        label={t('ledger.entry.reference')}
        hint={t('ledger.entry.referenceHint')}
      />
      <FormField control={control} name="note" label={t('kit.note')} />
    </Sheet>
  );
}
