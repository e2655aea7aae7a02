import { type ConceptGroup, getAccuracyPercent } from '@pagesprout/domain/progress';
import type { ConceptMastery } from '@pagesprout/domain/progressEntities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import type { PagedItems } from '../../hooks/usePagedData';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { CONCEPT_APPEARANCE } from './conceptAppearance';

interface ConceptRowProps {
  group: ConceptGroup;
  concept: ConceptMastery;
  onPress: () => void;
}

function ConceptRow({ group, concept, onPress }: ConceptRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { firstAttemptCorrect, firstAttemptTotal } = concept;
  const percent = getAccuracyPercent(concept);
  return (
    <ListRow
      leading={<IconTile {...CONCEPT_APPEARANCE[group]} />}
      title={concept.concept}
      badge={
        percent !== null && (
          <Text variant="secondary" color="secondary">
            {t('progress.accuracy.score', { firstAttemptCorrect, firstAttemptTotal })}
          </Text>
        )
      }
      onPress={onPress}
      testID="progress-concept"
    >
      {group !== 'mastered' && (
        <View style={styles.track}>
          <View style={[styles.fill, styles[group], { width: `${percent ?? 0}%` }]} />
        </View>
      )}
    </ListRow>
  );
}

interface ConceptSectionProps {
  group: ConceptGroup;
  concepts: PagedItems<ConceptMastery>;
  onOpen: (concept: ConceptMastery) => void;
}

/** One list of the Progress tab. Renders nothing when it has no concepts. */
export function ConceptSection({
  group,
  concepts,
  onOpen,
}: ConceptSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (concepts.items.length === 0) return null;
  return (
    <>
      <SectionHeading title={t(`progress.groups.${group}`)} />
      <Card isPadded={false} testID={`progress-group-${group}`}>
        {concepts.items.map((concept) => (
          <ConceptRow
            key={concept.id}
            group={group}
            concept={concept}
            onPress={() => onOpen(concept)}
          />
        ))}
        {concepts.hasMore && (
          <Button
            label={t('progress.showMore')}
            variant="text"
            size="compact"
            onPress={concepts.loadMore}
          />
        )}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { marginTop: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADII.pill },
  needsPractice: { backgroundColor: BRAND_COLORS.amber },
  practising: { backgroundColor: colors.tones.primary.foreground },
}));
