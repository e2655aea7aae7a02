import type { Question } from '@pagesprout/domain/question';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Says whether a processed material's questions need review, and lists their concepts. */
export function ConceptsCard({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTranslation();
  const isReviewed = questions.every(({ status }) => status !== 'pending');
  const concepts = [...new Set(questions.map(({ concept }) => concept))].sort();
  return (
    <Card>
      <View style={styles.status}>
        <Icon name="checkmark-circle" size={28} color="correct" />
        <Text variant="bodyStrong" style={styles.label}>
          {t(isReviewed ? 'family.home.allReviewed' : 'materials.status.steps.ready')}
        </Text>
      </View>
      {concepts.length > 0 && (
        <>
          <Text variant="secondary" color="secondary">
            {t('materials.status.concepts')}
          </Text>
          <View style={styles.concepts}>
            {concepts.map((concept) => (
              <Badge key={concept} label={concept} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  concepts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.xs },
});
