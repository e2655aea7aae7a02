import { signInSchema } from '@pagesprout/domain/credentials';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { createThemedStyles } from '../../config/theme';
import { useSendPasswordReset } from '../../hooks/accounts/useSendPasswordReset';
import { useLeaveChildMode } from '../../hooks/childMode/useLeaveChildMode';
import { createFormResolver } from '../../lib/formResolver';

const passwordFormSchema = signInSchema.pick({ password: true });

function LeaveChildModeSheet({ onClose }: { onClose: () => void }): ReactElement {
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

/** The padlock that asks for the parent's password. */
export function LeaveChildModeButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="lock-closed-outline"
        label={t('pairing.leave.button')}
        color="secondary"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
        testID="child-leave"
      />
      {isSheetOpen && <LeaveChildModeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
