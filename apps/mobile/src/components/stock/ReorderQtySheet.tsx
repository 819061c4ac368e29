import type { Quantity } from '@jorakhata/domain/money/quantity';
import { reorderQtyFormSchema } from '@jorakhata/domain/stock/forms';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import type { ReorderLine } from '@/services/stock/reorder';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

interface ReorderQtySheetProps {
  line: ReorderLine;
  onDone: (qty: Quantity) => void;
  /** Also called just after `onDone`. */
  onClose: () => void;
}

export function ReorderQtySheet({ line, onDone, onClose }: ReorderQtySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, formState, handleSubmit } = useSchemaForm(reorderQtyFormSchema, {
    qty: format.quantity(line.qty),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const done = handleSubmit(({ qty = 0 }) => {
    onDone(qty);
    onClose();
  });

  return (
    <Sheet
      title={line.product.name}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <FormField
        control={control}
        name="qty"
        kind="quantity"
        large
        autoFocus
        selectTextOnFocus
        label={t('kit.quantity')}
        trailing={<UnitSuffix unit={line.unit} />}
        onSubmitEditing={() => void done()}
      />
    </Sheet>
  );
}
