import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { useScheme } from '@/providers/ThemeProvider';
import type { Tone } from '@/theme/colours';
import { TINT_STYLES } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexShrink: 0,
    borderRadius: 9999,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});

export function Pill({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const tints = TINT_STYLES[useScheme()];
  const pill = [styles.pill, tints[tone]];
  const text = (
    <Text size="caption" bold ink={tone} style={icon ? styles.label : pill}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <View cssInterop={false} style={[pill, styles.withIcon]}>
      <Icon name={icon} ink={tone} size={13} />
      {text}
    </View>
  );
}

/** Marks a record that waits for a partner's answer. */
export function WaitingPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="waiting" icon="time-outline" label={t('kit.waiting')} />;
}
