import { Columns } from '@/components/Browse/Columns';
import { FollowButton } from '@/components/Following/FollowButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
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

/** A game before tip-off, or one whose result an operator entered without a play log. */
export function GameWithoutPlays({ game }: { game: Schema<'GameSummary'> }) {
  return (
    <ScreenScrollView>
      <Columns>
        <Explanation game={game} />
        <GameDetails game={game} />
      </Columns>
    </ScreenScrollView>
  );
}
