import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Tone } from '../../config/colors';
import { useColors } from '../../config/theme';
import type { FileSource } from '../../stores/materials/selectionStore';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { formatFileSize } from './formatting';

const OPTIONS: { source: FileSource; icon: IconName; tone: Tone; maxCount: number }[] = [
  { source: 'camera', icon: 'camera', tone: 'primary', maxCount: MATERIAL_LIMITS.maxImageCount },
  { source: 'library', icon: 'images', tone: 'green', maxCount: MATERIAL_LIMITS.maxImageCount },
  { source: 'pdf', icon: 'document-text', tone: 'violet', maxCount: MATERIAL_LIMITS.maxPageCount },
];

interface SourceOptionsProps {
  isPicking: boolean;
  onPick: (source: FileSource) => void;
}

/** The ways to add the first file. */
export function SourceOptions({ isPicking, onPick }: SourceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (isPicking) {
    return (
      <Card accessible role="progressbar" style={styles.waiting}>
        <ActivityIndicator color={colors.tones.primary.foreground} />
        <Text color="secondary">{t('materials.upload.preparing')}</Text>
      </Card>
    );
  }
  return (
    <>
      {OPTIONS.map(({ source, icon, tone, maxCount }) => (
        <Card key={source} isPadded={false}>
          <ListRow
            leading={<IconTile icon={icon} tone={tone} size={52} />}
            title={t(`materials.upload.sources.${source}.title`)}
            subtitle={t(`materials.upload.sources.${source}.detail`, {
              count: maxCount,
              size: formatFileSize(MATERIAL_LIMITS.maxPdfBytes),
            })}
            onPress={() => onPick(source)}
            testID={`upload-source-${source}`}
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 264, alignItems: 'center', justifyContent: 'center' },
});
