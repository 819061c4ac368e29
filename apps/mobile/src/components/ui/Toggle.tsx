import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** A switch changes a setting. A checkbox picks something for a later step. */
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
  /** A pill under the hint. */
  children?: ReactNode;
}

/** A row of a card that is on or off. The whole row takes the tap. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  role = 'switch',
  disabled,
  children,
}: ToggleProps): ReactNode {
  const [attempt] = useAttempt();
  return (
    <Tappable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => attempt(() => onChange(!value))}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-line"
    >
      {role === 'checkbox' && (
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          ink={value && !disabled ? 'primary' : 'quiet'}
          size={24}
        />
      )}
      <View className="flex-1">
        <Text bold ink={disabled ? 'quiet' : 'ink'}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text size="small" ink="quiet">
            {hint}
          </Text>
        )}
        {children && <View className="mt-1 items-start">{children}</View>}
      </View>
      {role === 'switch' && (
        <View
          className={`w-12 rounded-full p-1 ${value ? 'items-end bg-primary' : 'bg-outline'} ${disabled ? 'opacity-40' : ''}`}
        >
          <View className="h-5 w-5 rounded-full bg-card" />
        </View>
      )}
    </Tappable>
  );
}
