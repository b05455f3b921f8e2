import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the form's schema rejects the field. It names what is allowed. */
  invalidText: string;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.invalid ? invalidText : undefined}
      {...fieldProps}
    />
  );
}
