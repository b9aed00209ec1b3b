import { StyleSheet, View } from 'react-native';

import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { UndoButton } from '@/components/Capture/entry/UndoButton';
import { GameLog } from '@/components/GameLog/GameLog';
import { SyncIndicator } from '@/components/GameLog/SyncIndicator';

/** The log beside Undo and the sync indicator, on a tablet. */
export function LogPanel({ height }: { height: number }) {
  return (
    <View style={[layoutStyles.tabletRow, { height }]}>
      <GameLog />
      <View style={styles.buttons}>
        <UndoButton style={layoutStyles.fill} />
        <SyncIndicator variant="tile" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { width: 136, gap: TABLET_GAP } });
