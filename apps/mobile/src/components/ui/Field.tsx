import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Input, type InputProps } from './Input';
import { TAKA, Text } from './Text';

export const fieldFrame = tv({
  base: 'min-h-12 flex-row items-center gap-2 rounded-xl bg-card',
  variants: {
    isFocused: { false: 'border px-3', true: 'border-2 px-[11px]' },
    isWrong: { true: 'border-away' },
  },
  compoundVariants: [
    { isWrong: false, isFocused: false, class: 'border-outline' },
    { isWrong: false, isFocused: true, class: 'border-primary' },
  ],
  defaultVariants: { isFocused: false, isWrong: false },
});

const KEYPADS = {
  text: 'text',
  amount: 'decimal',
  quantity: 'decimal',
  phone: 'tel',
  digits: 'numeric',
} as const;

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface FieldProps extends InputProps, LabelledProps {
  kind?: keyof typeof KEYPADS;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hint,
  error,
  kind = 'text',
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className={fieldFrame({ isFocused, isWrong: error !== undefined })}>
        {kind === 'amount' && (
          <Text aria-hidden size={input.large ? 'figure' : 'lead'} ink="quiet">
            {TAKA}
          </Text>
        )}
        <Input
          label={label}
          inputMode={KEYPADS[kind]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

/** Any control, with its label above and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <View className="gap-1">
      <Text size="small" bold ink="quiet">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} size="small" ink={error ? 'away' : 'quiet'}>
          {note}
        </Text>
      )}
    </View>
  );
}
