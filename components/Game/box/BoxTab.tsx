import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Browse/Columns';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';

import { GameDetails } from '../GameDetails';
import { FeedPlayRow } from '../plays/FeedPlayRow';
import { BoxScores } from './BoxScores';
import { GameLeaders } from './GameLeaders';
import { GameLineScore } from './GameLineScore';
import { LeadChart } from './LeadChart';
import { TeamComparison } from './TeamComparison';

export function BoxTab({ game }: { game: Schema<'GameDocument'> }) {
  const playCount = useIsTablet() ? 2 : 1;
  const latestPlays = game.status === 'live' ? game.latestPlays.slice(-playCount).reverse() : [];
  return (
    <ScreenScrollView>
      <View style={styles.scores}>
        <Columns>
          {latestPlays.length > 0 && (
            <View>
              {latestPlays.map((play) => (
                <FeedPlayRow key={play.id} game={game} play={play} />
              ))}
            </View>
          )}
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
