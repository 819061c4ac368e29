import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Someone's own words, as a row of a card. */
export function Quote({ text }: { text: string }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-2.5">
      <Icon name="chatbox-ellipses-outline" size={18} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
