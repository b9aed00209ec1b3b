import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';

type TileGridProps = PropsWithChildren<{ columnCount: number; gap: number }>;

/** Lays its children out in equal columns. The rows share any spare height. */
export function TileGrid({ columnCount, gap, children }: TileGridProps) {
  const tiles = Children.toArray(children);
  const rowIndexes = [...Array(Math.ceil(tiles.length / columnCount)).keys()];
  const columnIndexes = [...Array(columnCount).keys()];
  return (
    <View style={[styles.grid, { gap }]}>
      {rowIndexes.map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {columnIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {tiles[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  // Yoga ignores flexBasis inside a vertical scroll view, so the minimum is also explicit.
  row: {
    flexGrow: 1,
    flexBasis: CONSOLE_TARGET_SIZE,
    minHeight: CONSOLE_TARGET_SIZE,
    flexDirection: 'row',
  },
  cell: { flex: 1 },
});
