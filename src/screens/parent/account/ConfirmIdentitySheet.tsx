import { signInSchema } from '@pagesprout/domain/credentials';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlatformButton } from '../../../components/accounts/PlatformButton';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { PasswordField } from '../../../components/PasswordField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useHasPassword } from '../../../hooks/accounts/useHasPassword';
import { useParentEmail } from '../../../hooks/accounts/useParentEmail';
import {
  useLinkedProviders,
  useReauthentication,
} from '../../../hooks/accounts/useReauthentication';
import { createFormResolver } from '../../../lib/formResolver';
import type { PlatformProvider } from '../../../services/accounts/platformSignIn';
import type { IdentityProof, Reauthentication } from '../../../services/accounts/reauthentication';

const passwordFormSchema = signInSchema.pick({ password: true });

interface ConfirmIdentitySheetProps {
  /** Offered in place of the account's usual method. */
  requiredProvider?: PlatformProvider;
  /** Called after `onClose`. */
  onConfirmed: (reauthentication: Reauthentication) => void;
  onClose: () => void;
}

/** Asks for the password, or for the provider's prompt when the account has no password. */
export function ConfirmIdentitySheet({
  requiredProvider,
  onConfirmed,
  onClose,
}: ConfirmIdentitySheetProps): ReactElement {
  const { t } = useTranslation();
  const email = useParentEmail();
  const hasPassword = useHasPassword();
  const [linkedProvider] = useLinkedProviders();
  const reauthentication = useReauthentication();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const provider = requiredProvider ?? (hasPassword ? undefined : linkedProvider);

  async function submitProof(proof: IdentityProof): Promise<void> {
    const outcome = await reauthentication.run(proof);
    if (outcome.status !== 'succeeded' || !outcome.result) return;
    onClose();
    onConfirmed(outcome.result);
  }

  const submitForm = handleSubmit(({ password }) => submitProof({ method: 'password', password }));

  return (
    <Sheet title={t('accounts.confirmIdentity.title')} onClose={onClose}>
      <Text color="secondary">{t('accounts.confirmIdentity.message', { email })}</Text>
      {!provider && (
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
          testID="confirm-identity-password"
        />
      )}
      <ErrorNotice errorCode={reauthentication.errorCode} />
      {provider ? (
        <PlatformButton
          provider={provider}
          isLoading={reauthentication.isRunning}
          onPress={() => submitProof({ method: provider })}
        />
      ) : (
        <Button
          label={t('accounts.confirmIdentity.submit')}
          isLoading={reauthentication.isRunning}
          onPress={submitForm}
          testID="confirm-identity-submit"
        />
      )}
    </Sheet>
  );
}
