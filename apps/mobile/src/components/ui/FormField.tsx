import type { Day } from '@jorakhata/domain/calendar';
import { problemIn } from '@jorakhata/domain/fields/problem';
import { type ReactNode, useEffect, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { Chips, type ChipsProps } from './Chips';
import { DayField, type DayFieldProps } from './DayField';
import { Field, type FieldProps, Labelled } from './Field';

/** Ties a field to one of a form's values. */
export interface FieldBinding<Values extends FieldValues, Saved, Value = string> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, Value>;
}

/** A field of a form whose schema reports the domain's field problems. */
export function FormField<Values extends FieldValues, Saved>({
  control,
  name,
  ...rest
}: FieldBinding<Values, Saved> & FieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const problem = error && t(`problems.field.${problemIn(error.message)}`);
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problem}
      {...rest}
    />
  );
}

export function FormChips<Values extends FieldValues, Saved>({
  control,
  name,
  hint,
  ...rest
}: FieldBinding<Values, Saved> &
  Pick<ChipsProps<string>, 'label' | 'options'> & { hint?: string }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Labelled label={rest.label} hint={hint}>
      <Chips<string> value={field.value} onChange={field.onChange} {...rest} />
    </Labelled>
  );
}

interface FormDayProps extends Omit<DayFieldProps, 'value' | 'onChange'> {
  /** For a new record: until a day is picked, it stays on today as the clock moves or is put right. */
  followsToday?: boolean;
}

export function FormDay<Values extends FieldValues, Saved>({
  control,
  name,
  followsToday = false,
  ...rest
}: FieldBinding<Values, Saved> & FormDayProps): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const today = useToday();
  const [isPicked, setPicked] = useState(value !== today);
  useEffect(() => {
    if (followsToday && !isPicked && value !== today) onChange(today);
  }, [followsToday, isPicked, value, today, onChange]);

  function pick(day: Day): void {
    setPicked(true);
    onChange(day);
  }

  return <DayField value={value} onChange={pick} {...rest} />;
}
