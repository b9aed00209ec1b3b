import { groupBy } from '@/utils/groupBy';

import { deriveTeamBox, findGameEnd } from './boxScore';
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
  const gameEnd = findGameEnd(plays);
  const playsByTeamId = groupBy(plays, (play) => play.teamId);

  function deriveTeam(teamId: string): Omit<TeamState, 'bonus'> {
    const teamPlays = playsByTeamId.get(teamId) ?? [];
    return {
      ...deriveTeamBox(plays, { teamId, teamPlays, gameEnd, rules, tracksClock }),
      teamFouls: countTeamFouls(teamPlays, { period, rules }),
      timeoutsLeft: countTimeoutsLeft(teamPlays, { period, rules }),
    };
  }

  const home = deriveTeam(homeTeamId);
  const away = deriveTeam(awayTeamId);
  return {
    ...log,
    teams: {
      home: { ...home, bonus: getBonus(rules, away.teamFouls) },
      away: { ...away, bonus: getBonus(rules, home.teamFouls) },
    },
  };
}
