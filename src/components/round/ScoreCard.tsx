import type { AnswerCounts, RoundResult } from '@pagesprout/domain/roundResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { i18n } from '../../i18n';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

function getComebackText({ base, comebacks }: RoundResult): string {
  if (base.correctCount === base.totalCount) return i18n.t('play.summary.comebacks.none');
  if (comebacks.correctCount === 0) return i18n.t('play.summary.comebacks.missed');
  if (comebacks.correctCount < comebacks.totalCount) return i18n.t('play.summary.comebacks.some');
  return i18n.t('play.summary.comebacks.all', { count: comebacks.totalCount });
}

function getFraction({ correctCount, totalCount }: AnswerCounts): number {
  return totalCount === 0 ? 0 : correctCount / totalCount;
}

export function ScoreCard({ result }: { result: RoundResult }): ReactElement {
  const { t } = useTranslation();
  const { correctCount, totalCount } = result.base;
  return (
    <Card style={styles.card}>
      <ProgressRing fraction={getFraction(result.base)} size={92}>
        <Text
          variant="title"
          maxFontSizeMultiplier={1.1}
          aria-label={t('play.summary.scoreLabel', { correctCount, totalCount })}
          testID="summary-score"
        >
          {`${correctCount}/${totalCount}`}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="subheading">{t('play.summary.score', { count: correctCount })}</Text>
        <Text variant="secondary" color="secondary">
          {getComebackText(result)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
