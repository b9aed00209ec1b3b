import { StyleSheet, View } from 'react-native';

import { HalfCourt } from '@/components/Court/HalfCourt';
import { ShotMarker } from '@/components/Court/ShotMarker';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { CourtLocation } from '@/utils/court';
import { findPlayTeam } from '@/utils/scoring/describePlay';
import { getShotPoints } from '@/utils/scoring/playTypes';
import type { Play } from '@/utils/scoring/types';

const VISIBLE_DEPTH_FEET = 34;

type LocationPickerProps = { play: Play; onSelect: (location: CourtLocation) => void };

export function LocationPicker({ play, onSelect }: LocationPickerProps) {
  const game = useLocalGame((localGame) => localGame.game);
  const { x, y } = play;
  const color = findPlayTeam(play, game)?.color;
  const isMade = getShotPoints(play.type) > 0;
  return (
    <View style={styles.court}>
      <HalfCourt
        arc={game.rules.threePointArc}
        label="New shot location"
        visibleDepth={VISIBLE_DEPTH_FEET}
        onPress={onSelect}
      >
        {x !== null && y !== null && color && (
          <ShotMarker shot={{ x, y, color, isMade }} radius={0.9} />
        )}
      </HalfCourt>
    </View>
  );
}

const styles = StyleSheet.create({ court: { width: '100%', maxWidth: 520, alignSelf: 'center' } });
