import {
  type Credentials,
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
} from '@pagesprout/domain/credentials';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '../../components/accounts/EmailField';
import { LegalNote } from '../../components/accounts/LegalNote';
import { PlatformButton } from '../../components/accounts/PlatformButton';
import { Button } from '../../components/Button';
import { Mascot } from '../../components/Mascot';
import { ErrorNotice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import {
  type AuthMode,
  type AuthRequest,
  useAuthentication,
  usePlatformProviders,
} from '../../hooks/accounts/useAuthentication';
import { createFormResolver } from '../../lib/formResolver';
import type { OnboardingScreenProps } from '../../navigation/onboardingStack';
import { ResetPasswordSheet } from './ResetPasswordSheet';

export function AuthScreen({ navigation }: OnboardingScreenProps<'Auth'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const authentication = useAuthentication();
  const providers = usePlatformProviders();
  const [mode, setMode] = useState<AuthMode>('signUp');
  const [lastMethod, setLastMethod] = useState<AuthRequest['method']>(mode);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm<Credentials>({
    resolver: createFormResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { isRunning } = authentication;

  async function authenticate(request: AuthRequest): Promise<void> {
    setLastMethod(request.method);
    await authentication.run(request);
  }

  function switchMode(): void {
    setMode(isSignUp ? 'signIn' : 'signUp');
    clearErrors();
    authentication.clearError();
  }

  const submitForm = handleSubmit((credentials) => authenticate({ method: mode, credentials }));

  const consentNotice = (
    <LegalNote
      message={t('accounts.auth.consent')}
      onOpen={(document) => navigation.navigate('Legal', { document })}
    />
  );

  return (
    <Screen header={<ScreenHeader />} testID="auth-screen">
      <View style={styles.heading}>
        <View style={styles.headingText}>
          <Text variant="title" role="heading">
            {t(`accounts.auth.${mode}.title`)}
          </Text>
          <Text variant="secondary" color="secondary">
            {t(`accounts.auth.${mode}.message`)}
          </Text>
        </View>
        <Mascot mood={isSignUp ? 'smile' : 'cheer'} size={64} />
      </View>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        testID="auth-email"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.auth.password')}
        hint={
          isSignUp ? t('accounts.auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined
        }
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        testID="auth-password"
      />
      {!isSignUp && (
        <Button
          label={t('accounts.auth.forgotPassword')}
          variant="text"
          size="compact"
          onPress={() => setIsResetOpen(true)}
          style={styles.forgotPassword}
          testID="auth-forgot-password"
        />
      )}
      {isSignUp && consentNotice}
      <ErrorNotice errorCode={authentication.errorCode} />
      <Button
        label={t(`accounts.auth.${mode}.submit`)}
        isLoading={isRunning && lastMethod === mode}
        isDisabled={isRunning}
        onPress={submitForm}
        testID="auth-submit"
      />
      <Button
        label={t(`accounts.auth.${mode}.switchMode`)}
        variant="text"
        size="compact"
        isDisabled={isRunning}
        onPress={switchMode}
        style={styles.switchMode}
        testID="auth-switch-mode"
      />
      {providers.length > 0 && (
        <View style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="secondary" color="secondary">
            {t('accounts.auth.or')}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      {providers.map((provider) => (
        <PlatformButton
          key={provider}
          provider={provider}
          isLoading={isRunning && lastMethod === provider}
          isDisabled={isRunning}
          onPress={() => authenticate({ method: provider })}
        />
      ))}
      {/* Apple and Google sign-in can also create an account. */}
      {!isSignUp && providers.length > 0 && consentNotice}
      {isResetOpen && (
        <ResetPasswordSheet
          initialEmail={getValues('email')}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headingText: { flex: 1, gap: SPACING.xs },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
  switchMode: { marginVertical: -SPACING.xs },
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.inputBorder },
}));
