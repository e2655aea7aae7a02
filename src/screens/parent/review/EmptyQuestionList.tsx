import type { Child } from '@pagesprout/domain/child';
import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import { type Subject, sumSubjectTotals } from '@pagesprout/domain/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { ChildTabProps } from '../../../navigation/childTabs';
import type { QuestionFilter } from '../../../services/review/questionService';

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
  const canPlay = subjects.some((subject) => getUnlockShortfall(subject.approvedCount) === 0);
  const isUnused = filter.list === 'pending' && !isNarrowed && pendingCount + approvedCount === 0;
  const variant = isUnused ? 'start' : filter.list;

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
    if (canPlay && child.roundCount === 0) {
      return (
        <Button
          label={t('review.empty.pairDevice', { name: child.name })}
          onPress={() => navigation.navigate('Devices')}
        />
      );
    }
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
      message={t(`review.empty.${variant}.message`, { name: child.name })}
      testID="review-empty"
    >
      {renderAction()}
    </EmptyState>
  );
}
