import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { useDeferredLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';

import { LogRowSheet } from './corrections/LogRowSheet';
import { LogRowView } from './LogRowView';
import { NewRowHighlight } from './NewRowHighlight';

/** The log's newest entry, for a layout that has no room for the list. */
export function LatestPlayRow() {
  const rows = useDeferredLocalGame().getLogRows();
  const row = rows.at(-1);
  const [selectedRow, setSelectedRow] = useState<LogRow | null>(null);
  return (
    <View role="group" aria-label="Latest play" style={styles.container}>
      {row && <NewRowHighlight rowCount={rows.length} />}
      {row && <LogRowView row={row} onPress={setSelectedRow} />}
      <LogRowSheet row={selectedRow} onClose={() => setSelectedRow(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CONSOLE_TARGET_SIZE, overflow: 'hidden' },
});
