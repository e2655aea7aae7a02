import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { applyOpacity, createThemedStyles } from '../../config/theme';
import type { FileSource, SelectedFile } from '../../stores/materials/selectionStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PREVIEW_HEIGHT_FRACTION = 0.3;
const ADD_TILES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoPreviewProps {
  files: SelectedFile[];
  isDisabled: boolean;
  onPick: (source: FileSource, replacedFile?: SelectedFile) => void;
  onRemove: (file: SelectedFile) => void;
}

/** Shows one photo large, above a thumbnail of each and the ways to add more. */
export function PhotoPreview({
  files,
  isDisabled,
  onPick,
  onRemove,
}: PhotoPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  // With no choice, the latest photo is shown.
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const shownIndex = Math.min(chosenIndex, files.length - 1);
  const shownFile = files[shownIndex];
  if (!shownFile) return null;

  function addPhotos(source: FileSource): void {
    setChosenIndex(Infinity);
    onPick(source);
  }

  return (
    <Card style={styles.card} testID="upload-preview">
      <Image source={shownFile.uri} contentFit="contain" style={[styles.photo, { height }]} />
      <View style={styles.toolbar}>
        <Text variant="label" style={styles.position}>
          {t('materials.upload.pagePosition', { number: shownIndex + 1, count: files.length })}
        </Text>
        <Button
          label={t('materials.upload.retake')}
          variant="text"
          size="compact"
          icon="camera-reverse-outline"
          isDisabled={isDisabled}
          onPress={() => onPick(shownFile.source, shownFile)}
          testID="upload-retake"
        />
        <IconButton
          icon="trash-outline"
          label={t('materials.upload.removePage')}
          color="secondary"
          isDisabled={isDisabled}
          onPress={() => onRemove(shownFile)}
          style={styles.remove}
          testID="upload-remove"
        />
      </View>
      <View style={styles.tiles}>
        {files.map(({ uri }, index) => (
          <Touchable
            key={uri}
            role="radio"
            aria-label={t('materials.upload.page', { number: index + 1 })}
            aria-checked={index === shownIndex}
            onPress={() => setChosenIndex(index)}
            style={[styles.tile, index === shownIndex && styles.shownTile]}
          >
            <Image source={uri} style={styles.thumbnail} />
          </Touchable>
        ))}
        {files.length < MATERIAL_LIMITS.maxImageCount &&
          ADD_TILES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={t(`materials.upload.sources.${source}.add`)}
              disabled={isDisabled}
              onPress={() => addPhotos(source)}
              style={[styles.tile, styles.addTile]}
              testID={`upload-add-${source}`}
            >
              <Icon name={icon} size={22} color="primary" />
              <Icon name="add" size={16} color="primary" />
            </Touchable>
          ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md, gap: SPACING.sm },
  photo: { borderRadius: RADII.input, backgroundColor: colors.tones.neutral.tint },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  position: { flexGrow: 1, paddingStart: SPACING.xs },
  remove: { borderRadius: RADII.input, backgroundColor: colors.inset },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    width: 56,
    height: 68,
    overflow: 'hidden',
    borderRadius: RADII.input - 2,
    borderWidth: 2,
    borderColor: colors.border,
  },
  shownTile: { borderColor: colors.tones.primary.foreground },
  thumbnail: { flex: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.tones.primary.foreground, 0.35),
    backgroundColor: applyOpacity(colors.tones.primary.foreground, 0.05),
  },
}));
