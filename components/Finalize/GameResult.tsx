import { LineScore } from '@/components/Game/LineScore';
import { ScoreHeader } from '@/components/Game/ScoreHeader';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

/** The score as this device counts it, or as the server locked it once the game is final. */
export function GameResult() {
  const game = useLocalGame((localGame) => localGame.game);
  const { home, away } = useLocalGame((localGame) => localGame.teams);
  const hasPlays = useLocalGame(({ activePlays }) => activePlays.length > 0);
  const clock = useLocalGame((localGame) => localGame.clock);
  const isAheadOfServer = useLocalGame(({ sync }) => sync.hasPendingActions);
  const localState = {
    ...(isAheadOfServer && {
      clock: { ...clock, deviceTs: new Date(clock.deviceTs).toISOString() },
      currentPeriod: clock.period,
      isPeriodBreak: false,
    }),
    status: hasPlays ? ('live' as const) : game.status,
    homeScore: home.totals.points,
    awayScore: away.totals.points,
  };
  return (
    <>
      <ScoreHeader game={game.status === 'final' ? game : { ...game, ...localState }} />
      {hasPlays && (
        <LineScore
          periodCount={game.periods}
          away={{ name: game.awayTeam.name, periodScores: away.periodScores }}
          home={{ name: game.homeTeam.name, periodScores: home.periodScores }}
        />
      )}
    </>
  );
}
