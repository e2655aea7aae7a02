import { signInSchema } from '@pagesprout/domain/credentials';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSendPasswordReset } from '../../hooks/accounts/useSendPasswordReset';
import { useLeaveChildMode } from '../../hooks/childMode/useLeaveChildMode';
import { createFormResolver } from '../../lib/formResolver';

const passwordFormSchema = signInSchema.pick({ password: true });

export function LeaveChildModeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { ownerEmail, isTemporary, leave } = useLeaveChildMode();
  const passwordReset = useSendPasswordReset();
  const [isResetSent, setIsResetSent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => leave.run(password));

  async function sendReset(): Promise<void> {
    leave.clearError();
    setIsResetSent((await passwordReset.run(ownerEmail)).status === 'succeeded');
  }

  return (
    <Sheet title={t('pairing.leave.button')} onClose={onClose} testID="leave-sheet">
      <Text color="secondary">{t('pairing.leave.message')}</Text>
      <PasswordField
        control={control}
        name="password"
        label={t('pairing.leave.password')}
        hint={isTemporary ? t('pairing.leave.visitNote') : undefined}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        testID="leave-password"
      />
      {leave.errorCode === 'invalid_credentials' ? (
        <FieldError message={t('pairing.leave.wrongPassword')} />
      ) : (
        <ErrorNotice errorCode={leave.errorCode ?? passwordReset.errorCode} />
      )}
      {isResetSent && (
        <Notice message={t('pairing.leave.resetSent')} tone="correct" icon="mail" isAlert />
      )}
      <Button
        label={t('pairing.leave.submit')}
        isLoading={leave.isRunning}
        onPress={submitForm}
        testID="leave-submit"
      />
      <Button
        label={t('accounts.auth.forgotPassword')}
        variant="text"
        isLoading={passwordReset.isRunning}
        isDisabled={isResetSent}
        onPress={sendReset}
      />
    </Sheet>
  );
}
