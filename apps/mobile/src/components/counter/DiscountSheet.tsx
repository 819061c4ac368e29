import { type Cart, subtotalOf } from '@jorakhata/domain/counter/cart';
import { discountFormSchema } from '@jorakhata/domain/counter/forms';
import { roundingDiscounts } from '@jorakhata/domain/counter/settlement';
import { scale } from '@jorakhata/domain/money/arithmetic';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { AmountField } from '../forms/AmountField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FigureRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

const PERCENTS = [2, 5, 10];

interface DiscountSheetProps {
  cart: Cart;
  onDone: (change: Pick<Cart, 'discountPaisa'>) => void;
  onClose: () => void;
}

export function DiscountSheet({ cart, onDone, onClose }: DiscountSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const subtotalPaisa = subtotalOf(cart);
  const schema = discountFormSchema(subtotalPaisa);
  const { control, setValue, handleSubmit, formState } = useSchemaForm(schema, {
    discountPaisa: format.moneyAsTyped(cart.discountPaisa || undefined),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const typedPaisa = schema.safeParse(useWatch({ control })).data?.discountPaisa;
  const done = handleSubmit(({ discountPaisa = 0 }) => onDone({ discountPaisa }));

  const suggestions = new Map<number, string>();
  for (const paisa of roundingDiscounts(subtotalPaisa)) {
    suggestions.set(paisa, t('counter.roundTo', { amount: format.money(subtotalPaisa - paisa) }));
  }
  for (const count of PERCENTS) {
    suggestions.set(scale(subtotalPaisa, count, 100), t('counter.percent', { count }));
  }

  return (
    <Sheet
      title={t('counter.discount')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <AmountField
        control={control}
        name="discountPaisa"
        autoFocus
        selectTextOnFocus

        onSubmitEditing={() => void done()}
      />
      <Chips
        label={t('counter.quick')}
        options={[...suggestions].map(([value, label]) => ({ value, label }))}
        value={typedPaisa}
        onChange={(paisa) =>
          setValue('discountPaisa', format.moneyAsTyped(paisa), {
            shouldValidate: true,
            shouldDirty: true,
          })
        }
      />
      <Card>
        <FigureRow
          label={t('counter.total')}
          from={typedPaisa ? format.money(subtotalPaisa) : undefined}
          value={format.money(subtotalPaisa - (typedPaisa ?? 0))}
        />
      </Card>
    </Sheet>
  );
}
