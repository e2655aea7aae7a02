import { getRemainingRetryCount, type Material } from '@pagesprout/domain/material';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useRetryMaterial } from '../../../hooks/materials/useMaterials';
import type { ParentNavigation } from '../../../navigation/parentStack';

/** Retry and a new upload. The primary one is whichever can overcome the failure. */
export function FailureActions({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const retry = useRetryMaterial(material);
  const { childId, subjectId, failCode } = material;
  const remainingCount = getRemainingRetryCount(material);
  const isTransient = failCode === 'timeout' || failCode === 'processing_error';
  const isRetryPrimary = isTransient && remainingCount > 0;
  const isUnreadable = failCode === 'unreadable';

  async function retryProcessing(): Promise<void> {
    const outcome = await retry.run();
    if (outcome.status === 'failed' && outcome.errorCode === 'upload_limit_reached') {
      retry.clearError();
      navigation.navigate('Access', { reason: outcome.errorCode });
    }
  }

  return (
    <>
      <ErrorNotice errorCode={retry.errorCode} />
      {!isRetryPrimary && (
        <Button
          label={t(isUnreadable ? 'materials.upload.retake' : 'materials.status.addOther')}
          icon={isUnreadable ? 'camera' : 'add'}
          onPress={() => navigation.replace('UploadMaterial', { childId, subjectId })}
          testID="material-status-retake"
        />
      )}
      {remainingCount > 0 && (
        <Button
          label={t('common.retry')}
          variant={isRetryPrimary ? 'filled' : 'outline'}
          icon="refresh"
          isLoading={retry.isRunning}
          onPress={retryProcessing}
          testID="material-status-retry"
        />
      )}
      <Text variant="caption" color="secondary" isCentered>
        {t('materials.status.retriesLeft', { count: remainingCount })}
      </Text>
    </>
  );
}
