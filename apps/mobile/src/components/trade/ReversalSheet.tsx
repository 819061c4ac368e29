import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { reverse } from '@/services/trade/corrections';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BalanceChange } from './BalanceChange';

export function ReversalSheet({
  original,
  onClose,
}: {
  original: PartyDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const name = useContactName(original.contactId);
  const { control, handleSubmit, formState } = useSchemaForm(noteFormSchema, { note: '' });
  const close = useCloseGuard(formState.isDirty, onClose);

  const send = handleSubmit(async ({ note }) => {
    await reverse(shop, original.id, note);
    onClose();
    toast.done(t('trade.matching.sent', { name }));
  });

  return (
    <Sheet
      title={t('trade.matching.correct.reverse')}
      onClose={close}
      footer={<Button label={t('trade.matching.correct.send')} onPress={send} />}
    >
      <Text ink="quiet">{t('trade.matching.correct.reverseBody', { name })}</Text>
      <BalanceChange contactId={original.contactId} changePaisa={-balanceChangeOf(original)} />
      <FormField control={control} name="note" label={t('trade.matching.correct.why')} />
    </Sheet>
  );
}
