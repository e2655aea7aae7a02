import type { Material } from '@pagesprout/domain/material';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { formatRelativeDay } from '../../lib/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

const STATUS_APPEARANCES = {
  uploaded: { tone: 'round', icon: 'cloud-done' },
  processing: { tone: 'round', icon: 'hourglass' },
  review_ready: { tone: 'correct', icon: 'checkmark' },
  failed: { tone: 'attention', icon: 'alert-circle' },
} as const;

interface MaterialCardProps {
  material: Material;
  onPress: () => void;
}

export function MaterialCard({ material, onPress }: MaterialCardProps): ReactElement {
  const { t } = useTranslation();
  const { status } = material;
  const details = [
    t('materials.pageCount', { count: material.pages }),
    t('materials.subject.added', { when: formatRelativeDay(material.createdAt) }),
  ];
  const statusLabel =
    status === 'review_ready'
      ? t('materials.questionCount', { count: material.questionCount })
      : t(`materials.subject.statuses.${status}`);
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={material.kind === 'pdf' ? 'document-text' : 'images'} />}
        title={material.title}
        subtitle={details.join(' · ')}
        onPress={onPress}
        testID="subject-material-card"
      >
        <View style={styles.status}>
          <Badge label={statusLabel} {...STATUS_APPEARANCES[status]} />
        </View>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
});
