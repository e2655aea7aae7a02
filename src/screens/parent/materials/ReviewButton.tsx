import type { Material } from '@pagesprout/domain/material';
import type { Question, QuestionStatus } from '@pagesprout/domain/question';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { ParentNavigation } from '../../../navigation/parentStack';

interface ReviewButtonProps {
  material: Material;
  questions: Question[];
}

/** Opens the material's pending questions, or its approved ones when none is pending. */
export function ReviewButton({ material, questions }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const { childId, subjectId, id: materialId } = material;
  const pendingCount = questions.filter(({ status }) => status === 'pending').length;

  function openReviewTab(status: QuestionStatus): void {
    const params = { subjectId, materialId, status };
    navigation.popTo('ChildDetail', { childId, screen: 'Review', params });
  }

  return pendingCount > 0 ? (
    <Button
      label={t('materials.status.review', { count: pendingCount })}
      onPress={() => openReviewTab('pending')}
      testID="material-status-review"
    />
  ) : (
    <Button
      label={t('materials.status.seeApproved')}
      onPress={() => openReviewTab('approved')}
      testID="material-status-approved"
    />
  );
}
