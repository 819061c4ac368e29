import type { CartLine } from '@jorakhata/domain/counter/cart';
import { lineFormSchema } from '@jorakhata/domain/counter/forms';
import { measuresOf, type ProductWithStock } from '@jorakhata/domain/counter/line';
import { type Portion, usualPortions, withPortion } from '@jorakhata/domain/counter/portions';
import { scale } from '@jorakhata/domain/money/arithmetic';
import { ONE } from '@jorakhata/domain/money/quantity';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { KEEPS_FOCUS, useKeyedScans } from '@/hooks/stock/useKeyedScans';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { explainError } from '@/services/errors';
import { Chips } from '../ui/Chips';
import { fieldFrame } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

interface PortionProps {
  till: Till;
  line: CartLine;
  stocked: ProductWithStock;
}

/** A line's packs and usual weights, each one tap away. */
export function PortionChips({
  till,
  line,
  stocked,
  onType,
}: PortionProps & { onType: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // The chips follow the unit that the line was added in, so that choosing a pack moves none.
  const addedUnit = useStore(till.latest, ({ added }) => added?.unit) ?? line.unit;
  const portions = new Map(
    usualPortions(till.kind, stocked.product, addedUnit).map((portion) => [
      `${portion.qty} ${portion.measure.name}`,
      portion,
    ]),
  );

  function choose(key: string): void {
    const portion = portions.get(key);
    if (portion) till.put(withPortion(till.kind, line, stocked, portion));
  }

  function nameOf({ measure: { name }, qty }: Portion): string {
    if (qty === ONE / 2) return t('counter.portion.half', { unit: format.unit(name) });
    if (name !== 'kg' || qty >= ONE) return format.quantity(qty, name);
    return qty === ONE / 4 ? t('counter.portion.poa') : t('counter.portion.grams', { count: qty });
  }

  return (
    <View className="-ml-4 -mr-2.5 flex-row">
      <View className="flex-1 overflow-hidden px-4">
        <Chips
          scrolls
          rewindsOn={line.productId}
          label={t('counter.quick')}
          options={Array.from(portions, ([value, portion]) => ({ value, label: nameOf(portion) }))}
          value={`${line.qty} ${line.unit}`}
          onChange={choose}
        />
      </View>
      <IconButton icon="ellipsis-horizontal" label={t('counter.typeQuantity')} onPress={onType} />
    </View>
  );
}

const quantity = lineFormSchema.shape.qty;

interface TypedPortionProps extends PortionProps {
  onScan: (code: string) => void;
  onDone: () => void;
}

/** Any quantity, which the bill follows as it is typed. Goods kept in kg can be typed in grams. */
export function TypedPortion({
  till,
  line,
  stocked,
  onScan,
  onDone,
}: TypedPortionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [start] = useState(line);
  const [typed, setTyped] = useState({ text: '', unit: line.unit });
  const measures = measuresOf(stocked.product);
  const units = new Set(measures.flatMap(({ name }) => (name === 'kg' ? [name, 'gram'] : name)));
  const isWrong = /[^0০.]/.test(typed.text) && !quantity.safeParse(typed.text).success;

  function enter(text: string, unit: string): void {
    setTyped({ text, unit });
    const qty = quantity.safeParse(text).data;
    const isInGrams = unit === 'gram' && !measures.some(({ name }) => name === unit);
    const measure = measures.find(({ name }) => name === (isInGrams ? 'kg' : unit));
    if (qty === undefined || !measure) return till.put(start);
    const portion = { measure, qty: isInGrams ? Math.max(scale(qty, 1, ONE), 1) : qty };
    till.put(withPortion(till.kind, start, stocked, portion));
  }

  const keys = useKeyedScans(
    (text) => enter(text, typed.unit),
    ({ text, codes }) => {
      const { error } = quantity.safeParse(text);
      if (text === '' || !error) return onDone();
      if (codes.length === 0) return toast.problem(explainError(t, error));
      enter(text.slice(0, -codes.join('').length), typed.unit);
      codes.forEach((code) => onScan(code));
    },
  );

  return (
    <View className="-mr-4 flex-row items-center">
      <View className={fieldFrame({ isFocused: true, isWrong, className: 'my-1 w-28' })}>
        <Input
          autoFocus
          inputMode="decimal"
          label={t('kit.quantity')}
          placeholder={t('kit.quantity')}
          value={typed.text}
          {...keys}
          {...KEEPS_FOCUS}
        />
      </View>
      <View className="flex-1 overflow-hidden px-4">
        <Chips
          scrolls
          label={t('counter.unit')}
          options={[...units].map((value) => ({ value, label: format.unit(value) }))}
          value={typed.unit}
          onChange={(unit) => enter(typed.text, unit)}
        />
      </View>
    </View>
  );
}
