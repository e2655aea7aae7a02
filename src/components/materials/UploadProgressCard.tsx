import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import type { UploadProgress } from '../../hooks/materials/useUpload';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

const RING_SIZE = 36;

interface UploadProgressCardProps extends UploadProgress {
  onCancel: () => void;
}

export function UploadProgressCard({
  phase,
  fraction,
  onCancel,
}: UploadProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`materials.upload.phases.${phase}`);
  const percent = Math.floor(100 * fraction);
  useAnnouncement(label);
  return (
    <Card style={styles.card} testID="upload-progress">
      {phase === 'verifying' ? (
        <ActivityIndicator color={colors.tones.primary.foreground} style={styles.indicator} />
      ) : (
        <ProgressRing fraction={fraction} size={RING_SIZE} tone="primary" />
      )}
      <View accessible role="progressbar" aria-valuenow={percent} style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="secondary" color="secondary">
          {t('materials.upload.percent', { percent })}
        </Text>
      </View>
      <Button
        label={t('common.cancel')}
        variant="text"
        size="compact"
        isDisabled={phase === 'verifying'}
        onPress={onCancel}
        testID="upload-cancel"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  indicator: { width: RING_SIZE },
  text: { flexGrow: 1, flexShrink: 1 },
});
