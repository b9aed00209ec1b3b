import type { Schema } from '@/types/api';

export type Side = 'home' | 'away';

export type PlayType = Schema<'PlayType'>;

export type GameRules = Schema<'GameRules'>;

export type Play = {
  id: string;
  /** Shared by the plays of one gesture. */
  actionId: string;
  deviceId: string;
  seq: number;
  /** Server-corrected time, in milliseconds since the epoch. */
  deviceTs: number;
  period: number;
  clockSec: number;
  type: PlayType;
  teamId: string | null;
  /** Null on a team play. */
  playerId: string | null;
  x: number | null;
  y: number | null;
  pointDelta: number | null;
  targetPlayId: string | null;
  replacesPlayId: string | null;
  insertAfterPlayId: string | null;
};

/** A play before it is stamped. `period` and `clockSec` default to the game clock. */
export type PlayDraft = Pick<Play, 'type'> &
  Partial<Omit<Play, 'id' | 'actionId' | 'deviceId' | 'seq' | 'deviceTs'>>;

/** `clockSec` seconds remained in `period` at `deviceTs`. */
export type Clock = { period: number; clockSec: number; isRunning: boolean; deviceTs: number };

export type StatLine = {
  points: number;
  fg2Made: number;
  fg2Attempted: number;
  fg3Made: number;
  fg3Attempted: number;
  ftMade: number;
  ftAttempted: number;
  offensiveRebounds: number;
  defensiveRebounds: number;
  rebounds: number;
  assists: number;
  steals: number;
  blocks: number;
  turnovers: number;
  fouls: number;
  technicalFouls: number;
  charges: number;
  deflections: number;
  secondsPlayed: number | null;
  plusMinus: number | null;
};

export type Bonus = 'none' | 'one_and_one' | 'two_shots';

export type TeamBox = {
  totals: StatLine;
  /** Plays without a player, and score adjustments. */
  teamLine: StatLine;
  /** By player id. Only players with an active play have a line. */
  playerLines: Record<string, StatLine>;
  periodScores: number[];
  /** In order of entry. */
  onCourtPlayerIds: string[];
};

export type TeamState = TeamBox & {
  teamFouls: number;
  /** What the opponent's team fouls give this team. */
  bonus: Bonus;
  timeoutsLeft: number;
};
