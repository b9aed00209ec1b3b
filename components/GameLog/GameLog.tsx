import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';

import { LogRowSheet } from './corrections/LogRowSheet';
import { LogRowView } from './LogRowView';
import { NewRowHighlight } from './NewRowHighlight';

const DRAW_DISTANCE = 100;
// A scorer who has scrolled back keeps their place; one at the top sees each new row.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 40 };

function LogList({ rows, onRowPress }: { rows: LogRow[]; onRowPress: (row: LogRow) => void }) {
  if (rows.length === 0) {
    return (
      <AppText color="textSecondary" align="center" style={styles.emptyText}>
        No plays yet. Each one appears here, and a tap corrects it.
      </AppText>
    );
  }
  return (
    <>
      <NewRowHighlight rowCount={rows.length} />
      <FlashList
        data={[...rows].reverse()}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyExtractor={(row) => row.entry.id}
        renderItem={({ item }) => <LogRowView row={item} onPress={onRowPress} />}
      />
    </>
  );
}

/** Every entry of the game's log, newest first. A row opens its corrections. */
export function GameLog({ style }: { style?: StyleProp<ViewStyle> }) {
  // Deferred, so that the score and the next prompt paint before the list lays out a new row.
  const rows = useDeferredValue(useLocalGame((game) => game.logRows));
  const [selectedRow, setSelectedRow] = useState<LogRow | null>(null);
  return (
    <View role="group" aria-label="Play log" style={[styles.log, style]}>
      <LogList rows={rows} onRowPress={setSelectedRow} />
      <LogRowSheet row={selectedRow} onClose={() => setSelectedRow(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1, overflow: 'hidden' },
  emptyText: { margin: 'auto', padding: spacing.lg },
});
