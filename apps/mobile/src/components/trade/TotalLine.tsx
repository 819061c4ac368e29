import type { Paisa } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../ui/Text';

/** The running total over a footer's button. It has no figure while a field is half typed. */
export function TotalLine({ label, totalPaisa }: { label: string; totalPaisa?: Paisa }): ReactNode {
  const format = useFormat();
  const total = totalPaisa === undefined ? '—' : format.money(totalPaisa);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${total}`}
      className="flex-row flex-wrap items-center justify-between gap-x-2"
    >
      <Text>{label}</Text>
      <Text size="figure" bold>
        {total}
      </Text>
    </View>
  );
}
