import { type Line, withQty } from '@jorakhata/domain/counter/line';
import { goodsLineFormSchema } from '@jorakhata/domain/trade/deliveries/forms';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { SideBySide } from '../../forms/SideBySide';
import { UnitSuffix } from '../../forms/UnitSuffix';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';

interface GoodsLineSheetProps {
  line: Line;
  /** The same goods in each unit that can be chosen, `line` among them. */
  units?: readonly Line[];
  onDone: (line: Line) => void;
  /** Also called just after `onDone`. */
  onClose: () => void;
}

/** A line's quantity and price. */
export function GoodsLineSheet({
  units = [],
  onDone,
  onClose,
  ...first
}: GoodsLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [line, setLine] = useState(first.line);
  const priceOf = ({ needsPrice, unitPricePaisa }: Line): string =>
    format.moneyAsTyped(needsPrice ? undefined : unitPricePaisa);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(goodsLineFormSchema, {
    qty: format.quantity(line.qty),
    unitPricePaisa: priceOf(line),
  });
  const close = useCloseGuard(formState.isDirty, onClose);

  function chooseUnit(index: number): void {
    const chosen = units[index] ?? line;
    setLine(chosen);
    setValue('unitPricePaisa', priceOf(chosen));
  }

  const done = handleSubmit(({ qty, unitPricePaisa }) => {
    const needsPrice = unitPricePaisa === undefined || undefined;
    onDone(withQty({ ...line, unitPricePaisa: unitPricePaisa ?? 0, needsPrice }, qty));
    onClose();
  });

  return (
    <Sheet
      title={line.name}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <Panel>
        {units.length > 1 && (
          <Chips
            label={t('trade.orders.line.unit')}
            options={units.map(({ unit }, value) => ({ value, label: format.unit(unit) }))}
            value={units.indexOf(line)}
            onChange={chooseUnit}
          />
        )}
        <SideBySide>
          <FormField
            control={control}
            name="qty"
            kind="quantity"
            autoFocus
            selectTextOnFocus
            label={t('kit.quantity')}
            trailing={<UnitSuffix unit={line.unit} />}
          />
          <FormField
            control={control}
            name="unitPricePaisa"
            kind="amount"
            selectTextOnFocus
            label={t('trade.edit.price')}
          />
        </SideBySide>
      </Panel>
    </Sheet>
  );
}
