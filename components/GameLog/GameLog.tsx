import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { useDeferredLocalGame, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';

import { LogRowSheet } from './corrections/LogRowSheet';
import { LogRowView } from './LogRowView';
import { NewRowHighlight } from './NewRowHighlight';

const DRAW_DISTANCE = 64;
// Anchoring would hold the previous top row in view and leave a new one above the edge.
const SCROLL_ANCHORING = { disabled: true };

function LogList({ rows, onRowPress }: { rows: LogRow[]; onRowPress: (row: LogRow) => void }) {
  const listRef = useRef<FlashListRef<LogRow>>(null);
  const deviceId = useLocalGame((game) => game.deviceId);
  const newestEntry = rows.at(-1)?.entry;
  // Another scorer's play must not interrupt a scorer who has scrolled back.
  const newestOwnId = newestEntry?.deviceId === deviceId ? newestEntry.id : null;

  useEffect(() => {
    if (newestOwnId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestOwnId]);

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
        ref={listRef}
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
  const rows = useDeferredLocalGame().getLogRows();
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
