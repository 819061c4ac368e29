import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { useAttempt } from '@/hooks/useAttempt';
import { Icon, type IconName } from './Icon';

const SQUARE = 'h-11 w-11 rounded-xl';

const iconButton = tv({
  base: 'items-center justify-center active:opacity-60',
  variants: {
    look: {
      plain: SQUARE,
      tinted: [SQUARE, 'bg-primary-tint'],
      header: [SQUARE, 'bg-glint'],
      floating: 'h-[50px] w-[50px] rounded-full border border-line bg-card shadow-lg',
    },
    disabled: { true: 'opacity-40' },
  },
});

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  look?: 'plain' | 'tinted' | 'header' | 'floating';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  disabled,
}: IconButtonProps): ReactNode {
  const [attempt] = useAttempt();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      className={iconButton({ look, disabled })}
    >
      <Icon name={icon} size={22} ink={look === 'header' ? 'bright' : 'primary'} />
    </Pressable>
  );
}
