import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { getValidationMessage } from '../i18n/getValidationMessage';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'ref'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field whose schema reports validation codes. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={getValidationMessage(error)}
    />
  );
}
