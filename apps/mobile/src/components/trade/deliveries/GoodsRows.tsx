import { type Line, measuresOf, productLine, withQty } from '@jorakhata/domain/counter/line';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { bulkPackOf } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { productWithStockOf } from '@/services/counter/till';
import { StepperRow } from '../../counter/StepperRow';
import { qtyTimesPriceText } from '../../counter/wording';
import { ProductPickerSheet } from '../../stock/ProductPickerSheet';
import { Button } from '../../ui/Button';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { GoodsLineSheet } from './GoodsLineSheet';

interface GoodsRowProps {
  line: Line;
  onChange: (line: Line) => void;
  /** Small lines and pills under the price. */
  children?: ReactNode;
}

/** A line with a stepper. A tap opens its quantity and price. */
export function GoodsRow({ line, onChange, children }: GoodsRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <StepperRow
        name={line.name}
        qty={line.qty}
        onStep={(qty) => onChange(withQty(line, qty))}
        onPress={() => setOpen(true)}
      >
        <View className="items-start gap-0.5">
          <Text size="small" ink="quiet">
            {line.needsPrice
              ? format.quantity(line.qty, line.unit)
              : qtyTimesPriceText(format, line)}
          </Text>
          {line.needsPrice && <Pill tone="waiting" label={t('trade.orders.line.noPrice')} />}
          {children}
        </View>
      </StepperRow>
      {isOpen && <GoodsLineSheet line={line} onDone={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

interface AddGoodsButtonProps {
  /** Whether the user would sell the goods or buy them, which decides their starting price. */
  kind: Bill['kind'];
  contactId: string | undefined;
  onAdd: (line: Line) => void;
}

export function AddGoodsButton({ kind, contactId, onAdd }: AddGoodsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  const [step, setStep] = useState<'picking' | { line: Line; units: Line[] }>();
  const close = (): void => setStep(undefined);

  function pick(product: Product): void {
    const stocked = productWithStockOf(books.state.getState(), product.id, contactId);
    const units = stocked
      ? measuresOf(product).map((each) => productLine(kind, stocked, each))
      : [];
    const line = units.find(({ unit }) => unit === bulkPackOf(product)?.name) ?? units[0];
    setStep(line && { line, units });
  }

  return (
    <>
      <Button
        look="plain"
        icon="add"
        label={t('trade.orders.line.add')}
        onPress={() => setStep('picking')}
      />
      {step === 'picking' ? (
        <ProductPickerSheet title={t('trade.orders.line.add')} onPick={pick} onClose={close} />
      ) : (
        step && <GoodsLineSheet {...step} onDone={onAdd} onClose={close} />
      )}
    </>
  );
}
