import { cashCountFormSchema, moneyHeld } from '@jorakhata/domain/counter/cashbox';
import { moneyCountDoubts } from '@jorakhata/domain/doubts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { MoneyModeChips } from '@/components/counter/MoneyModeChips';
import { AmountField } from '@/components/forms/AmountField';
import { FormScreen } from '@/components/forms/FormScreen';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { FigureRow } from '@/components/ui/Row';
import { allTimeTotals } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { countMoney } from '@/services/counter/cashbox';

/** Counts the drawer, and shows how it differs from the books as the count is typed. */
export function CashCountScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const form = useSchemaForm(cashCountFormSchema, { mode: 'cash', countedPaisa: '', note: '' });
  const { control } = form;
  const [mode, typed] = useWatch({ control, name: ['mode', 'countedPaisa'] });
  const heldPaisa = useBooks((state) => moneyHeld(allTimeTotals(state), mode));
  const countedPaisa = cashCountFormSchema.shape.countedPaisa.safeParse(typed).data;

  return (
    <FormScreen
      title={t('counter.money.count.title')}
      form={form}
      onSave={async (count) => {
        if (!(await confirmFigures(moneyCountDoubts(count.countedPaisa, heldPaisa)))) return false;
        if ((await countMoney(shop, count)) === 0) toast.done(t('counter.money.count.same'));
        return true;
      }}
      warning={countedPaisa !== undefined && <Difference paisa={countedPaisa - heldPaisa} />}
    >
      <Card>
        <FigureRow label={t('counter.money.count.inBooks')} value={format.money(heldPaisa)} />
      </Card>
      <Panel>
        <MoneyModeChips control={control} name="mode" />
        <AmountField
          control={control}
          name="countedPaisa"
          autoFocus
          label={t(`counter.money.count.${mode}`)}
        />
        <FormField control={control} name="note" label={t('kit.note')} />
      </Panel>
    </FormScreen>
  );
}

function Difference({ paisa }: { paisa: number }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().money(Math.abs(paisa));
  if (paisa === 0) {
    return (
      <Notice tone="toward" icon="checkmark-circle-outline" text={t('counter.money.count.same')} />
    );
  }
  return <Notice text={t(`counter.money.count.${paisa > 0 ? 'over' : 'short'}`, { amount })} />;
}
