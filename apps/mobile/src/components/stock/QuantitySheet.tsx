import { type Doubt, quantityDoubts } from '@jorakhata/domain/doubts';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { packedQuantityFormSchema } from '@jorakhata/domain/stock/forms';
import { bulkPackOf } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { levelOf } from '@/database/selectors';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import { SideBySide } from '../forms/SideBySide';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button, type ButtonProps } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const BLANK = { packQty: '', qty: '' };

export interface QuantitySheetProps {
  /** Changing the product while the sheet is open empties the inputs. */
  product: Product;
  label: string;
  range: z.ZodNumber;
  /** Focuses the packs input first. A count starts with full packs; a write-off is mostly loose. */
  startsWithPacks?: boolean;
  /** Leaves out the present stock, for a quantity of some earlier time. */
  isEarlier?: boolean;
  /** Drawn under the inputs, given the quantity typed so far. */
  children: (qty: Quantity | undefined) => ReactNode;
  /** What to question besides a fraction of counted goods. */
  doubtsOf?: (qty: Quantity) => Doubt[];
  submitLabel: string;
  otherAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  onSubmit: (qty: Quantity) => Promise<void>;
  onClose: () => void;
}

/** Asks for a quantity of a product, in full packs and loose units. */
export function QuantitySheet({
  product,
  label,
  range,
  startsWithPacks = false,
  isEarlier = false,
  children,
  doubtsOf,
  submitLabel,
  otherAction,
  onSubmit,
  onClose,
}: QuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const [attempt] = useAttempt();
  const { stockQty, isTracked } = useBooks((state) => levelOf(state, product.id));
  const pack = bulkPackOf(product);
  const schema = packedQuantityFormSchema(pack?.factor ?? ONE, range);
  const { control, formState, handleSubmit, reset, setFocus } = useSchemaForm(schema, BLANK);
  useEffect(() => reset(BLANK, { keepFieldsRef: true }), [reset, product.id]);
  const typed = schema.safeParse(useWatch({ control })).data;
  const close = useCloseGuard(formState.isDirty, onClose);

  async function confirmAndSubmit({ qty }: { qty: Quantity }): Promise<void> {
    const doubts = [...quantityDoubts({ ...product, qty }), ...(doubtsOf?.(qty) ?? [])];
    if (await confirmFigures(doubts)) await onSubmit(qty);
  }

  const submit = (): void => attempt(handleSubmit(confirmAndSubmit));
  const focusesPacks = startsWithPacks && pack !== undefined;

  return (
    <Sheet
      title={product.name}
      onClose={close}
      footer={
        <SideBySide>
          {otherAction && <Button look="outline" {...otherAction} />}
          <Button label={submitLabel} onPress={submit} />
        </SideBySide>
      }
    >
      <Panel>
        {isTracked && !isEarlier && (
          <Text ink="quiet">
            {t('stock.count.inBooks', { qty: format.quantity(stockQty, product.unit) })}
          </Text>
        )}
        {pack && <Text bold>{label}</Text>}
        <SideBySide key={product.id}>
          {pack && (
            <FormField
              control={control}
              name="packQty"
              kind="quantity"
              autoFocus={focusesPacks}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('qty')}
              label={t('stock.count.packs')}
              trailing={<UnitSuffix unit={pack.name} />}
            />
          )}
          <FormField
            control={control}
            name="qty"
            kind="quantity"
            autoFocus={!focusesPacks}
            submitBehavior="submit"
            onSubmitEditing={submit}
            label={pack ? t('stock.count.loose') : label}
            trailing={<UnitSuffix unit={product.unit} />}
          />
        </SideBySide>
        {children(typed?.qty)}
      </Panel>
    </Sheet>
  );
}
