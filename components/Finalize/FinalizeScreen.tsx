import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { TeamTable } from '@/components/Capture/LocalBoxScore';
import { LocalGameGate } from '@/components/GameLog/LocalGameGate';
import { ReviewList } from '@/components/GameLog/sync/ReviewList';
import { ScorerList } from '@/components/GameLog/sync/ScorerList';
import { MatchupBackground } from '@/components/ui/MatchupBackground';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { FinalActions } from './FinalActions';
import { FinalizeBar } from './FinalizeBar';
import { FinalizeNotices } from './FinalizeNotices';
import { GameResult } from './GameResult';
import { RecipientList } from './RecipientList';
import { ReopeningList } from './ReopeningList';

const MAX_WIDTH = 820;

/**
 * Returns to the console when the game is locked or reopened. A locked game's console redirects
 * here in its own place, which leaves no console in the history behind a final game.
 */
function useReturnToConsole(gameId: string, isFinal: boolean) {
  const [wasFinal] = useState(isFinal);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isFinal !== wasFinal) router.dismissTo(`/score/${gameId}`);
  }, [gameId, isFinal, wasFinal, isFocused]);
}

function GameReview() {
  const game = useLocalGame((localGame) => localGame.game);
  const hasPlays = useLocalGame(({ activePlays }) => activePlays.length > 0);
  const isFinal = game.status === 'final';
  useReturnToConsole(game.id, isFinal);
  return (
    <Screen
      title={isFinal ? 'Final score' : 'Finalize game'}
      headerBackground={
        <MatchupBackground awayColor={game.awayTeam.color} homeColor={game.homeTeam.color} />
      }
    >
      <ScreenScrollView maxWidth={MAX_WIDTH}>
        <GameResult />
        {isFinal ? <FinalActions /> : <FinalizeNotices />}
        {isFinal ? <ReviewList /> : <ScorerList />}
        {!isFinal && <RecipientList />}
        {game.isOperator && <ReopeningList game={game} />}
        {hasPlays && (
          <Section title="Box score">
            <TeamTable side="away" />
            <TeamTable side="home" />
          </Section>
        )}
      </ScreenScrollView>
      {!isFinal && <FinalizeBar />}
    </Screen>
  );
}

/** The review before a game is locked, and its read-only state afterwards. */
export function FinalizeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LocalGameGate gameId={id}>
      <GameReview />
    </LocalGameGate>
  );
}
