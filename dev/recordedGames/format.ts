import { readFile } from 'node:fs/promises';

import type { Schemas } from '../api/client';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

type RecordedPlayer = { key: string; firstName: string; lastName: string; jersey: string };

/** `player` is a `RecordedPlayer.key`, or null for a team play. `side` is null on `period_end`. */
export type RecordedPlay = {
  period: number;
  clockSec: number;
  side: Side | null;
  player: string | null;
  type: Schemas['PlayType'];
  x?: number | null;
  y?: number | null;
};

/** Keyed like the API's stat lines. Null marks a value that the official box score lacks. */
export type OfficialStatLine = Record<string, number | null>;

export type OfficialTeamResult = {
  score: number | null;
  periodScores: (number | null)[] | null;
  totals: OfficialStatLine;
  players: Record<string, OfficialStatLine>;
  roundedMinutes?: Record<string, number | null> | null;
};

/** A game's plays in logged order, with its official box score. */
export type RecordedGame = {
  periods: number;
  periodMinutes: number;
  overtimeMinutes: number;
  teams: Record<Side, { name: string; players: RecordedPlayer[] }>;
  plays: RecordedPlay[];
  expected: Record<Side, OfficialTeamResult>;
};

export async function readRecordedGame(filePath: string): Promise<RecordedGame> {
  const game: Partial<RecordedGame> = JSON.parse(await readFile(filePath, 'utf8'));
  if (!game.teams || !Array.isArray(game.plays)) {
    throw new Error(`${filePath} is not a recorded game: "teams" or "plays" is missing`);
  }
  return game as RecordedGame;
}
