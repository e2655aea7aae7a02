import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../FormTextField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={t('accounts.auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
