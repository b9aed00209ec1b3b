import { deriveTeamBox } from './boxScore';
import { resolveLog, type ResolvedLog } from './resolveLog';
import { countTeamFouls, countTimeoutsLeft, getBonus } from './scoreboard';
import type { GameRules, Play, Side, TeamState } from './types';

export type GameInput<Entry extends Play> = {
  /** The log, in any order. */
  plays: readonly Entry[];
  homeTeamId: string;
  awayTeamId: string;
  rules: GameRules;
  tracksClock: boolean;
  /** The clock's period, which team fouls, bonus and timeouts are counted for. */
  period: number;
};

export type DerivedGame<Entry extends Play> = ResolvedLog<Entry> & {
  teams: Record<Side, TeamState>;
};

export function deriveGame<Entry extends Play>(input: GameInput<Entry>): DerivedGame<Entry> {
  const { homeTeamId, awayTeamId, rules, tracksClock, period } = input;
  const log = resolveLog(input.plays);
  const plays = log.activePlays;

  const deriveTeam = (teamId: string, opponentId: string): TeamState => ({
    ...deriveTeamBox(plays, { teamId, rules, tracksClock }),
    teamFouls: countTeamFouls(plays, { teamId, period, rules }),
    bonus: getBonus(rules, countTeamFouls(plays, { teamId: opponentId, period, rules })),
    timeoutsLeft: countTimeoutsLeft(plays, { teamId, period, rules }),
  });

  return {
    ...log,
    teams: { home: deriveTeam(homeTeamId, awayTeamId), away: deriveTeam(awayTeamId, homeTeamId) },
  };
}
