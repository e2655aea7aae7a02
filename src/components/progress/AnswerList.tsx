import type { QuestionSummary } from '@pagesprout/domain/progressEntities';
import { getFirstAttempt, getKnownAttempts } from '@pagesprout/domain/questionHistory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { formatRelativeDay } from '../../lib/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The child's earliest and latest answers to one question, oldest first. */
export function AnswerList({ summary }: { summary: QuestionSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const firstAttemptId = getFirstAttempt(summary)?.id;
  const attempts = getKnownAttempts(summary).reverse();

  return (
    <View style={styles.list}>
      {attempts.map(({ id, correct, isComeback, chosenOptionText, answeredAt }) => {
        const tone = correct ? 'correct' : 'attention';
        const laterKind = isComeback ? 'comeback' : 'repeat';
        const kind = t(`progress.concept.${id === firstAttemptId ? 'firstTry' : laterKind}`);
        const detail = `${kind} · ${formatRelativeDay(answeredAt)}`;
        const result = t(correct ? 'progress.concept.right' : 'progress.concept.wrong');
        return (
          <View
            key={id}
            accessible
            aria-label={`${chosenOptionText}. ${result}. ${detail}`}
            style={[styles.answer, { backgroundColor: colors.tones[tone].tint }]}
            testID="concept-answer"
          >
            <Icon name={correct ? 'checkmark-circle' : 'close-circle'} color={tone} />
            <View style={styles.text}>
              <Text variant="label" color={tone} style={styles.option}>
                {chosenOptionText}
              </Text>
              <Text variant="caption" color={tone}>
                {detail}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs + 2 },
  answer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  option: { flexShrink: 1, maxWidth: '100%' },
});
