import { signInSchema } from '@pagesprout/domain/credentials';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/accounts/EmailField';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSendPasswordReset } from '../../hooks/accounts/useSendPasswordReset';
import { createFormResolver } from '../../lib/formResolver';

const resetFormSchema = signInSchema.pick({ email: true });

interface ResetPasswordSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function ResetPasswordSheet({
  initialEmail,
  onClose,
}: ResetPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const sendReset = useSendPasswordReset();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(resetFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    if ((await sendReset.run(email)).status === 'succeeded') setRecipient(email);
  });

  return (
    <Sheet title={t('accounts.resetPassword.title')} onClose={onClose}>
      {recipient === null ? (
        <>
          <Text color="secondary">{t('accounts.resetPassword.message')}</Text>
          <EmailField
            control={control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={submitForm}
            testID="reset-password-email"
          />
          <ErrorNotice errorCode={sendReset.errorCode} />
          <Button
            label={t('accounts.resetPassword.submit')}
            isLoading={sendReset.isRunning}
            onPress={submitForm}
            testID="reset-password-submit"
          />
        </>
      ) : (
        <>
          <Notice
            message={t('accounts.resetPassword.sent', { email: recipient })}
            tone="correct"
            icon="mail"
            isAlert
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
