import { MAX_QUANTITY, ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface StepperProps {
  name: string;
  qty: Quantity;
  onChange: (qty: Quantity) => void;
  /** A tap on the figure. It repeats a button nearby, so a screen reader is not told of it. */
  onPress?: () => void;
}

/** Minus, a quantity and plus. At zero only the plus shows. */
export function Stepper({ name, qty, onChange, onPress }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center">
      {qty > 0 && (
        <>
          <IconButton
            look="tinted"
            icon="remove"
            repeats={qty > ONE}
            label={t('kit.less', { name })}
            onPress={() => onChange(Math.max(0, qty - ONE))}
          />
          <Tappable
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            className="min-h-11 justify-center"
          >
            <Text bold className="min-w-9 px-1 text-center">
              {format.quantity(qty)}
            </Text>
          </Tappable>
        </>
      )}
      <IconButton
        look="tinted"
        icon="add"
        repeats
        label={t('kit.more', { name })}
        onPress={() => onChange(Math.min(qty + ONE, MAX_QUANTITY))}
      />
    </View>
  );
}
