import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { useWindowTraits } from '../../config/windowTraits';
import type { SelectedFile } from '../../stores/materials/selectionStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { formatFileSize } from './formatting';

const LINE_WIDTHS = ['100%', '90%', '100%', '60%', '100%', '85%', '45%'] as const;
const NEXT_STEPS = [
  { key: 'read', icon: 'reader' },
  { key: 'write', icon: 'create' },
  { key: 'review', icon: 'shield-checkmark' },
] as const;

interface PdfPreviewProps {
  file: SelectedFile;
  isDisabled: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function PdfPreview({ file, isDisabled, onOpen, onRemove }: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useWindowTraits();
  return (
    <Card style={styles.card} testID="upload-preview">
      {!isLargeText && (
        <View aria-hidden style={styles.illustration}>
          <View style={[styles.sheet, styles.backSheet]} />
          <View style={styles.sheet}>
            <View style={styles.titleLine} />
            {LINE_WIDTHS.map((width, index) => (
              <View key={index} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      )}
      <View style={styles.details}>
        <View accessible style={styles.name}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="secondary" color="secondary">
            {t('materials.upload.pdfDetail', { size: formatFileSize(file.sizeBytes) })}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('materials.upload.removePdf')}
          color="secondary"
          isDisabled={isDisabled}
          onPress={onRemove}
          style={styles.remove}
          testID="upload-remove"
        />
      </View>
      <Button
        label={t('materials.upload.viewPdf')}
        variant="outline"
        size="compact"
        icon="eye-outline"
        isDisabled={isDisabled}
        onPress={onOpen}
        testID="upload-view-pdf"
      />
      <View style={styles.steps}>
        {NEXT_STEPS.map(({ key, icon }) => (
          <View key={key} style={styles.step}>
            <Icon name={icon} size={18} color="correct" />
            <Text variant="secondary" color="secondary" style={styles.stepText}>
              {t(`materials.upload.pdfSteps.${key}`, {
                count: QUESTION_LIMITS.maxGeneratedCountPerMaterial,
              })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md },
  illustration: {
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.tones.primary.tint,
  },
  sheet: {
    width: 100,
    height: 128,
    gap: 7,
    padding: SPACING.md,
    borderRadius: SPACING.sm,
    backgroundColor: BRAND_COLORS.paper,
    boxShadow: colors.cardShadow,
  },
  backSheet: { position: 'absolute', opacity: 0.6, transform: [{ rotate: '8deg' }] },
  titleLine: { width: '65%', height: 10, borderRadius: 5, backgroundColor: BRAND_COLORS.navy },
  line: { height: 6, borderRadius: 3, backgroundColor: BRAND_COLORS.paleBlue },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, paddingStart: SPACING.xs },
  steps: {
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
  remove: { borderRadius: RADII.input, backgroundColor: colors.inset },
}));
