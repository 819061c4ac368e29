import { packDoubts } from '@jorakhata/domain/doubts';
import { lineTotal } from '@jorakhata/domain/money/arithmetic';
import { packFormSchema } from '@jorakhata/domain/stock/forms';
import { asFormPack, pricedPacks } from '@jorakhata/domain/stock/packs';
import { MAX_PACKS, type Pack } from '@jorakhata/domain/stock/product';
import { FIXED_FACTORS, PACK_UNITS } from '@jorakhata/domain/stock/units';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  type ProductControl,
  type TypedPrices,
  useTypedPrices,
} from '@/hooks/stock/useProductForm';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { SideBySide } from '../forms/SideBySide';
import { UnitSuffix } from '../forms/UnitSuffix';
import { WordField } from '../forms/WordField';
import { Button } from '../ui/Button';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { BarcodesField } from './BarcodesField';
import { MarginNotice } from './MarginNotice';
import { packText } from './wording';

export function PacksField({
  control,
  productId,
}: {
  control: ProductControl;
  productId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'packs' }).field;
  const baseUnit = useTypedPrices(control);
  const packs = pricedPacks(value, baseUnit.pricePaisa);
  /** The index of the pack being edited. `packs.length` means a new pack. */
  const [place, setPlace] = useState<number>();

  function replace(index: number, pack: Pack | undefined): void {
    const kept = pack ? [asFormPack(pack, baseUnit.pricePaisa)] : [];
    onChange([...value.slice(0, index), ...kept, ...value.slice(index + 1)]);
    setPlace(undefined);
  }

  return (
    <>
      <Card>
        {packs.map((pack, index) => (
          <PackRow
            key={pack.name}
            pack={pack}
            unit={baseUnit.unit}
            onPress={() => setPlace(index)}
          />
        ))}
        {packs.length < MAX_PACKS && (
          <Row
            leading={<IconTile name="add" />}
            title={t('stock.pack.add')}
            subtitle={packs.length === 0 ? t('stock.pack.hint') : undefined}
            onPress={() => setPlace(packs.length)}
          />
        )}
      </Card>
      {place !== undefined && (
        <PackSheet
          productId={productId}
          pack={packs[place]}
          baseUnit={baseUnit}
          takenNames={[
            baseUnit.unit,
            ...packs.filter((_, index) => index !== place).map(({ name }) => name),
          ]}
          onDone={(pack) => replace(place, pack)}
          onClose={() => setPlace(undefined)}
        />
      )}
    </>
  );
}

function PackRow({
  pack,
  unit,
  onPress,
}: {
  pack: Pack;
  unit: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { pricePaisa, wholesalePricePaisa, barcodes } = pack;
  return (
    <Row
      title={packText(t, format, pack, unit)}
      subtitle={joinWithDots(
        wholesalePricePaisa !== undefined &&
          t('counter.wholesale', { price: format.money(wholesalePricePaisa) }),
        ...barcodes,
      )}
      value={format.money(pricePaisa)}
      onPress={onPress}
    />
  );
}

interface PackSheetProps {
  productId: string | undefined;
  /** Absent for a new pack. */
  pack: Pack | undefined;
  baseUnit: TypedPrices;
  takenNames: readonly string[];
  /** With nothing, the pack is removed. */
  onDone: (pack?: Pack) => void;
  onClose: () => void;
}

function PackSheet({
  productId,
  pack,
  baseUnit,
  takenNames,
  onDone,
  onClose,
}: PackSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = PACK_UNITS.filter((word) => !takenNames.includes(word));
  const schema = packFormSchema(takenNames, baseUnit.pricePaisa);
  // An automatic price is left blank, so that it follows a change of size.
  const isAutoPriced = pack && asFormPack(pack, baseUnit.pricePaisa).isAutoPriced;
  const { control, formState, handleSubmit, setValue } = useSchemaForm(schema, {
    name: pack?.name ?? words[0] ?? '',
    factor: pack ? format.quantity(pack.factor) : '',
    pricePaisa: isAutoPriced ? '' : format.moneyAsTyped(pack?.pricePaisa),
    wholesalePricePaisa: format.moneyAsTyped(pack?.wholesalePricePaisa),
    barcodes: pack?.barcodes.length ? pack.barcodes : [''],
  });
  const typed = schema.safeParse(useWatch({ control })).data;
  const close = useCloseGuard(formState.isDirty, onClose);

  const confirmFigures = useConfirmFigures();
  const done = handleSubmit(async (filled) => {
    const doubts = packDoubts(filled, pack, { ...baseUnit, name: format.unit(filled.name) });
    if (await confirmFigures(doubts)) onDone(filled);
  });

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
          <Button label={t('kit.done')} onPress={done} />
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
          trailing={<UnitSuffix unit={baseUnit.unit} />}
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
        {typed && baseUnit.costPaisa !== undefined && (
          <MarginNotice
            pricePaisa={typed.pricePaisa}
            costPaisa={lineTotal(typed.factor, baseUnit.costPaisa)}
            unit={typed.name}
          />
        )}
        <BarcodesField control={control} name="barcodes" productId={productId} />
      </Panel>
    </Sheet>
  );
}
