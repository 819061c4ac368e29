import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { costChangeOf } from '@jorakhata/domain/counter/cost-change';
import { isAmountOnly, withQty } from '@jorakhata/domain/counter/line';
import { stockWarning } from '@jorakhata/domain/counter/stock-warning';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ask } from '@/hooks/counter/asked';
import { useStocked } from '@/hooks/counter/useStocked';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SteppedRow } from './SteppedRow';
import { costChangeText, freeUnits, lineSum } from './wording';

interface CartLineRowProps {
  kind: Cart['kind'];
  line: CartLine;
  /** The base units of this product that the whole bill will move. */
  movedQty: Quantity;
  /** The bill is in the books already, so the last cost may be its own or a later one. */
  isEdit: boolean;
  onChange: (line: CartLine) => void;
  ask: Ask;
}

export const CartLineRow = memo(function CartLineRow({
  kind,
  line,
  movedQty,
  isEdit,
  onChange,
  ask,
}: CartLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stocked = useStocked(line.productId);
  const warning = kind === 'sale' && stocked && stockWarning(stocked, movedQty);
  const change = kind === 'purchase' && !isEdit && stocked && costChangeOf(line, stocked.level);
  const total = format.money(line.totalPaisa);
  const free = freeUnits(t, format, line);

  return (
    <View>
      <SteppedRow
        name={line.name}
        qty={line.qty}
        onStep={(qty) => onChange(withQty(line, qty))}
        onPress={() => ask({ about: 'line', line })}
      >
        {line.needsPrice ? (
          <Text size="small" ink="waiting">
            {t('counter.needsPrice')}
          </Text>
        ) : (
          <View className="flex-row flex-wrap gap-x-1">
            {!isAmountOnly(line) && (
              <Text size="small" ink="quiet" className="shrink">
                {lineSum(format, line)}
              </Text>
            )}
            <Text size="small" bold>
              {isAmountOnly(line) ? total : `= ${total}`}
            </Text>
          </View>
        )}
        {free !== undefined && (
          <Text size="small" ink="quiet">
            {free}
          </Text>
        )}
      </SteppedRow>
      {warning && (
        <Text
          size="small"
          ink={warning.kind === 'short' ? 'away' : 'waiting'}
          className="-mt-2 px-3.5 pb-2"
        >
          {t(`counter.warning.${warning.kind}`, {
            qty: format.quantity(Math.abs(warning.leftQty), stocked.product.unit),
          })}
        </Text>
      )}
      {change && (
        <View className="px-2.5 pb-2.5">
          <Notice
            tone={change.toPaisa > change.fromPaisa ? 'waiting' : 'toward'}
            icon={change.toPaisa > change.fromPaisa ? 'trending-up' : 'trending-down'}
            text={costChangeText(t, format, change, stocked.product.unit)}
            action={
              line.isRepriced
                ? undefined
                : {
                    label: t('counter.updatePrice'),
                    onPress: () =>
                      ask({ about: 'salePrice', line, product: stocked.product, change }),
                  }
            }
          />
        </View>
      )}
    </View>
  );
});
