import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stepper } from '../ui/Stepper';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface StepperRowProps {
  name: string;
  qty: Quantity;
  onStep: (qty: Quantity) => void;
  onPress: () => void;
  /** Small lines under the name. */
  children: ReactNode;
}

/** A row that opens on a tap, with a stepper beside it and not inside its button. */
export function StepperRow({ name, qty, onStep, onPress, children }: StepperRowProps): ReactNode {
  return (
    <View className="flex-row items-center pr-2.5">
      <Tappable
        role="button"
        onPress={onPress}
        className="min-h-16 flex-1 justify-center py-2 pl-3.5 pr-2 active:opacity-60"
      >
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        {children}
      </Tappable>
      <Stepper name={name} qty={qty} onChange={onStep} onPress={onPress} />
    </View>
  );
}
