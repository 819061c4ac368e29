import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASS, type Tone } from '@/theme/colours';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TINT_CLASS[tone]}`}
    >
      {icon && <Icon name={icon} ink={tone} size={13} />}
      <Text size="caption" bold ink={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
