import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Ties a field to one of a form's values. */
export interface Bound<Values extends FieldValues, Saved, Value = string> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, Value>;
}
