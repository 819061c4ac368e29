import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { useAttempt } from '@/hooks/useAttempt';
import { useColours } from '@/providers/ThemeProvider';
import type { Ink } from '@/theme/colours';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { IfSlow } from './IfSlow';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INKS = {
  primary: 'bright',
  outline: 'ink',
  tinted: 'primary',
  plain: 'primary',
  danger: 'away',
  toward: 'toward',
  away: 'away',
} satisfies Record<string, Ink>;

const button = tv({
  base: 'flex-row items-center justify-center gap-2 overflow-hidden active:opacity-70',
  variants: {
    look: {
      primary: 'bg-sky',
      outline: 'border border-line bg-card',
      tinted: 'bg-primary-tint',
      plain: '',
      danger: 'border border-line bg-card',
      toward: 'bg-toward-tint',
      away: 'bg-away-tint',
    },
    shape: {
      block: 'min-h-[50px] rounded-2xl px-3 py-2',
      compact: 'min-h-11 rounded-xl px-3 py-1',
      floating: 'min-h-[50px] rounded-full px-5 shadow-lg',
    },
    disabled: { true: 'opacity-50' },
  },
});

export interface ButtonProps {
  label: string;
  /** While a returned promise runs, the button is busy and takes no tap. A failure is shown. */
  onPress: () => unknown;
  icon?: IconName;
  look?: keyof typeof INKS;
  shape?: 'block' | 'compact' | 'floating';
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  look = 'primary',
  shape = 'block',
  disabled,
  className,
}: ButtonProps): ReactNode {
  const [attempt, isBusy] = useAttempt();
  const colours = useColours();
  const ink = INKS[look];
  const leading = icon && <Icon name={icon} ink={ink} />;
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      className={button({ look, shape, disabled, className })}
    >
      {look === 'primary' && <Gradient />}
      {isBusy ? (
        <IfSlow meanwhile={leading}>
          <ActivityIndicator aria-hidden color={colours[ink]} />
        </IfSlow>
      ) : (
        leading
      )}
      <Text bold ink={ink} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
