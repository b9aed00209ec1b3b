import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';

import { FeedPlayRow } from '../plays/FeedPlayRow';

/** The newest play. A tablet shows two, which fills the height of the line score beside them. */
export function LatestPlays({ game }: { game: Schema<'GameDocument'> }) {
  const playCount = useIsTablet() ? 2 : 1;
  return (
    <Panel role="group" aria-label="Latest play" style={styles.panel}>
      <View style={styles.rows}>
        {game.latestPlays
          .slice(-playCount)
          .reverse()
          .map((play) => (
            <FeedPlayRow key={play.id} game={game} play={play} />
          ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  // The negative margin moves the last row's rule out of the panel.
  rows: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginBottom: -1,
    paddingHorizontal: spacing.sm,
  },
});
