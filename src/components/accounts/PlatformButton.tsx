import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatformProvider } from '../../services/accounts/platformSignIn';
import { Button } from '../Button';

interface PlatformButtonProps {
  provider: PlatformProvider;
  onPress: () => void;
  isLoading: boolean;
  isDisabled?: boolean;
}

export function PlatformButton({ provider, ...buttonProps }: PlatformButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={t(`accounts.auth.${provider}`)}
      icon={`logo-${provider}`}
      variant="outline"
      tone="neutral"
      testID={`auth-${provider}`}
    />
  );
}
