import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColours } from '@/providers/ThemeProvider';
import { type Ink, TINT_CLASS, type Tone } from '@/theme/colours';
import { Ionicons } from '@/theme/fonts';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  ink = 'quiet',
  size = 20,
}: {
  name: IconName;
  ink?: Ink;
  size?: number;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[ink]} />;
}

/** An icon on a tinted square, as it leads a row. */
export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${TINT_CLASS[tone]}`}>
      <Icon name={name} ink={tone} />
    </View>
  );
}
