import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

interface PasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(
  fieldProps: PasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
