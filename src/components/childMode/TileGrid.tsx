import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 2;

/** Returns as many columns as the screen's width and the text size allow. */
export function useTileColumnCount(): number {
  const { contentWidth, fontScale } = useWindowTraits();
  const fittingCount = Math.floor(contentWidth / (MIN_TILE_WIDTH * fontScale));
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const columnCount = Math.min(useTileColumnCount(), Children.count(children));
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
