import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScheme } from '@/providers/ThemeProvider';
import type { Tone } from '@/theme/colours';
import { TINT_STYLES } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line that tells or warns. With an action, all of it can be tapped. */
export function Notice({
  text,
  tone = 'waiting',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const frame = 'flex-row items-center gap-2.5 rounded-xl px-3 py-2';
  const tint = TINT_STYLES[useScheme()][tone];
  const message = (
    <>
      <Icon name={icon} ink={tone} />
      <Text size="small" bold ink={tone} className="shrink grow">
        {text}
      </Text>
    </>
  );
  if (!action)
    return (
      <View className={frame} style={tint}>
        {message}
      </View>
    );
  return (
    <Tappable
      role="button"
      onPress={action.onPress}
      className={`${frame} min-h-11 active:opacity-70`}
      style={tint}
    >
      {message}
      <Text size="small" bold ink={tone} className="shrink-0 underline">
        {action.label}
      </Text>
    </Tappable>
  );
}
