import type { ErrorCode } from '@pagesprout/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrepareRetry } from '../hooks/usePrepareRetry';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  errorCode: ErrorCode;
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ errorCode, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const prepareRetry = usePrepareRetry();
  const message = errorCode === 'offline' ? t('common.reconnectToLoad') : t(`errors.${errorCode}`);

  function retryLoading(): void {
    prepareRetry(errorCode);
    onRetry();
  }

  return (
    <EmptyState mood="think" title={t('common.loadFailed')} message={message}>
      <Button label={t('common.retry')} icon="refresh" variant="outline" onPress={retryLoading} />
    </EmptyState>
  );
}
