import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import type { SelectedFile } from '../../stores/materials/selectionStore';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { formatFileSize } from './formatting';

const LINE_WIDTHS = ['100%', '90%', '100%', '60%', '100%', '85%', '45%'] as const;

interface PdfPreviewProps {
  file: SelectedFile;
  isDisabled: boolean;
  onRemove: () => void;
}

export function PdfPreview({ file, isDisabled, onRemove }: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card} testID="upload-preview">
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.sheet, styles.backSheet]} />
        <View style={styles.sheet}>
          <View style={styles.titleLine} />
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
        </View>
      </View>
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
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md },
  illustration: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.tones.primary.tint,
  },
  sheet: {
    width: 116,
    height: 152,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: SPACING.sm,
    backgroundColor: BRAND_COLORS.paper,
    boxShadow: colors.cardShadow,
  },
  backSheet: { position: 'absolute', opacity: 0.6, transform: [{ rotate: '8deg' }] },
  titleLine: { width: '65%', height: 10, borderRadius: 5, backgroundColor: BRAND_COLORS.navy },
  line: { height: 6, borderRadius: 3, backgroundColor: BRAND_COLORS.paleBlue },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, paddingStart: SPACING.xs },
  remove: { borderRadius: RADII.input, backgroundColor: colors.inset },
}));
