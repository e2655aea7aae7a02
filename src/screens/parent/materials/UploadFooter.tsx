import type { ErrorCode } from '@pagesprout/domain/errors';
import { getUploadQuota } from '@pagesprout/domain/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { UploadProgressCard } from '../../../components/materials/UploadProgressCard';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { SelectionView } from '../../../hooks/materials/useSelection';
import type { Upload } from '../../../hooks/materials/useUpload';
import { useFamily } from '../../../hooks/useFamily';
import type { ParentNavigation } from '../../../navigation/parentStack';

/** Failures that the same files can overcome on another attempt. */
const TRANSIENT_ERROR_CODES: (ErrorCode | null)[] = [
  'upload_failed',
  'offline',
  'service_unavailable',
  'rate_limited',
  'unknown',
];

/** Offers the plans before the parent picks files that the quota would refuse. */
function QuotaLine({ hasFiles }: { hasFiles: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const family = useFamily().data;
  if (!family) return null;
  const { period, usedCount, maxCount } = getUploadQuota(family, new Date());
  const isSpent = usedCount >= maxCount;
  return (
    <>
      {isSpent && !hasFiles && (
        <Button
          label={t('materials.upload.seePlans')}
          onPress={() => navigation.navigate('Access', { reason: 'upload_limit_reached' })}
        />
      )}
      <Text variant="caption" color={isSpent ? 'attention' : 'secondary'} isCentered>
        {t(`materials.upload.quota.${period}`, {
          // A lapsed plan can leave more uploads than the current limit.
          usedCount: Math.min(usedCount, maxCount),
          maxCount,
        })}
      </Text>
    </>
  );
}

interface UploadFooterProps {
  selection: SelectionView;
  upload: Upload;
  isSubjectMissing: boolean;
  onSubmit: () => void;
}

export function UploadFooter({
  selection: { files, isPicking, errorCode: selectionErrorCode },
  upload,
  isSubjectMissing,
  onSubmit,
}: UploadFooterProps): ReactElement {
  const { t } = useTranslation();
  if (upload.progress) return <UploadProgressCard {...upload.progress} onCancel={upload.cancel} />;

  const isRetry = TRANSIENT_ERROR_CODES.includes(upload.errorCode);
  const submitLabel =
    files[0]?.source === 'pdf'
      ? t('materials.upload.submit')
      : t('materials.upload.submitPages', { count: files.length });
  return (
    <>
      <ErrorNotice errorCode={upload.errorCode ?? selectionErrorCode} />
      {isSubjectMissing && (
        <Notice message={t('materials.upload.subjectRequired')} tone="attention" isAlert />
      )}
      {files.length > 0 && (
        <Button
          label={isRetry ? t('common.retry') : submitLabel}
          icon={isRetry ? 'refresh' : undefined}
          isLoading={isPicking}
          onPress={onSubmit}
          testID="upload-submit"
        />
      )}
      <QuotaLine hasFiles={files.length > 0} />
    </>
  );
}
