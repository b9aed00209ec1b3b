import { isSubstitution } from './playTypes';
import type { Play, PlayType } from './types';

export const PLAY_TYPE_LABELS: Record<PlayType, string> = {
  fg2_made: 'Two',
  fg2_miss: 'Missed two',
  fg3_made: 'Three',
  fg3_miss: 'Missed three',
  ft_made: 'Free throw',
  ft_miss: 'Missed free throw',
  oreb: 'Off. rebound',
  dreb: 'Def. rebound',
  ast: 'Assist',
  stl: 'Steal',
  blk: 'Block',
  to: 'Turnover',
  foul: 'Foul',
  technical_foul: 'Technical',
  charge: 'Charge',
  deflection: 'Deflection',
  sub_in: 'Sub in',
  sub_out: 'Sub out',
  timeout: 'Timeout',
  score_adjustment: 'Score fix',
  period_end: 'Period end',
  void: 'Undo',
};

type JerseyOwner = { id: string; jersey: string };

/** Names an action by its first play, such as "Foul #12". */
export function getActionLabel(plays: readonly Play[], players: readonly JerseyOwner[]): string {
  const [play] = plays;
  if (!play) return '';
  if (play.replacesPlayId !== null) return 'Correction';
  if (isSubstitution(play.type) && plays.length > 1) {
    return plays.some(({ type }) => type === 'sub_out') ? 'Substitution' : 'Lineup';
  }
  const jersey = players.find((player) => player.id === play.playerId)?.jersey;
  return jersey ? `${PLAY_TYPE_LABELS[play.type]} #${jersey}` : PLAY_TYPE_LABELS[play.type];
}
