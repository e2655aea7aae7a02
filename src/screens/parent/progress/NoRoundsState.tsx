import type { Child } from '@pagesprout/domain/child';
import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import type { Subject } from '@pagesprout/domain/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { ChildTabProps } from '../../../navigation/childTabs';
import { PlayOptions } from '../devices/PlayOptions';

interface NoRoundsStateProps {
  child: Child;
  /** Absent while the child has no subjects. */
  subject?: Subject;
  hasPairedDevice?: boolean;
}

/** Says that nothing has been played, and offers the step that leads to a first round. */
export function NoRoundsState({
  child,
  subject,
  hasPairedDevice = false,
}: NoRoundsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ChildTabProps<'Progress'>['navigation']>();
  const { name, id: childId } = child;
  const subjectId = subject?.id;
  const shortfall = getUnlockShortfall(subject?.approvedCount ?? 0);
  const needsReview = shortfall > 0 && (subject?.pendingCount ?? 0) > 0;

  function renderAction(): ReactElement | null {
    if (needsReview) {
      const openReview = (): void => navigation.navigate('Review', { subjectId });
      return <Button label={t('progress.empty.review')} onPress={openReview} />;
    }
    if (shortfall > 0) {
      const openUpload = (): void => navigation.navigate('UploadMaterial', { childId, subjectId });
      return <Button label={t('family.subjects.addMaterial')} icon="camera" onPress={openUpload} />;
    }
    if (hasPairedDevice) return null;
    return <PlayOptions child={child} />;
  }

  return (
    <EmptyState
      title={t('progress.empty.title')}
      message={
        needsReview
          ? t('progress.empty.locked', { name, count: shortfall })
          : t('progress.empty.ready', { name })
      }
    >
      {renderAction()}
    </EmptyState>
  );
}
