import {
  type ReturnedGoods,
  returnedGoodsFormSchema,
} from '@jorakhata/domain/counter/return-without-bill';
import { portionOf } from '@jorakhata/domain/documents/goods-return';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { SideBySide } from '../forms/SideBySide';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

interface ReturnedGoodsSheetProps {
  goods: ReturnedGoods;
  /** A quantity of zero removes the line. */
  onDone: (goods: ReturnedGoods) => void;
  onClose: () => void;
}

/** One line of a return without a bill. Its amount follows its quantity until it is typed. */
export function ReturnedGoodsSheet({ goods, onDone, onClose }: ReturnedGoodsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isPriced = goods.totalPaisa > 0;
  const [follows, setFollows] = useState(isPriced);
  const { control, formState, handleSubmit, setValue } = useSchemaForm(returnedGoodsFormSchema, {
    qty: format.quantity(goods.qty),
    totalPaisa: isPriced ? format.moneyAsTyped(goods.totalPaisa) : '',
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const checking = { shouldValidate: formState.isSubmitted, shouldDirty: true };

  function enterQty(text: string): void {
    setValue('qty', text, checking);
    const qty = returnedGoodsFormSchema.shape.qty.safeParse(text).data;
    if (qty && follows)
      setValue('totalPaisa', format.moneyAsTyped(portionOf(goods, qty).totalPaisa), checking);
  }

  function enterTotal(text: string): void {
    setValue('totalPaisa', text, checking);
    setFollows(false);
  }

  return (
    <Sheet
      title={goods.name}
      onClose={close}
      footer={
        <SideBySide>
          <Button
            look="danger"
            label={t('counter.remove')}
            onPress={() => onDone({ ...goods, qty: 0 })}
          />
          <Button
            label={t('kit.done')}
            onPress={handleSubmit((typed) => onDone({ ...goods, ...typed }))}
          />
        </SideBySide>
      }
    >
      <SideBySide>
        <FormField
          control={control}
          name="qty"
          kind="quantity"
          autoFocus={isPriced}
          selectTextOnFocus
          label={t('kit.quantity')}
          trailing={<UnitSuffix unit={goods.unit} />}
          onChangeText={enterQty}
        />
        <FormField
          control={control}
          name="totalPaisa"
          kind="amount"
          autoFocus={!isPriced}
          selectTextOnFocus
          label={t('stock.noBill.worth')}
          onChangeText={enterTotal}
        />
      </SideBySide>
    </Sheet>
  );
}
