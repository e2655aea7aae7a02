import type { Child } from '@pagesprout/domain/child';
import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import { type Subject, sumSubjectTotals } from '@pagesprout/domain/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usePairedDevices } from '../../../hooks/childMode/useDevices';
import type { ChildTabProps } from '../../../navigation/childTabs';
import type { QuestionFilter } from '../../../services/review/questionService';
import { PlayOptions } from '../devices/PlayOptions';

interface EmptyQuestionListProps {
  child: Child;
  subjects: Subject[];
  filter: QuestionFilter;
  onChangeFilter: (filter: QuestionFilter) => void;
}

/** Says why the list is empty, and offers the most useful next step. */
export function EmptyQuestionList({
  child,
  subjects,
  filter,
  onChangeFilter,
}: EmptyQuestionListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ChildTabProps<'Review'>['navigation']>();
  const { pendingCount, approvedCount } = sumSubjectTotals(subjects);
  const isNarrowed = filter.subjectId !== null || filter.materialId !== null;
  const shortfall = getUnlockShortfall(Math.max(0, ...subjects.map((item) => item.approvedCount)));
  const devices = usePairedDevices(child.id).data;
  const needsDevice = shortfall === 0 && devices?.length === 0;
  const isUnused = filter.list === 'pending' && !isNarrowed && pendingCount + approvedCount === 0;
  const variant = isUnused ? 'start' : filter.list;

  function getMessage(): string {
    const { name } = child;
    if (variant === 'pending' && pendingCount === 0) {
      if (shortfall > 0) return t('review.empty.locked', { name, count: shortfall });
      if (needsDevice) return t('review.empty.needsDevice', { name });
    }
    return t(`review.empty.${variant}.message`, { name });
  }

  function renderAction(): ReactElement {
    if (filter.list !== 'pending' || (isNarrowed && pendingCount > 0)) {
      return (
        <Button
          label={t('review.empty.showPending')}
          variant="outline"
          onPress={() => onChangeFilter({ list: 'pending', subjectId: null, materialId: null })}
        />
      );
    }
    if (needsDevice) return <PlayOptions child={child} />;
    const params = { childId: child.id, subjectId: filter.subjectId ?? undefined };
    return (
      <Button
        label={t('family.subjects.addMaterial')}
        icon="camera"
        onPress={() => navigation.navigate('UploadMaterial', params)}
      />
    );
  }

  return (
    <EmptyState
      mood={variant === 'pending' ? 'cheer' : 'smile'}
      title={t(`review.empty.${variant}.title`)}
      message={getMessage()}
      testID="review-empty"
    >
      {renderAction()}
    </EmptyState>
  );
}
