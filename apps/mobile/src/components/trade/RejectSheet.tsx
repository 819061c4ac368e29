import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import { type Proposal } from '@jorakhata/domain/trade/proposal';
import { type ReactNode } from 'react';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { rejectProposal } from '@/services/trade/answers';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormChips, FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

const FOR_ORDERS = ['noStock', 'duesFirst'] as const;
const FOR_RECORDS = ['wrongAmount', 'neverHappened'] as const;

interface RejectSheetProps {
  proposal: Proposal;
  name: string;
  onClose: () => void;
}

export function RejectSheet({ proposal, name, onClose }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { control, handleSubmit, formState } = useSchemaForm(noteFormSchema, { note: '' });
  const close = useCloseGuard(formState.isDirty, onClose);
  const usual = (proposal.terms.kind === 'order' ? FOR_ORDERS : FOR_RECORDS)
    .map((reason) => t(`trade.rejecting.${reason}`))
    .map((label) => ({ label, value: label }));
  const reject = handleSubmit(async ({ note }) => {
    await rejectProposal(shop, proposal, note);
    onClose();
  });

  return (
    <Sheet
      title={t('trade.rejecting.title')}
      onClose={close}
      footer={<Button look="away" label={t('trade.reject')} onPress={reject} />}
    >
      <Panel>
        <FormChips
          control={control}
          name="note"
          label={t('trade.rejecting.usual')}
          options={usual}
        />
        <FormField
          control={control}
          name="note"
          label={t('trade.rejecting.reason')}
          hint={t('trade.rejecting.hint', { name })}
        />
      </Panel>
    </Sheet>
  );
}
