import type { ExportVolume } from '@pagesprout/domain/exportJob';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { formatFileSize } from '../materials/formatting';
import { useColors } from '../../config/theme';

interface ExportVolumeRowProps {
  volume: ExportVolume;
  title: string;
  isDownloading: boolean;
  onShare: () => void;
}

export function ExportVolumeRow({
  volume,
  title,
  isDownloading,
  onShare,
}: ExportVolumeRowProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useColors();
  return (
    <ListRow
      title={title}
      subtitle={formatFileSize(volume.sizeBytes)}
      leading={<IconTile icon="archive" />}
      trailing={
        isDownloading ? (
          <ActivityIndicator color={tones.primary.foreground} aria-label={t('common.loading')} />
        ) : (
          <Icon name="share-outline" size={24} color="primary" />
        )
      }
      onPress={onShare}
      testID="export-volume"
    />
  );
}
