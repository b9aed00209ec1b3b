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
