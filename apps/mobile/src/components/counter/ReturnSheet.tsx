import { returnFormSchema } from '@jorakhata/domain/counter/forms';
import { isAmountOnly } from '@jorakhata/domain/counter/line';
import {
  type ReturnableLine,
  returnOfAmount,
  returnOfQty,
} from '@jorakhata/domain/counter/returning';
import type { ReturnItem } from '@jorakhata/domain/documents/goods-return';
import { ONE } from '@jorakhata/domain/money/quantity';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { AmountField } from '../forms/AmountField';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { maxReturnableText } from './wording';

interface ReturnSheetProps {
  line: ReturnableLine;
  chosen: ReturnItem | undefined;
  onDone: (item: ReturnItem | undefined) => void;
  onClose: () => void;
}

/** How much of one line goes back: a quantity in base units, or money for an amount-only line. */
export function ReturnSheet({ line, chosen, onDone, onClose }: ReturnSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, left } = line;
  const most = maxReturnableText(format, line);
  const isMoney = isAmountOnly(item);
  const figure = isMoney ? 'totalPaisa' : 'qty';
  const PartField = isMoney ? AmountField : FormField;
  const show = isMoney ? format.moneyAsTyped : format.quantity;
  const schema = returnFormSchema(figure);
  const { control, setValue, handleSubmit, formState } = useSchemaForm(schema, {
    part: chosen ? show(chosen[figure]) : '',
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const typed = schema.safeParse(useWatch({ control })).data?.part;
  const isTooMuch = (typed ?? 0) > left[figure];

  const done = handleSubmit(({ part }) => {
    if (!part) return onDone(undefined);
    const returnOf = isMoney ? returnOfAmount : returnOfQty;
    if (part <= left[figure]) onDone(returnOf(line, part, chosen?.reason));
  });

  const wholeUnits = [1, 2, 3]
    .map((count) => ({
      value: count * item.factor,
      label: format.quantity(count * ONE, item.unit),
    }))
    .filter(({ value }) => !item.factorPer && value < left.qty);

  return (
    <Sheet
      title={item.name}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <PartField
        control={control}
        name="part"
        kind={isMoney ? 'amount' : 'quantity'}
        large
        autoFocus
        selectTextOnFocus
        label={t(isMoney ? 'kit.amount' : 'kit.quantity')}
        hint={t('counter.returnLeft', { most })}
        trailing={!isMoney && <UnitSuffix unit={line.unit} />}
        {...(isTooMuch && { error: t('counter.returnTooMuch', { most }) })}
        onSubmitEditing={() => void done()}
      />
      <Chips
        label={t('counter.quick')}
        options={[...wholeUnits, { value: left[figure], label: t('kit.all') }]}
        value={typed}
        onChange={(part) =>
          setValue('part', show(part), { shouldValidate: true, shouldDirty: true })
        }
      />
    </Sheet>
  );
}
