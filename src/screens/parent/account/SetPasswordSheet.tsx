import { MIN_PASSWORD_LENGTH, signUpSchema } from '@pagesprout/domain/credentials';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { PasswordField } from '../../../components/PasswordField';
import { Text } from '../../../components/Text';
import { useSetPassword } from '../../../hooks/accounts/useSetPassword';
import { createFormResolver } from '../../../lib/formResolver';

const passwordFormSchema = signUpSchema.pick({ password: true });

interface SetPasswordSheetProps {
  /** Called in place of `onClose` once the password is saved. */
  onDone: () => void;
  onClose: () => void;
}

/** Adds a password to an account that was created with Apple or Google. */
export function SetPasswordSheet({ onDone, onClose }: SetPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const setPassword = useSetPassword();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(async ({ password }) => {
    if ((await setPassword.run(password)).status === 'succeeded') onDone();
  });

  return (
    <FormSheet
      title={t('accounts.setPassword.title')}
      onClose={onClose}
      testID="set-password-sheet"
      action={setPassword}
      submitLabel={t('accounts.setPassword.submit')}
      onSubmit={submitForm}
      submitTestID="set-password-submit"
    >
      <Text color="secondary">{t('accounts.setPassword.message')}</Text>
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.setPassword.label')}
        hint={t('accounts.auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="set-password-password"
      />
    </FormSheet>
  );
}
