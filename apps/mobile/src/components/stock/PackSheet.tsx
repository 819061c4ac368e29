import { lineTotal } from '@jorakhata/domain/money/arithmetic';
import { packFormSchema } from '@jorakhata/domain/stock/forms';
import type { Pack } from '@jorakhata/domain/stock/product';
import { FIXED_FACTORS, PACK_UNITS } from '@jorakhata/domain/stock/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TypedPrices } from '@/hooks/stock/useTypedPrices';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SideBySide } from '../forms/SideBySide';
import { UnitSuffix } from '../forms/UnitSuffix';
import { WordField } from '../forms/WordField';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { BarcodesField } from './BarcodesField';
import { MarginNotice } from './MarginNotice';

interface PackSheetProps {
  productId: string | undefined;
  /** Absent for a new pack. */
  pack: Pack | undefined;
  single: TypedPrices;
  takenNames: readonly string[];
  /** With nothing, the pack is removed. */
  onDone: (pack?: Pack) => void;
  onClose: () => void;
}

export function PackSheet({
  productId,
  pack,
  single,
  takenNames,
  onDone,
  onClose,
}: PackSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = PACK_UNITS.filter((word) => !takenNames.includes(word));
  const schema = packFormSchema(takenNames, single.pricePaisa);
  const { control, formState, handleSubmit, setValue } = useSchemaForm(schema, {
    name: pack?.name ?? words[0] ?? '',
    factor: pack ? format.quantity(pack.factor) : '',
    pricePaisa: format.moneyAsTyped(pack?.pricePaisa),
    wholesalePricePaisa: format.moneyAsTyped(pack?.wholesalePricePaisa),
    barcodes: pack?.barcodes.length ? pack.barcodes : [''],
  });
  const typed = schema.safeParse(useWatch({ control })).data;
  const close = useCloseGuard(formState.isDirty, onClose);

  function fillFactor(word: string): void {
    const factor = FIXED_FACTORS.get(word);
    if (factor) setValue('factor', format.quantity(factor), { shouldValidate: true });
  }

  return (
    <Sheet
      title={t(pack ? 'stock.pack.edit' : 'stock.pack.add')}
      onClose={close}
      footer={
        <SideBySide>
          {pack && <Button look="danger" label={t('stock.pack.remove')} onPress={() => onDone()} />}
          <Button label={t('kit.done')} onPress={handleSubmit((filled) => onDone(filled))} />
        </SideBySide>
      }
    >
      <Panel>
        <WordField
          control={control}
          name="name"
          label={t('stock.pack.kind')}
          ownLabel={t('stock.pack.own')}
          words={words}
          show={format.unit}
          onChosen={fillFactor}
        />
        <FormField
          control={control}
          name="factor"
          kind="quantity"
          label={t('stock.pack.holds')}
          trailing={<UnitSuffix unit={single.unit} />}
        />
        <SideBySide>
          <FormField
            control={control}
            name="pricePaisa"
            kind="amount"
            label={t('stock.pack.price')}
            placeholder={format.moneyAsTyped(typed?.pricePaisa)}
          />
          <FormField
            control={control}
            name="wholesalePricePaisa"
            kind="amount"
            label={t('stock.form.wholesale')}
            placeholder={t('stock.form.optional')}
          />
        </SideBySide>
        {typed && single.costPaisa !== undefined && (
          <MarginNotice
            pricePaisa={typed.pricePaisa}
            costPaisa={lineTotal(typed.factor, single.costPaisa)}
            unit={typed.name}
          />
        )}
        <BarcodesField control={control} name="barcodes" productId={productId} />
      </Panel>
    </Sheet>
  );
}
