import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Browse/Columns';
import { TeamTitleBar } from '@/components/Stats/TeamTitleBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { radius, spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';

type TeamPanesProps = {
  game: Schema<'GameSummary'>;
  children: (side: Schema<'Side'>) => ReactNode;
};

/** Shows both teams side by side on a tablet, and one at a time on a phone. */
export function TeamPanes({ game, children: renderPane }: TeamPanesProps) {
  const [selectedSide, setSelectedSide] = useState<Schema<'Side'>>('away');
  if (useIsTablet()) {
    return (
      <Columns>
        {DISPLAY_SIDES.map((side) => (
          <View key={side} style={styles.pane}>
            <View style={styles.title}>
              <TeamTitleBar team={getTeam(game, side)} />
            </View>
            {renderPane(side)}
          </View>
        ))}
      </Columns>
    );
  }
  return (
    <View style={styles.pane}>
      <SegmentedControl
        label="Team"
        options={DISPLAY_SIDES.map((side) => ({ value: side, label: getTeam(game, side).name }))}
        value={selectedSide}
        onChange={setSelectedSide}
      />
      <Fragment key={selectedSide}>{renderPane(selectedSide)}</Fragment>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: spacing.md },
  title: { borderRadius: radius.md, overflow: 'hidden' },
});
