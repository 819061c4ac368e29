import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

const ICONS = { notSynced: 'cloud-upload-outline', waiting: 'time-outline' } as const;

/** Marks a record that waits for a connection, or for a partner's answer. */
export function PendingPill({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="waiting" icon={ICONS[reason]} label={t(`kit.${reason}`)} />;
}
