import { getPoints } from './playTypes';
import type { Play, PlayType, StatLine } from './types';

type CountKey = Exclude<keyof StatLine, 'points' | 'secondsPlayed' | 'plusMinus'>;

export const EMPTY_STAT_LINE: Readonly<StatLine> = {
  points: 0,
  fg2Made: 0,
  fg2Attempted: 0,
  fg3Made: 0,
  fg3Attempted: 0,
  ftMade: 0,
  ftAttempted: 0,
  offensiveRebounds: 0,
  defensiveRebounds: 0,
  rebounds: 0,
  assists: 0,
  steals: 0,
  blocks: 0,
  turnovers: 0,
  fouls: 0,
  technicalFouls: 0,
  charges: 0,
  deflections: 0,
  secondsPlayed: null,
  plusMinus: null,
};

const COUNT_KEYS_BY_TYPE: Partial<Record<PlayType, CountKey[]>> = {
  fg2_made: ['fg2Made', 'fg2Attempted'],
  fg2_miss: ['fg2Attempted'],
  fg3_made: ['fg3Made', 'fg3Attempted'],
  fg3_miss: ['fg3Attempted'],
  ft_made: ['ftMade', 'ftAttempted'],
  ft_miss: ['ftAttempted'],
  oreb: ['offensiveRebounds', 'rebounds'],
  dreb: ['defensiveRebounds', 'rebounds'],
  ast: ['assists'],
  stl: ['steals'],
  blk: ['blocks'],
  to: ['turnovers'],
  technical_foul: ['technicalFouls'],
  charge: ['charges'],
  deflection: ['deflections'],
};

/** A player's technical counts as a foul; a bench technical does not. */
export function countsAsFoul({ type, playerId }: Play): boolean {
  return type === 'foul' || (type === 'technical_foul' && playerId !== null);
}

export function buildStatLine(plays: readonly Play[]): StatLine {
  const line = { ...EMPTY_STAT_LINE };
  for (const play of plays) {
    line.points += getPoints(play);
    if (countsAsFoul(play)) line.fouls += 1;
    COUNT_KEYS_BY_TYPE[play.type]?.forEach((key) => (line[key] += 1));
  }
  return line;
}
