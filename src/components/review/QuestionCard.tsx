import type { Question } from '@pagesprout/domain/question';
import { getCorrectOption } from '@pagesprout/domain/questionContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { OptionList } from './OptionList';
import { SourceExcerpt } from './SourceExcerpt';

export type CardAction = 'approve' | 'reject' | 'return' | 'edit' | 'viewPage';

interface QuestionCardProps {
  question: Question;
  childName: string;
  materialTitle: string | undefined;
  onAction: (action: CardAction) => void;
}

export function QuestionCard({
  question,
  childName,
  materialTitle,
  onAction,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, rejectReason } = question;
  const isFlagged = question.flaggedAt !== null;

  return (
    <Card style={styles.card} testID="review-card">
      {isFlagged && (
        <Notice
          tone="attention"
          icon="flag"
          message={t('review.card.flagged', { name: childName })}
        />
      )}
      <View style={styles.badges}>
        <Badge label={question.concept} />
        {question.origin === 'parent' ? (
          <Badge tone="neutral" label={t('review.card.written')} />
        ) : (
          question.editedByParent && <Badge tone="neutral" label={t('review.card.edited')} />
        )}
      </View>
      <Text variant="subheading" role="heading">
        {question.stem}
      </Text>
      <OptionList options={question.options} correctIndex={question.correctIndex} />
      {question.explanation !== '' && (
        <Text variant="secondary" color="secondary">
          {question.explanation}
        </Text>
      )}
      <SourceExcerpt
        materialTitle={materialTitle}
        pageNumber={question.sourcePage}
        excerpt={question.sourceExcerpt}
        answer={getCorrectOption(question)}
        action={{ label: t('review.card.viewPage'), onPress: () => onAction('viewPage') }}
      />
      {rejectReason !== null && (
        <Notice
          tone="neutral"
          icon="chatbox-ellipses-outline"
          message={t('review.card.rejectReason', { reason: rejectReason })}
        />
      )}
      <View style={styles.actions}>
        {status !== 'rejected' && (
          <Button
            label={t('review.card.reject')}
            variant="outline"
            tone="destructive"
            size="compact"
            onPress={() => onAction('reject')}
            style={styles.action}
            testID="review-reject"
          />
        )}
        <Button
          label={t('review.card.edit')}
          variant="outline"
          size="compact"
          onPress={() => onAction('edit')}
          style={styles.action}
          testID="review-edit"
        />
        {status === 'pending' || isFlagged ? (
          <Button
            label={t(isFlagged ? 'review.card.keep' : 'review.card.approve')}
            icon="checkmark"
            tone="correct"
            size="compact"
            onPress={() => onAction('approve')}
            style={styles.mainAction}
            testID="review-approve"
          />
        ) : (
          <Button
            label={t('review.card.return')}
            variant="outline"
            size="compact"
            onPress={() => onAction('return')}
            style={styles.mainAction}
            testID="review-return"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: 2 },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 3 },
});
