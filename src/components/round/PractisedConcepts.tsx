import { getRoundGrade, type RoundResult } from '@pagesprout/domain/roundResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const GRADE_APPEARANCES = {
  perfect: { icon: 'checkmark-circle', tone: 'green' },
  great: { icon: 'leaf', tone: 'teal' },
  good: { icon: 'leaf', tone: 'teal' },
  effort: { icon: 'refresh', tone: 'orange' },
} as const;

export function PractisedConcepts({ concepts }: Pick<RoundResult, 'concepts'>): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useWindowTraits();
  return (
    <Card>
      {concepts.map(({ concept, ...counts }) => (
        <View key={concept} accessible style={styles.row}>
          <IconTile {...GRADE_APPEARANCES[getRoundGrade(counts)]} />
          <View style={[styles.text, !isLargeText && styles.row]}>
            <Text variant="bodyStrong" style={!isLargeText && styles.text}>
              {concept}
            </Text>
            <Text variant="secondary" color="secondary">
              {t('play.summary.conceptScore', counts)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
