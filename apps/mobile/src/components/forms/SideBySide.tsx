import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Fields or buttons that share a line equally. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => (child ? <View className="flex-1">{child}</View> : null))}
    </View>
  );
}
