import { LineScore } from '@/components/Game/LineScore';
import { BoxScoreTable } from '@/components/Stats/BoxScoreTable';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import { EMPTY_STAT_LINE } from '@/utils/scoring/statLine';
import type { Side } from '@/utils/scoring/types';

export function TeamTable({ side }: { side: Side }) {
  const { game, players, teams } = useLocalGame((state) => state);
  const team = getTeam(game, side);
  const { playerLines, onCourtPlayerIds, teamLine, totals } = teams[side];
  const rows = players
    .filter(({ teamId }) => teamId === team.id)
    .map((player) => ({
      ...player,
      isOnCourt: onCourtPlayerIds.includes(player.id),
      stats: playerLines[player.id] ?? EMPTY_STAT_LINE,
    }));
  const hasTeamPlays = Object.values(teamLine).some(Boolean);
  return (
    <BoxScoreTable
      team={team}
      players={rows}
      teamStats={hasTeamPlays ? teamLine : null}
      totals={totals}
    />
  );
}

/** The box score as this device derives it, including plays that are not sent yet. */
export function LocalBoxScore() {
  const { game, rules, teams } = useLocalGame((state) => state);
  return (
    <>
      <LineScore
        periodCount={rules.periods}
        away={{ name: game.awayTeam.name, periodScores: teams.away.periodScores }}
        home={{ name: game.homeTeam.name, periodScores: teams.home.periodScores }}
      />
      {DISPLAY_SIDES.map((side) => (
        <TeamTable key={side} side={side} />
      ))}
    </>
  );
}
