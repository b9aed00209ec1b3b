import type { Schema } from '@/types/api';
import { getPeriodName } from '@/utils/periods';
import { formatNameWithJersey } from '@/utils/playerNames';

import type { Play, PlayType } from './types';

type Category = Schema<'FeedCategory'>;

export type PlayContext = {
  game: Pick<Schema<'GameSummary'>, 'homeTeam' | 'awayTeam' | 'periods'>;
  players: readonly { id: string; jersey: string; displayName: string }[];
};

const WORDING: Record<PlayType, [phrase: string, category: Category]> = {
  fg2_made: ['makes a two', 'score'],
  fg3_made: ['makes a three', 'score'],
  ft_made: ['makes a free throw', 'score'],
  fg2_miss: ['misses a two', 'miss'],
  fg3_miss: ['misses a three', 'miss'],
  ft_miss: ['misses a free throw', 'miss'],
  foul: ['foul', 'foul'],
  technical_foul: ['technical foul', 'foul'],
  to: ['turnover', 'turnover'],
  oreb: ['offensive rebound', 'other'],
  dreb: ['defensive rebound', 'other'],
  ast: ['assist', 'other'],
  stl: ['steal', 'other'],
  blk: ['block', 'other'],
  charge: ['takes a charge', 'other'],
  deflection: ['deflection', 'other'],
  sub_in: ['comes in', 'other'],
  sub_out: ['goes out', 'other'],
  timeout: ['timeout', 'other'],
  score_adjustment: ['score corrected by', 'other'],
  period_end: ['End of', 'other'],
  void: ['Undo of an earlier play', 'other'],
};

export function getPlayCategory(type: PlayType): Category {
  return WORDING[type][1];
}

export function findPlayTeam(play: Pick<Play, 'teamId'>, game: PlayContext['game']) {
  return [game.homeTeam, game.awayTeam].find((team) => team.id === play.teamId) ?? null;
}

/** Words a play for its scorers, with the jersey: "#12 Maya R. makes a three". */
export function describePlay(play: Play, { game, players }: PlayContext): string {
  const [phrase] = WORDING[play.type];
  if (play.type === 'period_end') return `${phrase} ${getPeriodName(play.period, game.periods)}`;

  const player = players.find(({ id }) => id === play.playerId);
  const teamName = findPlayTeam(play, game)?.name;
  const actor = player ? formatNameWithJersey(player) : play.playerId ? 'Player' : teamName;
  const delta = play.pointDelta && `${play.pointDelta > 0 ? '+' : '−'}${Math.abs(play.pointDelta)}`;
  return [actor, phrase, delta].filter(Boolean).join(' ');
}
