import { type FirstAttemptCounts, getAccuracyPercent } from '@pagesprout/domain/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../config/colors';
import { SPACING } from '../../config/layout';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

interface AccuracySummaryProps {
  counts: FirstAttemptCounts;
  /** The ring is brand green when absent. */
  tone?: Tone;
}

export function AccuracySummary({ counts, tone }: AccuracySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { firstAttemptCorrect, firstAttemptTotal } = counts;
  const percent = getAccuracyPercent(counts);
  return (
    <View accessible style={styles.summary} testID="progress-accuracy">
      <ProgressRing fraction={(percent ?? 0) / 100} size={72} tone={tone}>
        <Text variant="subheading" weight="bold" allowFontScaling={false}>
          {percent === null
            ? t('family.subjects.noFigure')
            : t('progress.accuracy.percent', { percent })}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="bodyStrong">{t('progress.accuracy.title')}</Text>
        <Text variant="secondary" color="secondary">
          {percent === null
            ? t('progress.accuracy.none')
            : t('progress.accuracy.detail', { firstAttemptCorrect, firstAttemptTotal })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
