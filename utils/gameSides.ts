import type { Schema } from '@/types/api';

/** The away team comes first wherever both are shown. */
export const DISPLAY_SIDES = ['away', 'home'] as const;

export function getTeam(game: Schema<'GameSummary'>, side: Schema<'Side'>) {
  return side === 'home' ? game.homeTeam : game.awayTeam;
}

export function getScore(game: { homeScore: number; awayScore: number }, side: Schema<'Side'>) {
  return side === 'home' ? game.homeScore : game.awayScore;
}

export function getOppositeSide(side: Schema<'Side'>): Schema<'Side'> {
  return side === 'home' ? 'away' : 'home';
}

/** "W 54–52", "L 41–48" or "T 40–40", from the view of `side`. */
export function formatResult(game: Schema<'GameSummary'>, side: Schema<'Side'>): string {
  const score = getScore(game, side);
  const opponentScore = getScore(game, getOppositeSide(side));
  if (score === opponentScore) return `T ${score}–${opponentScore}`;
  return `${score > opponentScore ? 'W' : 'L'} ${score}–${opponentScore}`;
}
