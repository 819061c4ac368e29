import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import { lowStockFormSchema } from '@jorakhata/domain/stock/forms';
import { type AlertSetting, lowStockLevelOf } from '@jorakhata/domain/stock/status';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeProduct } from '@/services/stock/products';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const WAYS = ['automatic', 'typed', 'off'] as const;

function wayOf({ lowStockAt, lowStockOff }: AlertSetting): (typeof WAYS)[number] {
  if (lowStockAt !== undefined) return 'typed';
  return lowStockOff ? 'off' : 'automatic';
}

/** A product's low-stock level. A tap types one, or turns the alert off. */
export function LowStockRow({ product, level }: ProductWithStock): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const lowAt = lowStockLevelOf(product, level);
  return (
    <>
      <Row
        title={t('stock.form.lowStockAt')}
        subtitle={t(`stock.level.${wayOf(product)}`)}
        value={lowAt === undefined ? undefined : format.quantity(lowAt, product.unit)}
        trailing={
          <Text size="small" bold ink="primary">
            {t('kit.change')}
          </Text>
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && <LowStockSheet product={product} level={level} onClose={() => setOpen(false)} />}
    </>
  );
}

function LowStockSheet({
  product,
  level,
  onClose,
}: ProductWithStock & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [way, setWay] = useState(wayOf(product));
  const { control, formState, handleSubmit } = useSchemaForm(lowStockFormSchema, {
    lowStockAt: format.quantity(lowStockLevelOf(product, level) ?? 0),
  });
  const close = useCloseGuard(formState.isDirty, onClose);

  function save({ lowStockAt }: AlertSetting): Promise<void> {
    const lowStockOff = way === 'off' || undefined;
    return changeProduct(shop, product.id, { lowStockAt, lowStockOff }).then(onClose);
  }

  return (
    <Sheet
      title={t('stock.level.title')}
      onClose={close}
      footer={
        <Button
          label={t('kit.save')}
          onPress={way === 'typed' ? handleSubmit(save) : () => save({})}
        />
      }
    >
      {way === 'typed' ? (
        <FormField
          control={control}
          name="lowStockAt"
          kind="quantity"
          autoFocus
          selectTextOnFocus
          label={t('stock.form.lowStockAt')}
          trailing={<UnitSuffix unit={product.unit} />}
        />
      ) : (
        <Text ink="quiet">{t(`stock.level.${way}Hint`)}</Text>
      )}
      <Chips
        label={t('stock.level.title')}
        options={WAYS.map((value) => ({ value, label: t(`stock.level.${value}`) }))}
        value={way}
        onChange={setWay}
      />
    </Sheet>
  );
}
