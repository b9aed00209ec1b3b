import { StyleSheet, View } from 'react-native';

import { ConsoleText, UntruncatedText } from '@/components/Capture/controls/ConsoleText';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { useFoulOutCount, usePlayerCounts, useTeam } from '@/hooks/Capture/useTeam';
import type { RosterPlayer } from '@/services/playQueue/types';
import type { Side } from '@/utils/scoring/types';

import { FoulDots } from './FoulDots';
import { describeStatLine } from './playerText';
import { TargetRow } from './TargetRow';

export const DISC_SIZE = 46;
export const DENSE_DISC_SIZE = 40;

type PlayerRowProps = { side: Side; player: RosterPlayer; isDense: boolean };

export function PlayerRow({ side, player, isDense }: PlayerRowProps) {
  const { color } = useTeam(side);
  const counts = usePlayerCounts(side, player.id);
  const foulOutCount = useFoulOutCount();
  const summary = describeStatLine(counts, foulOutCount);
  return (
    <TargetRow side={side} player={player} isDense={isDense} summary={summary}>
      <JerseyDisc
        jersey={player.jersey}
        color={color}
        size={isDense ? DENSE_DISC_SIZE : DISC_SIZE}
      />
      <View style={layoutStyles.fill}>
        <ConsoleText variant={isDense ? 'bodyMedium' : 'label'}>{player.displayName}</ConsoleText>
        {isDense && (
          <UntruncatedText variant="caption" color="textSecondary">
            {counts.points} PTS
          </UntruncatedText>
        )}
        <FoulDots foulCount={counts.fouls} foulOutCount={foulOutCount} />
      </View>
      {!isDense && (
        <View style={styles.points}>
          <UntruncatedText variant="statValue">{counts.points}</UntruncatedText>
          <UntruncatedText variant="overline" color="textSecondary">
            PTS
          </UntruncatedText>
        </View>
      )}
    </TargetRow>
  );
}

const styles = StyleSheet.create({ points: { alignItems: 'center' } });
