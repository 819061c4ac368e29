import { paisa } from '@jorakhata/domain/fields/stored';
import { typedAmount } from '@jorakhata/domain/fields/typed';
import { type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { FieldProps } from '../ui/Field';
import { type FieldBinding, FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

const amount = typedAmount(paisa);

/** A sum of money, in large type unless told otherwise. It has a plus key, which number pads lack. */
export function AmountField<Values extends FieldValues, Saved>(
  props: FieldBinding<Values, Saved> & Partial<FieldProps>,
): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const box = useRef<TextInput>(null);
  const {
    field: { ref: register, value, onChange },
  } = useController({ control: props.control, name: props.name });
  const text = String(value ?? '').trim();
  const awaitsTerm = text.endsWith('+');
  const sumPaisa = text.includes('+') ? amount.safeParse(text).data : undefined;

  useEffect(() => {
    if (awaitsTerm) box.current?.focus();
  }, [awaitsTerm]);

  return (
    <FormField
      kind="amount"
      large
      {...props}
      ref={(input) => {
        box.current = input;
        register(input);
      }}
      label={props.label ?? t('kit.amount')}
      hint={sumPaisa === undefined ? props.hint : `= ${format.money(sumPaisa)}`}
      selectTextOnFocus={props.selectTextOnFocus && !awaitsTerm}
      trailing={
        <IconButton
          icon="add"
          label={t('counter.plus')}
          disabled={text === ''}
          onPress={() => awaitsTerm || (props.onChangeText ?? onChange)(`${text}+`)}
        />
      }
    />
  );
}
