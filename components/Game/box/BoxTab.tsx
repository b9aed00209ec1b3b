import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Browse/Columns';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';

import { GameDetails } from '../GameDetails';
import { BoxScores } from './BoxScores';
import { GameLeaders } from './GameLeaders';
import { GameLineScore } from './GameLineScore';
import { LatestPlays } from './LatestPlays';
import { LeadChart } from './LeadChart';
import { TeamComparison } from './TeamComparison';

export function BoxTab({ game }: { game: Schema<'GameDocument'> }) {
  return (
    <ScreenScrollView>
      <View style={styles.scores}>
        <Columns>
          {game.status === 'live' && game.latestPlays.length > 0 && <LatestPlays game={game} />}
          <GameLineScore game={game} />
        </Columns>
        <BoxScores game={game} />
      </View>
      <Columns>
        <>
          <GameLeaders game={game} />
          <LeadChart game={game} />
        </>
        <TeamComparison game={game} />
      </Columns>
      <GameDetails game={game} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ scores: { gap: spacing.md } });
