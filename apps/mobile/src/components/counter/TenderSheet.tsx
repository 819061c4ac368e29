import type { Cart } from '@jorakhata/domain/counter/cart';
import { tenderFormSchema } from '@jorakhata/domain/counter/forms';
import { likelyTenders, settlementOf, withTender } from '@jorakhata/domain/counter/settlement';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { dotted } from '@/language/dotted';
import { AmountField } from '../forms/AmountField';
import { balanceLabel } from '../ledger/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormChips } from '../ui/FormField';
import { FigureRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { remainderOf } from './wording';

interface TenderSheetProps {
  cart: Cart;
  onDone: (cart: Cart) => void;
  onClose: () => void;
}

/** What is handed over now, and what that leaves: change, a due, or a payment of old dues. */
export function TenderSheet({ cart, onDone, onClose }: TenderSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const balancePaisa = useBooks((state) => balanceOf(state, cart.contactId ?? ''));
  const { totalPaisa, paidPaisa, changePaisa } = settlementOf(cart);
  const { control, setValue, handleSubmit, formState } = useSchemaForm(tenderFormSchema, {
    tenderedPaisa: format.moneyAsTyped(paidPaisa + changePaisa),
    surplusUse: cart.surplusUse,
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const typed = tenderFormSchema.safeParse(useWatch({ control })).data;
  const remainder = typed && remainderOf(t, cart.kind, settlementOf(withTender(cart, typed)));
  const done = handleSubmit((tender) => onDone(withTender(cart, tender)));

  return (
    <Sheet
      title={t('counter.payment')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <AmountField
        control={control}
        name="tenderedPaisa"
        autoFocus
        selectTextOnFocus
        label={t(`counter.${cart.kind}.tendered`)}
      />
      <Chips
        scrolls
        label={t('counter.quick')}
        options={likelyTenders(totalPaisa).map((value) => ({
          value,
          label: value === totalPaisa ? t('counter.exact') : format.money(value),
        }))}
        value={typed?.tenderedPaisa}
        onChange={(paisa) =>
          setValue('tenderedPaisa', format.moneyAsTyped(paisa), {
            shouldValidate: true,
            shouldDirty: true,
          })
        }
      />
      {typed && typed.tenderedPaisa > totalPaisa && (
        <FormChips
          control={control}
          name="surplusUse"
          label={t('counter.surplus', { amount: format.money(typed.tenderedPaisa - totalPaisa) })}
          options={[
            { value: 'change', label: t('counter.asChange') },
            { value: 'dues', label: t('counter.againstDues') },
          ]}
        />
      )}
      <Card>
        <FigureRow label={t('counter.total')} value={format.money(totalPaisa)} />
        {remainder && (
          <FigureRow
            label={remainder.label}
            value={format.money(remainder.paisa)}
            ink={remainder.tone}
          />
        )}
        {balancePaisa !== 0 && (
          <FigureRow
            label={dotted(t('counter.soFar'), balanceLabel(t, balancePaisa))}
            value={format.money(Math.abs(balancePaisa))}
            ink="quiet"
          />
        )}
      </Card>
    </Sheet>
  );
}
