import { measuresOf } from '@jorakhata/domain/counter/line';
import { type Buyer, priceFor } from '@jorakhata/domain/counter/pricing';
import { priceDoubts } from '@jorakhata/domain/doubts';
import { ownPriceFormSchema } from '@jorakhata/domain/ledger/forms';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { type OwnPrice, setOwnPrice } from '@/services/counter/buyers';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

interface OwnPriceSheetProps {
  contactId: string;
  priceList: Buyer['priceList'];
  product: Product;
  edited?: OwnPrice;
  onClose: () => void;
}

/** Sets, changes or takes off one of a buyer's own prices. */
export function OwnPriceSheet({
  contactId,
  priceList,
  product,
  edited,
  onClose,
}: OwnPriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const level = useBooks((state) => levelOf(state, product.id));
  const [unit, setUnit] = useState(edited?.measure.name ?? product.unit);
  const { control, handleSubmit, formState } = useSchemaForm(ownPriceFormSchema, {
    pricePaisa: format.moneyAsTyped(edited?.pricePaisa),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const measures = measuresOf(product);
  const measure = measures.find(({ name }) => name === unit);
  if (!measure) return null;

  const usualPaisa = priceFor({ priceList }, product.id, measure);
  const set = (pricePaisa?: Paisa): Promise<void> =>
    setOwnPrice(shop, contactId, { product, measure }, pricePaisa).then(onClose);
  const save = handleSubmit(async ({ pricePaisa }) => {
    const usual = { usualPaisa, costPaisa: costOf(level, measure.factor) };
    if (await confirmFigures(priceDoubts({ name: product.name, unit }, pricePaisa, usual)))
      await set(pricePaisa);
  });

  return (
    <Sheet
      title={product.name}
      onClose={close}
      footer={
        <>
          <Button label={t('kit.done')} onPress={save} />
          {edited && (
            <Button look="danger" label={t('ledger.buyer.remove')} onPress={() => set()} />
          )}
        </>
      }
    >
      {!edited && measures.length > 1 && (
        <Chips
          label={t('counter.unit')}
          options={measures.map(({ name }) => ({ value: name, label: format.unit(name) }))}
          value={unit}
          onChange={setUnit}
        />
      )}
      <FormField
        control={control}
        name="pricePaisa"
        kind="amount"
        autoFocus
        selectTextOnFocus
        label={t('counter.price', { unit: format.unit(unit) })}
        hint={
          usualPaisa ? t('ledger.buyer.usually', { price: format.money(usualPaisa) }) : undefined
        }
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
