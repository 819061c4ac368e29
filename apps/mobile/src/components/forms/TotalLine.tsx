import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface TotalLineProps {
  label: string;
  value: string;
  /** A small line under the label. */
  children?: ReactNode;
}

const LONGEST_LARGE = 11;

/** The large figure above a form's Save. */
export function TotalLine({ label, value, children }: TotalLineProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-2">
      <View className="shrink">
        <Text>{label}</Text>
        {children}
      </View>
      <View accessible role="group" aria-label={`${label} ${value}`}>
        <Text size={value.length > LONGEST_LARGE ? 'title' : 'figure'} bold>
          {value}
        </Text>
      </View>
    </View>
  );
}
