import { buildScorerGame } from '@/test/support/scorerGame';
import type { Schema } from '@/types/api';
import { EMPTY_STAT_LINE } from '@/utils/scoring/statLine';

type Game = Schema<'GameDocument'>;

export function buildStatLine(overrides: Partial<Schema<'StatLine'>> = {}): Schema<'StatLine'> {
  return { ...EMPTY_STAT_LINE, ...overrides };
}

export function buildTeamBox(overrides: Partial<Game['home']> = {}): Game['home'] {
  return {
    periodScores: [0],
    players: [],
    teamStats: null,
    totals: buildStatLine(),
    leaders: { points: null, rebounds: null, assists: null },
    lineups: null,
    teamFouls: 0,
    bonus: 'none',
    timeoutsLeft: 5,
    ...overrides,
  };
}

/** A live game of the River City Storm at the Northside Hawks, with the slug "slug-1". */
export function buildGame(overrides: Partial<Game> = {}): Game {
  return {
    ...buildScorerGame({ status: 'live' }),
    home: buildTeamBox(),
    away: buildTeamBox(),
    leadHistory: [],
    feedVersion: 1,
    feedLength: overrides.latestPlays?.length ?? 0,
    latestPlays: [],
    ...overrides,
  };
}

/** A made two by the home team. `text` is also the row's id. */
export function buildFeedRow(
  text: string,
  overrides: Partial<Schema<'FeedRow'>> = {},
): Schema<'FeedRow'> {
  return {
    id: text,
    type: 'fg2_made',
    category: 'score',
    period: 1,
    clockSec: 300,
    side: 'home',
    playerId: null,
    text,
    detail: null,
    homeScore: 2,
    awayScore: 0,
    x: null,
    y: null,
    zone: null,
    ...overrides,
  };
}

/** Rows named "Play N", for N from `first` to `last`. */
export function buildFeedRows(first: number, last: number): Schema<'FeedRow'>[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    buildFeedRow(`Play ${first + index}`),
  );
}
