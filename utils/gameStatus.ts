import type { Schema } from '@/types/api';

import { getBreakLabel, getPeriodLabel } from './periods';
import { formatStartDay, formatStartTime } from './scheduleDates';

type Game = Schema<'GameSummary'>;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** After this long the server drops the game from the live list. */
const INACTIVITY_TIMEOUT_MS = 6 * HOUR_MS;
const LAST_UPDATED_DELAY_MS = 3 * MINUTE_MS;

/** An inactive game is one that its scorer left without finalizing. */
export type GamePhase = 'scheduled' | 'live' | 'break' | 'inactive' | 'final';

export type GameStatusText = {
  phase: GamePhase;
  /** The start day, the period, the break or the result. */
  label: string;
  /** The start time, or the day of a game that has ended. */
  detail: string | null;
  /** The clock, while it is worth showing. */
  clock: Schema<'GameClock'> | null;
};

function getIdleMs(game: Game, nowMs: number): number {
  return game.lastActivityAt ? nowMs - Date.parse(game.lastActivityAt) : 0;
}

function getGamePhase(game: Game, nowMs: number): GamePhase {
  if (game.status !== 'live') return game.status;
  if (getIdleMs(game, nowMs) > INACTIVITY_TIMEOUT_MS) return 'inactive';
  return game.isPeriodBreak ? 'break' : 'live';
}

export function isInProgress(phase: GamePhase): boolean {
  return phase === 'live' || phase === 'break';
}

function getResultLabel({ resultType, currentPeriod, periods }: Game): string {
  if (resultType === 'forfeit') return 'Forfeit';
  const isOvertime = resultType === 'plays' && currentPeriod > periods;
  return isOvertime ? `Final/${getPeriodLabel(currentPeriod, periods)}` : 'Final';
}

export function getGameStatusText(game: Game, nowMs: number): GameStatusText {
  const phase = getGamePhase(game, nowMs);
  const status = { phase, detail: null, clock: null };
  const getDay = () => formatStartDay(game.startAt, game.timeZone, nowMs);
  switch (phase) {
    case 'scheduled':
      return { ...status, label: getDay(), detail: formatStartTime(game.startAt, game.timeZone) };
    case 'live': {
      const label = getPeriodLabel(game.currentPeriod, game.periods);
      return { ...status, label, clock: game.tracksClock ? (game.clock ?? null) : null };
    }
    case 'break':
      return { ...status, label: getBreakLabel(game.currentPeriod, game.periods) };
    case 'inactive':
      return { ...status, label: 'Unofficial', detail: getDay() };
    case 'final':
      return { ...status, label: getResultLabel(game), detail: getDay() };
  }
}

/** "Last updated 4 min ago" once a live game's scorer has sent nothing for a while. */
export function getLastUpdatedText(game: Game, nowMs: number): string | null {
  const idleMs = getIdleMs(game, nowMs);
  if (game.status !== 'live' || idleMs < LAST_UPDATED_DELAY_MS) return null;
  if (idleMs < HOUR_MS) return `Last updated ${Math.floor(idleMs / MINUTE_MS)} min ago`;
  const hours = Math.floor(idleMs / HOUR_MS);
  return `Last updated ${hours < 48 ? `${hours} hr` : `${Math.floor(hours / 24)} days`} ago`;
}

/** Null before the game is final, and for a tie. */
export function getLosingSide({ status, homeScore, awayScore }: Game): Schema<'Side'> | null {
  if (status !== 'final' || homeScore === awayScore) return null;
  return homeScore < awayScore ? 'home' : 'away';
}

/** "Winter Showcase · Court 2 · 14U", without the parts that the game lacks. */
export function getGameCaption(game: Game): string {
  const ageGroup = game.homeTeam.ageGroup ?? game.awayTeam.ageGroup;
  return [game.event?.name, game.court, ageGroup].filter(Boolean).join(' · ');
}

export function getMatchupName(game: Game): string {
  return `${game.awayTeam.name} at ${game.homeTeam.name}`;
}

/** The game as one sentence, for screen readers. */
export function describeGame(game: Game, { phase, label, detail }: GameStatusText): string {
  const score = `${game.awayTeam.name} ${game.awayScore}, ${game.homeTeam.name} ${game.homeScore}`;
  const subject = phase === 'scheduled' ? getMatchupName(game) : score;
  return [subject, isInProgress(phase) && 'live', label, detail].filter(Boolean).join(', ');
}
