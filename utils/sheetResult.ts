import type { Schema } from '@/types/api';

import { getOppositeSide, getScore, getTeam } from './gameSides';

/** A sheet's game from its own team's side: "vs River City Storm" and "W 54–52". */
export function getSheetResult({ game, teamId }: Schema<'SheetDetails'>) {
  const side = game.homeTeam.id === teamId ? 'home' : 'away';
  const opponentSide = getOppositeSide(side);
  const opponent = getTeam(game, opponentSide);
  const score = getScore(game, side);
  const opponentScore = getScore(game, opponentSide);
  const decision = score > opponentScore ? 'W' : 'L';
  return {
    opponent,
    matchup: `${side === 'home' ? 'vs' : 'at'} ${opponent.name}`,
    result: `${score === opponentScore ? 'T' : decision} ${score}–${opponentScore}`,
  };
}
