import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { useAttempt } from '@/hooks/useAttempt';
import { Icon, type IconName } from './Icon';

const iconButton = tv({
  base: 'h-11 w-11 items-center justify-center rounded-xl active:opacity-60',
  variants: {
    look: {
      plain: '',
      tinted: 'bg-primary-tint',
      header: 'bg-glint',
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
