import type { Child } from '@pagesprout/domain/child';
import type { QuestionSummary } from '@pagesprout/domain/progressEntities';
import { getCorrectOption } from '@pagesprout/domain/questionContent';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { AnswerList } from '../../../components/progress/AnswerList';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { useQuestion } from '../../../hooks/review/useQuestions';
import type { ParentNavigation } from '../../../navigation/parentStack';

interface AnsweredQuestionCardProps {
  child: Child;
  summary: QuestionSummary;
}

export function AnsweredQuestionCard({ child, summary }: AnsweredQuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const question = useQuestion(child.id, summary.id);
  if (question.status === 'loading') return <Skeleton cardHeights={[160]} />;

  return (
    <Card style={styles.card} testID="concept-question">
      {question.status === 'ready' ? (
        <View style={styles.heading}>
          <View style={styles.headingText}>
            <Text variant="bodyStrong">{question.data.stem}</Text>
            <Text variant="secondary" color="secondary">
              {t('progress.concept.correctAnswer', { option: getCorrectOption(question.data) })}
            </Text>
          </View>
          <IconButton
            icon="create-outline"
            color="secondary"
            label={t('review.editor.title')}
            onPress={() =>
              navigation.navigate('EditQuestion', { childId: child.id, questionId: summary.id })
            }
            style={styles.editButton}
          />
        </View>
      ) : (
        <Text variant="secondary" color="secondary">
          {summary.isDeleted
            ? t('progress.concept.deletedQuestion')
            : t(`errors.${question.errorCode}`)}
        </Text>
      )}
      <Text variant="captionStrong" color="secondary">
        {t('progress.concept.answers', { name: child.name })}
      </Text>
      <AnswerList summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row' },
  headingText: { flex: 1, gap: SPACING.xs },
  editButton: { marginTop: -SPACING.md, marginEnd: -SPACING.md },
});
