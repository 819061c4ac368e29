import type { ReactNode } from 'react';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface TextButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A small action that takes no more room than its words, for the counter's crowded lines. */
export function TextButton({ icon, label, onPress }: TextButtonProps): ReactNode {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-60"
    >
      <Icon name={icon} ink="primary" size={16} />
      <Text size="small" bold ink="primary" className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
