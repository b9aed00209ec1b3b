import { router } from 'expo-router';
import { View } from 'react-native';

import { Columns } from '@/components/Browse/Columns';
import { FollowButton } from '@/components/Following/FollowButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';

import { GameDetails } from './GameDetails';

function Explanation({ game }: { game: Schema<'GameSummary'> }) {
  if (game.status === 'scheduled') {
    return (
      <StateView
        icon="basketball-outline"
        title="Waiting for tip-off"
        message="The box score appears here with the first play. Follow the game to get an alert."
      >
        <FollowButton
          target={{ type: 'game', id: game.id }}
          variant="labelled"
          label="Follow game"
        />
      </StateView>
    );
  }
  return (
    <StateView
      icon="clipboard-outline"
      title={game.resultType === 'forfeit' ? 'Decided by forfeit' : 'Final score only'}
      message="No statistics were recorded for this game."
    />
  );
}

function TeamLinks({ game }: { game: Schema<'GameSummary'> }) {
  const teams = [game.awayTeam, game.homeTeam].filter(({ hasPage }) => hasPage);
  if (teams.length === 0) return null;
  return (
    <Section title="Teams">
      <ListGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<TeamBadge team={team} size={40} />}
            title={team.name}
            description="Roster, results and season stats"
            onPress={() => router.push(`/t/${team.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** A game before tip-off, or one whose result an operator entered without a play log. */
export function GameWithoutPlays({ game }: { game: Schema<'GameSummary'> }) {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      <ScreenScrollView>
        <View>
          <Explanation game={game} />
        </View>
        <Columns>
          <GameDetails game={game} />
          <TeamLinks game={game} />
        </Columns>
      </ScreenScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1, marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
