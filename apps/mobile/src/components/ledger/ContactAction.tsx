import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface ContactActionProps {
  icon: IconName;
  label: string;
  /** Shown in place of the label, which a screen reader still says. */
  caption?: string;
  onPress: () => unknown;
}

/** One of the actions in the row above a contact's ledger. */
export function ContactAction({
  icon,
  label,
  caption = label,
  onPress,
}: ContactActionProps): ReactNode {
  const [attempt] = useAttempt();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => attempt(onPress)}
      className="min-h-14 min-w-11 shrink grow items-center gap-1 px-1 py-2.5 active:bg-line"
    >
      <Icon name={icon} ink="primary" size={22} />
      <Text size="caption" ink="quiet" className="text-center">
        {caption}
      </Text>
    </Pressable>
  );
}
