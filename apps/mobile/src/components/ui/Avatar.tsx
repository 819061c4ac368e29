import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { hasBangla } from '@/theme/fonts';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  if (useIsNarrow()) return null;
  // A Bangla name is known by its first syllable, and has no initials.
  const words = name.split(/\s+/).slice(0, hasBangla(name) ? 1 : 2);
  const initials = words
    .map((word) => /[\p{L}\p{N}](\u09cd\p{L})*\p{M}*/u.exec(word)?.[0] ?? '')
    .join('');
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-tint"
    >
      <Text bold ink="primary" maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
