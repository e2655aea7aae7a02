import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { applyOpacity, useColors } from '../../config/theme';
import { RaisedPressable } from './RaisedPressable';
import { useTileColumnCount } from './TileGrid';

interface TileProps {
  tone: Tone;
  /** Above the text, or beside it when the grid has one column and the tile is not centred. */
  picture: ReactNode;
  isCentered?: boolean;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
  testID?: string;
}

/** One button of a `TileGrid`. */
export function Tile({
  tone,
  picture,
  isCentered = false,
  accessibilityLabel,
  onPress,
  children,
  testID,
}: TileProps): ReactElement {
  const colors = useColors();
  const isRow = useTileColumnCount() === 1 && !isCentered;
  const alignment = isCentered && styles.centered;
  return (
    <RaisedPressable
      faceColor={colors.card}
      edgeColor={applyOpacity(colors.tones[tone].foreground, 0.28)}
      radius={RADII.option}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.tile}
      faceStyle={[styles.face, isRow && styles.row, alignment]}
      testID={testID}
    >
      {picture}
      <View style={[styles.content, alignment]}>{children}</View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { gap: SPACING.md, padding: SPACING.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { alignItems: 'center' },
  content: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 2 },
});
