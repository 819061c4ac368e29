import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../ui/Field';
import { type FieldBinding, FormField } from '../ui/FormField';

/** The amount that a form is about, in large type. */
export function AmountField<Values extends FieldValues, Saved>(
  props: FieldBinding<Values, Saved> & Partial<FieldProps>,
): ReactNode {
  const { t } = useTranslation();
  return <FormField kind="amount" large {...props} label={props.label ?? t('kit.amount')} />;
}
