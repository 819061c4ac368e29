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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 9999,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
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
  return (
    <View cssInterop={false} style={[styles.pill, tints[tone]]}>
      {icon && <Icon name={icon} ink={tone} size={13} />}
      <Text size="caption" bold ink={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const ICONS = { notSynced: 'cloud-upload-outline', waiting: 'time-outline' } as const;

/** Marks a record that waits for a connection, or for a partner's answer. */
export function PendingPill({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="waiting" icon={ICONS[reason]} label={t(`kit.${reason}`)} />;
}
