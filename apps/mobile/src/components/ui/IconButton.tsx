import type { ReactNode } from 'react';
import { tv } from 'tailwind-variants/lite';
import { useAttempt } from '@/hooks/useAttempt';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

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
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  disabled,
  repeats,
}: IconButtonProps): ReactNode {
  const [attempt] = useAttempt();
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => attempt(onPress)}
      className={iconButton({ look, disabled })}
    >
      <Icon name={icon} size={22} ink={look === 'header' ? 'bright' : 'primary'} />
    </Tappable>
  );
}
